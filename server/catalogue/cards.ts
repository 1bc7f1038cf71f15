import type { ProductCard } from '@halbeej/core/catalogue/card';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import type { Now } from '../offers/live';
import { shelfPrices } from '../offers/tables';
import type { Db } from '../platform/database';
import { stockLevels } from '../stock/tables';
import { products } from './tables';

export type CardRow = z.input<typeof ProductCard>;

export const unitsForSale = sql<number>`${stockLevels.onHand} - ${stockLevels.held}`;

export const cardColumns = {
  id: products.id,
  category: products.category,
  name: products.name,
  brand: products.brand,
  packSize: products.packSize,
  image: sql<string | null>`${products.images} ->> 0`,
  pricePaise: products.pricePaise,
  mrpPaise: products.mrpPaise,
  salePricePaise: shelfPrices.salePricePaise,
  offerEndsAt: shelfPrices.offerEndsAt,
  dealEndsAt: shelfPrices.dealEndsAt,
  stock: unitsForSale,
  callToOrder: products.callToOrder,
  suitableCrops: products.suitableCrops,
  ratingAvg: sql<number | null>`nullif(${products.rating}, 0)`,
  ratingCount: products.ratingCount,
};

/** Picks each active product's one `shelfPrices` row for that moment. */
export function pricedAt(now: Now): SQL {
  return sql`(${shelfPrices.validFrom} <= ${now} and ${shelfPrices.validUntil} > ${now})`;
}

/** Joins a product to its price. Only an active product has one. */
export function itsPriceAt(now: Now): SQL {
  return sql`${shelfPrices.productId} = ${products.id} and ${pricedAt(now)}`;
}

export const itsStock = eq(stockLevels.productId, products.id);

type CardQuery = PgSelect<
  'products',
  typeof cardColumns,
  'partial',
  Record<'products' | 'shelf_prices' | 'stock_levels', 'not-null'>
>;

/** The cards of all active products, for the caller to filter, order and limit. */
export function selectCards(db: Db, now: Now): CardQuery {
  return db
    .select(cardColumns)
    .from(products)
    .innerJoin(shelfPrices, itsPriceAt(now))
    .innerJoin(stockLevels, itsStock)
    .$dynamic();
}
