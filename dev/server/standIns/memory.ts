import pg from 'pg';

/** What a stand-in remembers. A `Map` will do when nothing has to outlive the process. */
export interface Memory {
  get(key: string): unknown;
  set(key: string, value: object): unknown;
}

/** A memory that survives a restart, in a schema of its own beside the shop's data. */
export async function databaseMemory(databaseUrl: string): Promise<Memory> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    idleTimeoutMillis: 500,
    allowExitOnIdle: true,
  });
  // A connection that drops while idle is replaced at the next query.
  pool.on('error', () => undefined);
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('stand_ins'));
    create schema if not exists stand_ins;
    create table if not exists stand_ins.memory (key text primary key, value jsonb not null)`);
  return {
    get: async (key) =>
      (await pool.query('select value from stand_ins.memory where key = $1', [key])).rows[0]?.value,
    set: (key, value) =>
      pool.query(
        'insert into stand_ins.memory values ($1, $2) on conflict (key) do update set value = $2',
        [key, value],
      ),
  };
}
