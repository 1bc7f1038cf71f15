import { sql } from 'drizzle-orm';
import { type Db, prepared } from '../platform/database';
import { offerProducts } from './tables';

const { offerId, productId } = offerProducts;

const idsByOffer = prepared((db) =>
  db
    .select({ offerId, ids: sql<string[]>`json_agg(${productId} order by ${productId})` })
    .from(offerProducts)
    .where(sql`${offerId} = any(${sql.placeholder('offerIds')})`)
    .groupBy(offerId)
    .prepare('offer_product_ids'),
);

export async function withProductIds<Row extends { id: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { productIds: string[] })[]> {
  const lists = await idsByOffer(db).execute({ offerIds: rows.map(({ id }) => id) });
  const idsOf = new Map(lists.map((list) => [list.offerId, list.ids]));
  return rows.map((row) => ({ ...row, productIds: idsOf.get(row.id) ?? [] }));
}
