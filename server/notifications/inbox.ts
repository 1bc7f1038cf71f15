import type { Page, PageQuery } from '@halbeej/core/api/paging';
import { type InboxItem, MAX_UNREAD_COUNT, type Seen } from '@halbeej/core/notifications/api';
import { and, desc, eq, lte, not, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Db } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { notifications } from './tables';

export async function listInbox(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<z.input<typeof InboxItem>>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), before(notifications.id, cursor)))
    .orderBy(desc(notifications.id))
    .limit(limit + 1);
  const items = rows.map((row) => ({ ...row, about: { kind: row.aboutKind, id: row.aboutId } }));
  return toPage(items, limit);
}

function unreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.isRead));
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  return db.$count(
    sql`(select from ${notifications} where ${unreadBy(userId)} limit ${MAX_UNREAD_COUNT}) as few`,
  );
}

export async function markRead(db: Db, userId: string, { upToId, aboutId }: Seen): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        unreadBy(userId),
        upToId ? lte(notifications.id, upToId) : undefined,
        aboutId ? eq(notifications.aboutId, aboutId) : undefined,
      ),
    );
}
