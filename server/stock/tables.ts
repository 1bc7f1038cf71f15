import { sql } from 'drizzle-orm';
import { check, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { products } from '../catalogue/tables';

/** Apart from `products`, so that an order locks and rewrites one narrow row with one index. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id),
    onHand: integer().notNull(),
    /** Units set aside for payments that are still open. */
    held: integer().notNull().default(0),
  },
  (t) => [check('stock_levels_never_oversold', sql`${t.held} between 0 and ${t.onHand}`)],
);
