import type { Category } from '@halbeej/core/catalogue/categories';
import type { Bilingual } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { products } from '../catalogue/tables';
import { moment, paise, primaryId } from '../platform/columns';
import { shortPendingList, termList } from '../search/tables';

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
    // An offer that was called off before it began has an empty period.
    check('offers_period', sql`${t.startsAt} <= ${t.endsAt}`),
    check('offers_deal', sql`not ${t.isDealOfDay} or ${t.couponCode} is null`),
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

/**
 * The price shown for each active product, laid out ahead of time as periods with no gap or
 * overlap. A query picks the period that holds "now", so an offer starts and ends on the dot with
 * no job to run, and the price can still be sorted and filtered by index. `reprice.ts` writes it.
 */
export const shelfPrices = pgTable(
  'shelf_prices',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** The first period starts at `-infinity` and the last ends at `infinity`. */
    validFrom: moment().notNull(),
    validUntil: moment().notNull(),
    category: text().$type<Category>().notNull(),
    salePricePaise: paise().notNull(),
    offerEndsAt: moment(),
    dealEndsAt: moment(),
    /** The product's rating and search terms, so that a list is found in this one narrow table. */
    rating: doublePrecision().notNull(),
    terms: termList().notNull(),
  },
  (t) => [
    primaryKey({ name: 'shelf_prices_pk', columns: [t.productId, t.validUntil] }),
    index('shelf_prices_by_price').on(t.category, t.salePricePaise, t.productId),
    index('shelf_prices_by_rating').on(t.category, t.rating, t.productId),
    index('shelf_prices_by_age').on(t.category, t.productId.desc().nullsLast()),
    index('shelf_prices_by_term').using('gin', t.terms).with(shortPendingList),
    index('shelf_prices_deals')
      .on(t.dealEndsAt, t.productId)
      .where(sql`${t.dealEndsAt} is not null`),
  ],
);
