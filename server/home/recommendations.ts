import { Category } from '@halbeej/core/catalogue/categories';
import type { Reason, Recommendation } from '@halbeej/core/home/api';
import { sql } from 'drizzle-orm';
import type * as z from 'zod';
import { cardColumns, type CardRow, itsPriceAt, itsStock } from '../catalogue/cards';
import { products } from '../catalogue/tables';
import { isLive } from '../offers/live';
import { shelfPrices } from '../offers/tables';
import { type Db, prepared, unseen } from '../platform/database';
import { stockLevels } from '../stock/tables';
import type { Buyer } from './buyer';
import { EVERY_FARM } from './tables';

const PLACES = 10;
const TOP = sql.raw(String(PLACES));

const now = sql.placeholder('now');
const crops = unseen('crops', 'text[]');
const soils = unseen('soils', 'text[]');
const recentCategories = unseen('recentCategories', 'text[]');
const boughtOften = unseen('boughtOften', 'uuid[]');

const suitsCrop = sql`(${products.suitableCrops} && ${crops})`;
const suitsSoil = sql<boolean>`(${products.suitableSoils} && ${soils})`;
const inRecentCategory = sql<boolean>`(${products.category} = any(${recentCategories}))`;
const isBoughtOften = sql<boolean>`(${products.id} = any(${boughtOften}))`;
const isDeal = sql`(${shelfPrices.dealEndsAt} is not null)`;

const profileMatch = sql`3 * ${suitsCrop}::int + 2 * ${suitsSoil}::int`;
const score = sql`${profileMatch} + 2 * ${inRecentCategory}::int + 3 * ${isBoughtOften}::int + ${isDeal}::int`;

/**
 * Every product that can be among the top ten. Repeat buys and listed deals aside, products that
 * share a category and suit the farm in the same way score the same, so only the ten best rated of
 * each such group can win. The newest fill any spare places.
 */
const candidates = sql`array(
  select best.product_id
  from (
    select unnest(${crops}), ${soils}
    union select unnest(${crops} || ${soils} || '${sql.raw(EVERY_FARM)}'::text), '{}'
  ) fit (tag, soils),
  unnest('{${sql.raw(Category.options.join())}}'::text[]) kind (category),
  lateral (
    select product_id from product_tags tagged
    where tagged.tag = fit.tag and tagged.category = kind.category
      -- As one opaque test, so that the planner walks the index instead of sorting the group.
      and case when tagged.soils @> fit.soils
        then (select on_hand > held from stock_levels where product_id = tagged.product_id) end
    order by rating desc, product_id desc limit ${TOP}
  ) best
  union select unnest(${boughtOften})
  union select unnest(array(select product_id from offer_products where offer_id = offers.id))
    from offers where is_deal_of_day and ${isLive(now)}
  union (
    select id from products
    where active and (select on_hand > held from stock_levels where product_id = products.id)
    order by id desc limit ${TOP}))`;

const topTen = prepared((db) =>
  db
    .select({ ...cardColumns, suitsSoil, inRecentCategory, isBoughtOften })
    .from(products)
    .innerJoin(shelfPrices, itsPriceAt(now))
    .innerJoin(stockLevels, itsStock)
    .where(sql`${products.id} = any(${candidates}) and ${cardColumns.stock} > 0`)
    .orderBy(
      sql`${score} desc`,
      sql`${profileMatch} desc`,
      sql`case when ${score} > 0 then ${products.rating} end desc`,
      sql`${products.id} desc`,
    )
    .limit(PLACES)
    .prepare('recommendations'),
);

type Scored = CardRow & Record<'suitsSoil' | 'inRecentCategory' | 'isBoughtOften', boolean>;

function reasonFor(product: Scored, buyer: Buyer): Reason {
  const crop = buyer.crops.find((grown) => product.suitableCrops.includes(grown));
  if (crop) return { kind: 'crop', crop };
  if (product.isBoughtOften) return { kind: 'bought_often' };
  if (product.suitsSoil) return { kind: 'soil' };
  if (product.inRecentCategory) return { kind: 'category' };
  return { kind: product.dealEndsAt ? 'deal' : 'new' };
}

export async function recommend(
  db: Db,
  at: Date,
  buyer: Buyer,
): Promise<z.input<typeof Recommendation>[]> {
  const { purchases } = buyer;
  const rows = await topTen(db).execute({
    now: at,
    crops: buyer.crops,
    soils: buyer.soil ? [buyer.soil] : [],
    recentCategories: [...new Set(purchases.filter((p) => p.isRecent).map((p) => p.category))],
    boughtOften: purchases.filter((p) => p.times >= 2).map((p) => p.productId),
  });
  return rows.map((product) => ({ reason: reasonFor(product, buyer), ...product }));
}
