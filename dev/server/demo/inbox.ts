import { istDate, istDayStart } from '@halbeej/core/values/time';
import { notifications } from '@halbeej/server/notifications/tables';
import type { Shop } from '@halbeej/server/shop';
import { lt, sql } from 'drizzle-orm';

/**
 * The past is acted out a subject at a time, but an inbox is ordered by the time in its UUIDv7 ids.
 * This puts each notice's own time there, and marks those before today as read.
 */
export async function ageInboxes({ db, now }: Shop): Promise<void> {
  const { id, createdAt } = notifications;
  const time = sql`lpad(to_hex((extract(epoch from ${createdAt}) * 1000)::bigint), 12, '0')`;
  await db.update(notifications).set({
    id: sql`(${time} || substr(${id}::text, 14))::uuid`,
    isRead: lt(createdAt, istDayStart(istDate(now()))),
  });
}
