import { sql } from 'drizzle-orm';
import { check, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { moment, paise, primaryId } from '../platform/columns';

/** Cash that a courier took at the door, until and after they hand it in. */
export const cashCollections = pgTable(
  'cash_collections',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    courierId: uuid().references(() => users.id, { onDelete: 'set null' }),
    amountPaise: paise().notNull(),
    collectedAt: moment().notNull(),
    handedInAt: moment(),
    receivedById: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (t) => [
    check('cash_collections_amount', sql`${t.amountPaise} > 0`),
    index('cash_collections_by_courier').on(t.courierId, t.collectedAt),
    index('cash_collections_by_receiver').on(t.receivedById),
    index('cash_collections_in_hand')
      .on(t.courierId)
      .where(sql`${t.handedInAt} is null`),
  ],
);

/** A delivery code's SMS, until the gateway has taken or refused it. */
export const unsentCodes = pgTable('unsent_codes', {
  ...primaryId,
  orderId: uuid()
    .notNull()
    .references(() => orders.id),
  nextCheckAt: moment(),
  createdAt: moment().notNull(),
});
