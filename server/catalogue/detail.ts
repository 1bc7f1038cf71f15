import type { Product } from '@halbeej/core/catalogue/api';
import { sql } from 'drizzle-orm';
import type * as z from 'zod';
import { type Db, only, prepared } from '../platform/database';
import { jsonRows, oneRow } from '../platform/json';
import { found } from '../platform/refusal';
import { cardColumns, onSaleAt } from './cards';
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
const onSale = onSaleAt(sql.placeholder('now'));

const productById = prepared((db) =>
  db
    .select({
      matches: jsonRows(
        { ...cardColumns, ...detailColumns, starCounts: products.starCounts },
        sql`${onSale} where id = ${id}`,
      ),
      otherPacks: jsonRows(
        cardColumns,
        sql`${onSale}
        where family_key = (select family_key from products where id = ${id}) and id <> ${id}
        order by price_paise, id limit ${sql.raw(String(MAX_OTHER_PACKS))}`,
      ),
    })
    .from(oneRow)
    .prepare('product_by_id'),
);

export async function readProduct(
  db: Db,
  at: Date,
  productId: string,
): Promise<z.input<typeof Product>> {
  const { matches, otherPacks } = only(await productById(db).execute({ id: productId, now: at }));
  return Object.assign(found(matches), { otherPacks });
}
