import { LOW_STOCK_UNITS } from '@halbeej/core/catalogue/stockMovement';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { products } from '../catalogue/tables';

/** Apart from `products`, so that an order locks and rewrites one narrow row. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id),
    onHand: integer().notNull(),
    /** Units set aside for payments that are still open. */
    held: integer().notNull().default(0),
    /** Indexed in place of the count, so that most sales touch no index. */
    isLow: boolean()
      .notNull()
      .generatedAlwaysAs(sql.raw(`on_hand <= ${LOW_STOCK_UNITS}`)),
  },
  (t) => [
    check('stock_levels_never_oversold', sql`${t.held} between 0 and ${t.onHand}`),
    index('stock_levels_low')
      .on(t.productId)
      .where(sql`${t.isLow}`),
  ],
);
