import { createLog } from '@halbeej/server/platform/log';
import { migrate } from '@halbeej/server/platform/migrate';
import { Mistake } from '@halbeej/server/production/mistake';
import pg from 'pg';
import { fillDemoShop } from './demo/fill';
import { createDevServer } from './devServer';
import { administer } from './localDatabase';

const NO_SUCH_DATABASE = '3D000';

async function connectOrCreate(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(client.database ?? '');
    await administer(databaseUrl, `create database ${name} template template0 encoding 'UTF8'`);
    return connectOrCreate(databaseUrl);
  }
}

async function tablesOf(client: pg.Client): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `select schemaname || '.' || tablename as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return rows.map(({ name }) => name);
}

/**
 * Creates the database if it is missing, migrates it, and fills it if it is empty. A marker table,
 * `demo.filling` and then `demo.filled`, shows that a database is ours and how far the fill got.
 */
export async function prepareDemoDatabase(
  databaseUrl: string,
  fill: typeof fillDemoShop = fillDemoShop,
): Promise<void> {
  const client = await connectOrCreate(databaseUrl);
  try {
    await client.query(`select pg_advisory_lock(hashtext('halbeej.demo'))`);
    const tables = await tablesOf(client);
    if (tables.includes('demo.filled')) return await migrate(databaseUrl, createLog('warn'));

    if (tables.includes('demo.filling')) {
      await client.query(`
        drop schema if exists public, drizzle, graphile_worker, stand_ins cascade;
        create schema public`);
    } else if (tables.length === 0) {
      await client.query('create schema if not exists demo; create table demo.filling ()');
    } else {
      throw new Mistake(
        `The database "${client.database}" is not the demo shop, so it was left alone. Set DATABASE_URL to a new or empty one.`,
      );
    }

    await migrate(databaseUrl, createLog('warn'));
    const server = await createDevServer(databaseUrl);
    await fill(server).finally(() => server.close());
    await client.query('analyze; alter table demo.filling rename to filled');
  } finally {
    await client.end();
  }
}
