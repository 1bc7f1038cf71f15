import type { ShopDetails } from '@halbeej/core/shop/api';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';

export const shopSettings = pgTable(
  'shop_settings',
  {
    id: boolean().primaryKey().default(true),
    details: jsonb().$type<ShopDetails>().notNull(),
    version: integer().notNull(),
  },
  (t) => [check('shop_settings_one_row', sql`${t.id}`)],
);
