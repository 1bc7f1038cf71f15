import { type CartItem, MAX_QTY } from '@halbeej/core/cart/api';
import { sql } from 'drizzle-orm';
import { check, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

const badQuantity = sql.raw(`'$[*] ? (@.qty < 1 || @.qty > ${MAX_QTY})'`);

/** One row a buyer, so that replacing a cart is a single atomic statement. */
export const carts = pgTable(
  'carts',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    items: jsonb().$type<CartItem[]>().notNull(),
    couponCode: text(),
    /** Raised by each change, so that a phone's old copy cannot bring ordered lines back. */
    version: integer().notNull().default(1),
  },
  (t) => [check('carts_quantities', sql`not jsonb_path_exists(${t.items}, ${badQuantity})`)],
);
