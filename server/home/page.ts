import type { Home } from '@halbeej/core/home/api';
import { Crop } from '@halbeej/core/values/farming';
import { sql } from 'drizzle-orm';
import type * as z from 'zod';
import { cardColumns, onSaleAt } from '../catalogue/cards';
import { listDeals, listLiveOffers } from '../offers/reading';
import { type Db, only, prepared, unseen } from '../platform/database';
import { jsonRows, oneRow } from '../platform/json';
import type { Buyer } from './buyer';
import { recommend } from './recommendations';

const ROW_LENGTH = 10;
const MAX_BANNERS = 6;

const onSale = onSaleAt(sql.placeholder('now'));
const bought = unseen('bought', 'uuid[]');
const rowLength = sql.raw(String(ROW_LENGTH));

const plainRows = prepared((db) =>
  db
    .select({
      buyAgain: jsonRows(
        cardColumns,
        sql`${onSale} where id = any(${bought}) and ${cardColumns.stock} > 0
        order by array_position(${bought}, id) limit ${rowLength}`,
      ),
      newArrivals: jsonRows(
        cardColumns,
        sql`${onSale}
        where id = any(array(select id from products where active order by id desc limit ${rowLength}))
        order by id desc`,
      ),
      crops: sql<Crop[]>`array(
        select crop from unnest(${unseen('crops', 'text[]')}) with ordinality wanted (crop, place)
        where (select min(category) from product_tags where tag = crop) is not null
        order by place)`,
    })
    .from(oneRow)
    .prepare('home_rows'),
);

/** Nothing here varies with the moment of asking, so an unchanged Home is a 304. */
export async function readHome(db: Db, now: Date, buyer: Buyer): Promise<z.input<typeof Home>> {
  const [banners, deals, recommended, rows] = await Promise.all([
    listLiveOffers(db, now, { limit: MAX_BANNERS }),
    listDeals(db, now, { limit: ROW_LENGTH }),
    recommend(db, now, buyer),
    plainRows(db).execute({
      now,
      bought: buyer.purchases.map(({ productId }) => productId),
      crops: [...new Set([...buyer.crops, ...Crop.options])],
    }),
  ]);
  return {
    banners: banners.items,
    deals: deals.items,
    recommended,
    ...only(rows),
    orderOnItsWay: buyer.orderOnItsWay,
    district: buyer.district,
    knowsFarm: buyer.crops.length > 0 || buyer.soil !== null,
  };
}
