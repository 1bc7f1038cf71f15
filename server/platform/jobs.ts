import { sql, type SQL } from 'drizzle-orm';
import type { Shop } from '../shop';
import { prepared, type Tx } from './database';

/** A payload is only the id of a record, so the queue never holds anything personal. */
export interface JobPayload {
  id: string;
}

export type Job =
  | { name: string; run(shop: Shop, id: string): Promise<void> }
  /** Runs on a crontab schedule, in UTC, on one server at a time. */
  | { name: string; schedule: string; run(shop: Shop): Promise<void> };

interface Timing {
  delayMs?: unknown;
  /** Goes after every other job that is due, so that a pile of its kind holds none of them up. */
  canWait?: boolean;
}

/** The call that queues a job, for use inside a larger statement. */
export function addJob(name: unknown, id: unknown, { delayMs = 0, canWait }: Timing = {}): SQL {
  return sql`graphile_worker.add_job(
    ${name}::text,
    json_build_object('id', ${id}::text),
    run_at => now() + ${delayMs}::float8 * interval '1 millisecond',
    priority => ${canWait ? 1 : 0}::int)`;
}

const queueJob = prepared((db) =>
  db
    .select({ id: sql`id` })
    .from(
      addJob(sql.placeholder('name'), sql.placeholder('id'), {
        delayMs: sql.placeholder('delayMs'),
      }),
    )
    .prepare('queue_job'),
);

/** Queues a job with the transaction that causes it. A job may run twice, and must bear that. */
export async function enqueue(tx: Tx, name: string, id: string, delayMs = 0): Promise<void> {
  await queueJob(tx).execute({ name, id, delayMs });
}
