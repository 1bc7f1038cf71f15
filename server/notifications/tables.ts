import { noticeKinds } from '@halbeej/core/notifications/kinds';
import type { Bilingual } from '@halbeej/core/values/language';
import { boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from '../accounts/tables';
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
  ],
);
