import type { AddressSnapshot } from '@halbeej/core/addresses/api';
import { paymentMethods } from '@halbeej/core/orders/api';
import { ORDER_NUMBER_PREFIX } from '@halbeej/core/orders/number';
import { openStatuses, orderStatuses } from '@halbeej/core/orders/status';
import type { Bilingual } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { payments } from '../payments/tables';
import { isOneOf, moment, paise, primaryId } from '../platform/columns';

export const orderNumbers = pgSequence('order_numbers', { startWith: 100_001 });

export const orders = pgTable(
  'orders',
  {
    ...primaryId,
    /** Null once the buyer has deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    number: text()
      .notNull()
      .unique()
      .default(sql`'${sql.raw(ORDER_NUMBER_PREFIX)}' || nextval('order_numbers')`),
    status: text({ enum: orderStatuses }).notNull(),
    paymentMethod: text({ enum: paymentMethods }).notNull(),
    paymentId: uuid().references(() => payments.id),
    subtotalPaise: paise().notNull(),
    discountPaise: paise().notNull(),
    deliveryPaise: paise().notNull(),
    totalPaise: paise().notNull(),
    /** Given back by cancelling or after a complaint. */
    refundedPaise: paise().notNull().default(0),
    /** Set only when the coupon lowered a price, so that these rows count its uses. */
    couponCode: text(),
    addressSnapshot: jsonb().$type<AddressSnapshot>().notNull(),
    etaDate: date().notNull(),
    courierId: uuid().references(() => users.id, { onDelete: 'set null' }),
    deliveryOtp: text(),
    /** Wrong codes entered. Setting out again does not clear them. */
    codeMisses: integer().notNull().default(0),
    /** Entered by staff for a farmer who called. */
    byPhone: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('orders_status', isOneOf(t.status, orderStatuses)),
    check(
      'orders_total',
      sql`${t.totalPaise} = ${t.subtotalPaise} - ${t.discountPaise} + ${t.deliveryPaise}`,
    ),
    check('orders_discount', sql`${t.discountPaise} between 0 and ${t.subtotalPaise}`),
    check('orders_never_over_refunded', sql`${t.refundedPaise} between 0 and ${t.totalPaise}`),
    check('orders_payment_method', isOneOf(t.paymentMethod, paymentMethods)),
    check('orders_payment', sql`(${t.paymentMethod} = 'online') = (${t.paymentId} is not null)`),
    check(
      'orders_delivery_code',
      sql`(${t.status} = 'out_for_delivery') = (${t.deliveryOtp} is not null)`,
    ),
    uniqueIndex('orders_one_pending')
      .on(t.userId)
      .where(sql`${t.status} = 'pending_payment'`),
    index('orders_by_user').on(t.userId, t.id),
    index('orders_by_status').on(t.status, t.id),
    index('orders_by_address_phone').on(sql`(${t.addressSnapshot} ->> 'phone')`, t.id),
    index('orders_open').on(t.etaDate, t.status, t.id).where(isOneOf(t.status, openStatuses)),
    index('orders_by_courier')
      .on(t.courierId, t.status)
      .where(sql`${t.courierId} is not null`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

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
  (t) => [
    primaryKey({ name: 'order_lines_pk', columns: [t.orderId, t.productId] }),
    check('order_lines_qty', sql`${t.qty} > 0`),
    check('order_lines_price', sql`${t.salePricePaise} between 0 and ${t.pricePaise}`),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    ...primaryId,
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Orders an order's events, which ids and times cannot when two servers' clocks differ. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    status: text({ enum: orderStatuses }).notNull(),
    reason: text(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: moment().notNull(),
  },
  (t) => [
    check('order_events_status', isOneOf(t.status, orderStatuses)),
    index('order_events_by_order').on(t.orderId, t.position),
    index('order_events_by_author')
      .on(t.authorId)
      .where(sql`${t.authorId} is not null`),
  ],
);
