import { HOUR, MINUTE, SECOND } from '@halbeej/core/values/time';
import { and, eq, lte } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Shop } from '../shop';
import { enqueue, type Job } from './jobs';

type Checked = PgTable & {
  id: AnyPgColumn<{ data: string; notNull: true }>;
  nextCheckAt: AnyPgColumn<{ data: Date }>;
};

/** Looks into a record, and says when to look again, if ever. It must bear running twice at once. */
type Check = (shop: Shop, id: string) => Promise<Date | null>;

const CLOCKS_DIFFER_BY = 10 * SECOND;
const PRESUMED_LOST_AFTER = 2 * MINUTE;

/** When to try again at something that began at `since`: ever less often, but never not. */
export function backOff(since: Date, now: Date): Date {
  return new Date(+now + Math.min(Math.max(+now - +since, 30 * SECOND), 6 * HOUR));
}

/**
 * The jobs that check each row of a table at its `nextCheckAt`. Whoever first sets that column
 * queues `name` with it. The row, not the queue, says what is due: a job that has failed often
 * waits for hours, so a sweep queues again whatever is overdue.
 */
export function recheckJobs(name: string, table: Checked, check: Check): Job[] {
  async function checkIfDue(shop: Shop, id: string): Promise<void> {
    const [row] = await shop.db
      .select({ dueAt: table.nextCheckAt })
      .from(table)
      .where(eq(table.id, id));
    if (!row?.dueAt) return;
    // The queue runs on the database's clock, so a job a little early waits. One far too early is a
    // spare copy, and ends here.
    const earlyBy = +row.dueAt - +shop.now();
    if (earlyBy > CLOCKS_DIFFER_BY) return;
    const nextCheckAt = earlyBy > 0 ? row.dueAt : await check(shop, id);
    const isUnchanged = and(eq(table.id, id), eq(table.nextCheckAt, row.dueAt));
    await shop.transaction(async (tx) => {
      const { rowCount } = await tx.update(table).set({ nextCheckAt }).where(isUnchanged);
      if (rowCount && nextCheckAt) await enqueue(tx, name, id, +nextCheckAt - +shop.now());
    });
  }

  function sweep(shop: Shop): Promise<void> {
    const now = shop.now();
    return shop.transaction(async (tx) => {
      const overdue = await tx
        .select({ id: table.id })
        .from(table)
        .where(lte(table.nextCheckAt, new Date(+now - PRESUMED_LOST_AFTER)))
        .orderBy(table.nextCheckAt)
        .limit(500)
        .for('no key update', { skipLocked: true });
      for (const { id } of overdue) {
        await tx.update(table).set({ nextCheckAt: now }).where(eq(table.id, id));
        await enqueue(tx, name, id);
      }
    });
  }

  return [
    { name, run: checkIfDue },
    { name: `${name}_sweep`, schedule: '* * * * *', run: sweep },
  ];
}
