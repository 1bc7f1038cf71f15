import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobTables } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { serverFile } from '../files';
import { workerLogger } from './worker';

// In any other encoding the shop would open, and then refuse or miscount Hindi text.
const requireUtf8 = `do $$ begin
  if getdatabaseencoding() <> 'UTF8' then
    raise 'the database is in %; make it with createdb --encoding UTF8 --template template0',
      getdatabaseencoding();
  end if;
end $$`;

export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  client.on('error', (err) => log.warn({ err }, 'database connection lost'));
  await client.connect();
  try {
    await client.query(requireUtf8);
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('halbeej.migrate'))`);
    await migrateJobTables({ connectionString: databaseUrl, logger: workerLogger(log) });
    await applyMigrations(drizzle(client), { migrationsFolder: serverFile('migrations') });
  } finally {
    await client.end();
  }
}
