import type { Home } from '@halbeej/core/home/api';
import { Crop } from '@halbeej/core/values/farming';
import { desc, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { cardColumns, selectCards } from '../catalogue/cards';
import { products } from '../catalogue/tables';
import { listDeals, listLiveOffers } from '../offers/reading';
import { type Db, prepared } from '../platform/database';
import type { Buyer } from './buyer';
import { recommend } from './recommendations';

const ROW_LENGTH = 10;
const MAX_BANNERS = 6;

const newest = prepared((db) =>
  selectCards(db, sql.placeholder('now'))
    .where(
      sql`${products.id} = any(array(
      select id from products where active order by id desc limit ${sql.raw(String(ROW_LENGTH))}))`,
    )
    .orderBy(desc(products.id))
    .prepare('new_arrivals'),
);

const stillOnSale = prepared((db) => {
  const ids = sql`${sql.placeholder('ids')}::uuid[]`;
  return selectCards(db, sql.placeholder('now'))
    .where(sql`${products.id} = any(${ids}) and ${cardColumns.stock} > 0`)
    .orderBy(sql`array_position(${ids}, ${products.id})`)
    .limit(ROW_LENGTH)
    .prepare('buy_again');
});

const cropsServed = prepared((db) =>
  db
    .select({ crop: sql<Crop>`crop` })
    .from(sql`unnest(${sql.placeholder('crops')}::text[]) with ordinality wanted (crop, place)`)
    .where(sql`(select min(category) from product_tags where tag = crop) is not null`)
    .orderBy(sql`place`)
    .prepare('crops_served'),
);

/** Nothing here varies with the moment of asking, so an unchanged Home is a 304. */
export async function readHome(db: Db, now: Date, buyer: Buyer): Promise<z.input<typeof Home>> {
  const ids = buyer.purchases.map(({ productId }) => productId);
  const [banners, deals, recommended, buyAgain, newArrivals, crops] = await Promise.all([
    listLiveOffers(db, now, { limit: MAX_BANNERS }),
    listDeals(db, now, { limit: ROW_LENGTH }),
    recommend(db, now, buyer),
    ids.length > 0 ? stillOnSale(db).execute({ now, ids }) : [],
    newest(db).execute({ now }),
    cropsServed(db).execute({ crops: [...new Set([...buyer.crops, ...Crop.options])] }),
  ]);
  return {
    banners: banners.items,
    deals: deals.items,
    recommended,
    buyAgain,
    newArrivals,
    crops: crops.map(({ crop }) => crop),
    orderOnItsWay: buyer.orderOnItsWay,
    district: buyer.district,
    knowsFarm: buyer.crops.length > 0 || buyer.soil !== null,
  };
}
