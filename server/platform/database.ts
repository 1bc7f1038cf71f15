import { type SQL, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { isOutage } from './outage';

export type Db = NodePgDatabase;

declare const inTransaction: unique symbol;
/** A function that takes a `Tx` must not run outside a transaction. */
export type Tx = Db & { [inTransaction]: true };

export interface Database {
  pool: pg.Pool;
  db: Db;
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
}

export function openDatabase(url: string, log: Logger, connections = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 30_000,
    // PostgreSQL enforces the limit above, so these are for when it has gone silent.
    query_timeout: 35_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a plan costs far more than any of our queries takes to run.
    options: '-c jit=off',
  });
  const onLostConnection = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', onLostConnection);
  // The pool listens to idle clients only, and an error that nobody hears ends the process.
  pool.on('connect', (client) => client.on('error', onLostConnection));

  // One Drizzle handle per connection, so that `prepared` also pays off inside transactions.
  const handles = new WeakMap<pg.PoolClient, Db>();

  return {
    pool,
    db: drizzle(pool, { casing: 'snake_case' }),
    async transaction(work) {
      const client = await pool.connect();
      const handle = handles.get(client) ?? drizzle(client, { casing: 'snake_case' });
      handles.set(client, handle);
      let isBroken = false;
      try {
        return await handle.transaction(() => work(handle as Tx));
      } catch (error) {
        isBroken = isOutage(error);
        throw error;
      } finally {
        // Unless told, the pool hands a dying connection to the next in line.
        client.release(isBroken);
      }
    },
  };
}

/** Builds a hot query once per handle: Drizzle takes longer to build a query than to run it. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db) as Query;
  };
}

/**
 * A prepared query's parameter that the planner cannot see. Shown a list's length, a limit or a
 * null, PostgreSQL would think it worth planning the whole query afresh for every call.
 */
export function unseen(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** The row of a query that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The query returned no row');
  return row;
}

export function violates(error: unknown, constraint: string): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.constraint === constraint;
}
