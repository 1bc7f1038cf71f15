import { doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const EVERY_FARM = 'any';

/**
 * Each active product under every crop and soil that it suits, and under `EVERY_FARM`, so that the
 * best ten for a tag are the first ten entries of an index. `retag` writes it; the triggers on
 * `reviews` keep the rating.
 */
export const productTags = pgTable(
  'product_tags',
  {
    /** Products are never deleted, and checking a foreign key would double the cost of an import. */
    productId: uuid().notNull(),
    tag: text().notNull(),
    category: text().notNull(),
    rating: doublePrecision().notNull(),
    soils: text().array().notNull(),
  },
  (t) => [
    primaryKey({ name: 'product_tags_pk', columns: [t.productId, t.tag] }),
    // With the soils in it, a walk in search of one soil need not read the table.
    index('product_tags_best').on(t.tag, t.category, t.rating, t.productId, t.soils),
  ],
);
