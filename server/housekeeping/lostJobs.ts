import { MINUTE } from '@halbeej/core/values/time';
import { sql } from 'drizzle-orm';
import type { Shop } from '../shop';

const PRESUMED_LOST_AFTER = 3 * MINUTE;

/**
 * Frees the jobs of a server that was killed or cut off, which the queue would keep locked for four
 * hours. If that server is only slow, its jobs run twice, as every job may.
 */
export async function freeLostJobs({ db, now }: Shop): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${new Date(+now() - PRESUMED_LOST_AFTER)}))`);
}
