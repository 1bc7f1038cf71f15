import type { ProductCard } from '@halbeej/core/catalogue/card';
import { eq, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Now } from '../offers/live';
import { shelfPrices } from '../offers/tables';
import { type Db, only, prepared } from '../platform/database';
import { jsonRows, oneRow } from '../platform/json';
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

/** What the cards of all active products are selected from. */
export function onSaleAt(now: Now): SQL {
  return sql`${products} join ${shelfPrices} on ${itsPriceAt(now)} join ${stockLevels} on ${itsStock}`;
}

export type CardQuery = (db: Db, values: Record<string, unknown>) => Promise<CardRow[]>;

/** Prepares `select <cards> from <rest>`. */
export function cardQuery(name: string, rest: SQL): CardQuery {
  const cards = jsonRows(cardColumns, rest);
  const query = prepared((db) => db.select({ cards }).from(oneRow).prepare(name));
  return async (db, values) => only(await query(db).execute(values)).cards;
}
