import { IndianState } from '@halbeej/core/values/states';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ownedByUser } from '../accounts/tables';
import { isOneOf, primaryId } from '../platform/columns';

export const addresses = pgTable(
  'addresses',
  {
    ...primaryId,
    ...ownedByUser,
    name: text().notNull(),
    phone: text().notNull(),
    pin: text().notNull(),
    line: text().notNull(),
    district: text().notNull(),
    state: text().$type<IndianState>().notNull(),
    landmark: text(),
    isDefault: boolean().notNull(),
  },
  (t) => [
    index('addresses_by_user').on(t.userId),
    uniqueIndex('addresses_one_default')
      .on(t.userId)
      .where(sql`${t.isDefault}`),
    check('addresses_pin', sql`${t.pin} ~ '^[1-9][0-9]{5}$'`),
    check('addresses_state', isOneOf(t.state, IndianState.options)),
  ],
);
