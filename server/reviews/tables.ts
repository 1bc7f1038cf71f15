import { MAX_REVIEW_LENGTH } from '@halbeej/core/reviews/api';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { orders } from '../orders/tables';
import { moment, primaryId } from '../platform/columns';

/** Triggers keep each product's rating equal to these rows, however they come and go. */
export const reviews = pgTable(
  'reviews',
  {
    ...primaryId,
    ...ownedByUser,
    productId: uuid()
      .notNull()
      .references(() => products.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    stars: integer().notNull(),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [
    uniqueIndex('reviews_one_each').on(t.userId, t.productId),
    index('reviews_by_product').on(t.productId, t.id),
    check('reviews_stars', sql`${t.stars} between 1 and 5`),
    check('reviews_length', sql`length(${t.text}) <= ${sql.raw(String(MAX_REVIEW_LENGTH))}`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;
