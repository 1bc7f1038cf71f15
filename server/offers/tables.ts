import type { Bilingual } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { products } from '../catalogue/tables';
import { moment, primaryId } from '../platform/columns';

export const offers = pgTable(
  'offers',
  {
    ...primaryId,
    title: jsonb().$type<Bilingual>().notNull(),
    bannerImage: text(),
    /** In capitals, without spaces. An offer with no code applies by itself. */
    couponCode: text().unique('offers_coupon_code'),
    usesPerBuyer: integer(),
    discountPct: integer().notNull(),
    shopWide: boolean().notNull().default(false),
    isDealOfDay: boolean().notNull().default(false),
    startsAt: moment().notNull(),
    /** The first moment at which the offer no longer applies. */
    endsAt: moment().notNull(),
    version: integer().notNull().default(1),
  },
  (t) => [
    check('offers_discount', sql`${t.discountPct} between 1 and 90`),
    check('offers_period', sql`${t.startsAt} < ${t.endsAt}`),
    check('offers_uses', sql`${t.usesPerBuyer} > 0`),
    index('offers_by_end').on(t.endsAt),
  ],
);

export const offerProducts = pgTable(
  'offer_products',
  {
    offerId: uuid()
      .notNull()
      .references(() => offers.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
  },
  (t) => [
    primaryKey({ name: 'offer_products_pk', columns: [t.offerId, t.productId] }),
    index('offer_products_by_product').on(t.productId),
  ],
);
