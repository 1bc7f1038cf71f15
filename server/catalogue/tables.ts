import { Category } from '@halbeej/core/catalogue/categories';
import { type Quantity, Toxicity } from '@halbeej/core/catalogue/productInput';
import type { Crop, Soil } from '@halbeej/core/values/farming';
import type { Bilingual } from '@halbeej/core/values/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { isOneOf, moment, paise, primaryId } from '../platform/columns';

// A query must spell these as its index does, or the index goes unused.
export const lacksHindi = sql`(products.active and coalesce(products.name ->> 'hi', '') = '')`;
export const lacksGst = sql`(products.active and (products.gst_rate_pct is null or products.hsn is null))`;
export const staffSearchText = sql`(coalesce(sku, '') || ' ' || brand || ' ' || (name ->> 'en') || ' ' || coalesce(name ->> 'hi', '') || ' ' || pack_size)`;

export const products = pgTable(
  'products',
  {
    ...primaryId,
    sku: text(),
    category: text().$type<Category>().notNull(),
    name: jsonb().$type<Bilingual>().notNull(),
    description: jsonb().$type<Bilingual>().notNull(),
    brand: text().notNull(),
    maker: text().notNull(),
    originCountry: text().notNull(),
    packSize: text().notNull(),
    familyKey: text(),
    pricePaise: paise().notNull(),
    mrpPaise: paise().notNull(),
    images: jsonb().$type<string[]>().notNull(),
    specs: jsonb().$type<{ key: Bilingual; value: Bilingual }[]>().notNull(),
    suitableCrops: text().array().$type<Crop[]>().notNull(),
    suitableSoils: text().array().$type<Soil[]>().notNull(),
    dosePerAcre: jsonb().$type<Quantity>(),
    activeIngredient: jsonb().$type<Bilingual>(),
    toxicity: text().$type<Toxicity>(),
    hsn: text(),
    gstRatePct: numeric({ mode: 'number', precision: 4, scale: 2 }),
    callToOrder: boolean().notNull(),
    active: boolean().notNull(),
    /** How many reviews gave 1 to 5 stars. Triggers on `reviews` keep this, the sum and the count. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The average as buyers see it, to one decimal. Zero stands for no reviews, and sorts last. */
    rating: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql`round(rating_sum::numeric / greatest(rating_count, 1), 1)`),
    /** Raised by each staff edit, so that an edit made on a stale copy can be refused. */
    version: integer().notNull().default(1),
    createdAt: moment().notNull(),
  },
  (t) => [
    uniqueIndex('products_sku').on(sql`lower(${t.sku})`),
    index('products_by_family')
      .on(t.familyKey)
      .where(sql`${t.familyKey} is not null`),
    index('products_by_category').on(t.category, t.id),
    index('products_by_text').using('gin', sql`${staffSearchText} gin_trgm_ops`),
    index('products_missing_hindi').on(t.id).where(lacksHindi),
    index('products_no_gst').on(t.id).where(lacksGst),
    index('products_inactive')
      .on(t.id)
      .where(sql`not active`),
    check('products_category', isOneOf(t.category, Category.options)),
    check('products_toxicity', isOneOf(t.toxicity, Toxicity.options)),
    check('products_price', sql`${t.pricePaise} between 1 and ${t.mrpPaise}`),
    check('products_tissue_culture', sql`${t.category} <> 'tissue_culture' or ${t.callToOrder}`),
    check('products_rating', sql`${t.ratingSum} between ${t.ratingCount} and 5 * ${t.ratingCount}`),
  ],
);
