import type { AddressSnapshot } from '@halbeej/core/addresses/api';
import { orderStatuses } from '@halbeej/core/orders/status';
import type { Bilingual } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { isOneOf, moment, paise, primaryId } from '../platform/columns';

export const orders = pgTable(
  'orders',
  {
    ...primaryId,
    /** Null once the buyer has deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    number: text().notNull().unique(),
    status: text({ enum: orderStatuses }).notNull(),
    paymentMethod: text({ enum: ['online', 'cod'] }).notNull(),
    subtotalPaise: paise().notNull(),
    discountPaise: paise().notNull(),
    deliveryPaise: paise().notNull(),
    totalPaise: paise().notNull(),
    couponCode: text(),
    addressSnapshot: jsonb().$type<AddressSnapshot>().notNull(),
    etaDate: date().notNull(),
    courierId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('orders_status', isOneOf(t.status, orderStatuses)),
    check(
      'orders_total',
      sql`${t.totalPaise} = ${t.subtotalPaise} - ${t.discountPaise} + ${t.deliveryPaise}`,
    ),
    index('orders_by_user').on(t.userId, t.id),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    name: jsonb().$type<Bilingual>().notNull(),
    packSize: text().notNull(),
    image: text(),
    qty: integer().notNull(),
    /** A unit's price before and after its offer. */
    pricePaise: paise().notNull(),
    salePricePaise: paise().notNull(),
    hsn: text(),
    gstRatePct: numeric({ mode: 'number', precision: 4, scale: 2 }),
    lotNumber: text(),
  },
  (t) => [primaryKey({ name: 'order_lines_pk', columns: [t.orderId, t.productId] })],
);

export const orderEvents = pgTable(
  'order_events',
  {
    ...primaryId,
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text({ enum: orderStatuses }).notNull(),
    reason: text(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: moment().notNull(),
  },
  (t) => [index('order_events_by_order').on(t.orderId, t.id)],
);
