import type { Product } from '@halbeej/core/catalogue/api';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { shelfPrices } from '../offers/tables';
import { type Db, prepared } from '../platform/database';
import { found } from '../platform/refusal';
import { stockLevels } from '../stock/tables';
import { cardColumns, type CardRow, itsPriceAt, itsStock } from './cards';
import { products } from './tables';

const MAX_OTHER_PACKS = 11;

export const detailColumns = {
  sku: products.sku,
  description: products.description,
  maker: products.maker,
  originCountry: products.originCountry,
  images: products.images,
  specs: products.specs,
  suitableSoils: products.suitableSoils,
  dosePerAcre: products.dosePerAcre,
  activeIngredient: products.activeIngredient,
  toxicity: products.toxicity,
  active: products.active,
  createdAt: products.createdAt,
};

const id = sql.placeholder('id');
const now = sql.placeholder('now');

const cardAsJson = sql.join(
  Object.entries(cardColumns).map(([field, column]) => sql`'${sql.raw(field)}', ${column}`),
  sql`, `,
);

function withDates({ offerEndsAt, dealEndsAt, ...card }: ProductCard): CardRow {
  return {
    ...card,
    offerEndsAt: offerEndsAt ? new Date(offerEndsAt) : null,
    dealEndsAt: dealEndsAt ? new Date(dealEndsAt) : null,
  };
}

const otherPacks = sql`to_json(array(
  select json_build_object(${cardAsJson})
  from products join shelf_prices on ${itsPriceAt(now)} join stock_levels on ${itsStock}
  where family_key = (select family_key from products where id = ${id}) and id <> ${id}
  order by price_paise, id limit ${sql.raw(String(MAX_OTHER_PACKS))}
))`.mapWith((cards: ProductCard[]) => cards.map(withDates));

const productById = prepared((db) =>
  db
    .select({ ...cardColumns, ...detailColumns, starCounts: products.starCounts, otherPacks })
    .from(products)
    .innerJoin(shelfPrices, itsPriceAt(now))
    .innerJoin(stockLevels, itsStock)
    .where(eq(products.id, id))
    .prepare('product_by_id'),
);

export async function readProduct(
  db: Db,
  at: Date,
  productId: string,
): Promise<z.input<typeof Product>> {
  return found(await productById(db).execute({ id: productId, now: at }));
}
