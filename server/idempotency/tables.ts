import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from '../accounts/tables';
import { moment } from '../platform/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    ...ownedByUser,
    key: text().notNull(),
    requestHash: text().notNull(),
    recordId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [
    primaryKey({ name: 'idempotency_keys_pk', columns: [t.userId, t.key] }),
    index('idempotency_keys_by_age').on(t.createdAt),
  ],
);
