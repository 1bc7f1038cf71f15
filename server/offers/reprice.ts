import { lte, type SQL, sql } from 'drizzle-orm';
import type { Tx } from '../platform/database';
import { indexProducts } from '../search/indexing';
import type { Shop } from '../shop';
import { shelfPrices } from './tables';

/**
 * Shelf prices come from products and offers together, so a change to either must see the other's
 * last commit. Product writers share this lock; an offer writer has it alone. Take it before any row.
 */
export async function lockPrices(tx: Tx, changing: 'products' | 'offers'): Promise<void> {
  await tx.execute(
    changing === 'products'
      ? sql`select pg_advisory_xact_lock_shared(hashtext('halbeej.prices'))`
      : sql`select pg_advisory_xact_lock(hashtext('halbeej.prices'))`,
  );
}

const BATCH = 1000;

/** After a change to products: their prices and their search terms. */
export async function reshelve(tx: Tx, productIds: string[], now: Date): Promise<void> {
  const terms = await indexProducts(tx, productIds);
  await layOut(tx, productIds, terms, now);
}

/** After a change to offers, which leaves the search terms as they are. */
export async function reprice(tx: Tx, productIds: string[], now: Date): Promise<void> {
  const terms = sql`select product_id as id, terms from removed where valid_until = 'infinity'`;
  for (let done = 0; done < productIds.length; done += BATCH) {
    await layOut(tx, productIds.slice(done, done + BATCH), terms, now);
  }
}

/**
 * Replaces these products' shelf prices with a period between each start and end of an offer.
 * `terms` is a query of the active ones' `id` and `terms`, and may read the `removed` rows.
 */
async function layOut(tx: Tx, productIds: string[], terms: SQL, now: Date): Promise<void> {
  await tx.execute(sql`
    with removed as (
      delete from shelf_prices where product_id = any(${sql.param(productIds)}::uuid[]) returning *
    ), automatic as materialized (
      select id, shop_wide, discount_pct, is_deal_of_day, starts_at, ends_at
      from offers where coupon_code is null and ends_at > ${now}
    )
    insert into shelf_prices (product_id, category, rating, terms,
      valid_from, valid_until, sale_price_paise, offer_ends_at, deal_ends_at)
    select id, category, rating, terms, priced.*
    from (${terms}) shelved join products using (id), lateral (
      with covering as (
        select * from automatic where shop_wide
          or id = any(array(select offer_id from offer_products where product_id = products.id))
      ), turns (at) as (
        select 'infinity'::timestamptz
        union select starts_at from covering where starts_at > ${now}
        union select ends_at from covering
      )
      select lag(at, 1, '-infinity') over (order by at), at,
        price_paise - (price_paise * coalesce(max(discount_pct), 0) + 50) / 100,
        (array_agg(ends_at order by discount_pct desc, ends_at desc))[1],
        max(ends_at) filter (where is_deal_of_day)
      from turns left join covering on starts_at < at and ends_at >= at
      group by at
    ) priced
    -- Counting the old rows makes the delete finish before the first insert.
    where (select count(*) from removed) >= 0`);
}

/** Clears away periods that are over. No price depends on it: it only keeps the indexes short. */
export async function dropPastPrices(shop: Shop): Promise<void> {
  const now = shop.now();
  const stale = await shop.db
    .selectDistinct({ id: shelfPrices.productId })
    .from(shelfPrices)
    .where(lte(shelfPrices.validUntil, now));
  for (let done = 0; done < stale.length; done += BATCH) {
    const ids = stale.slice(done, done + BATCH).map(({ id }) => id);
    await shop.transaction(async (tx) => {
      await lockPrices(tx, 'offers');
      await reprice(tx, ids, now);
    });
  }
}
