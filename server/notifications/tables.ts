import { noticeKinds } from '@halbeej/core/notifications/kinds';
import type { Bilingual } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser, sessions } from '../accounts/tables';
import { isOneOf, moment, primaryId } from '../platform/columns';

export const notifications = pgTable(
  'notifications',
  {
    ...primaryId,
    ...ownedByUser,
    aboutKind: text({ enum: noticeKinds }).notNull(),
    aboutId: uuid().notNull(),
    /** Kept in both languages, so that the inbox follows a change of language. */
    title: jsonb().$type<Bilingual>().notNull(),
    body: jsonb().$type<Bilingual>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('notifications_kind', isOneOf(t.aboutKind, noticeKinds)),
    index('notifications_by_user').on(t.userId, t.id),
    index('notifications_unread')
      .on(t.userId)
      .where(sql`not ${t.isRead}`),
  ],
);

/** Where pushes go. A row ends with its session, so a shared phone stops at sign-out. */
export const devices = pgTable(
  'devices',
  {
    token: text().primaryKey(),
    ...ownedByUser,
    sessionId: text()
      .notNull()
      .unique('devices_session')
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (t) => [index('devices_by_user').on(t.userId)],
);
