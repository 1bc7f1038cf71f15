import { changeKinds } from '@halbeej/core/history/kinds';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { isOneOf, moment, primaryId } from '../platform/columns';

export const changes = pgTable(
  'changes',
  {
    ...primaryId,
    kind: text({ enum: changeKinds }).notNull(),
    /** The product, rental listing or account that changed. */
    subjectId: uuid().notNull(),
    before: text().notNull(),
    after: text().notNull(),
    reason: text(),
    note: text(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: moment().notNull(),
  },
  (t) => [
    check('changes_kind', isOneOf(t.kind, changeKinds)),
    index('changes_by_subject').on(t.subjectId, t.id),
    index('changes_by_kind').on(t.kind, t.id),
    index('changes_by_author').on(t.authorId),
  ],
);
