import { lte, sql } from 'drizzle-orm';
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

const BATCH = 5000;

/** Lays out these products' shelf prices afresh: a period between each start and end of an offer. */
export async function reprice(tx: Tx, productIds: string[], now: Date): Promise<void> {
  for (let done = 0; done < productIds.length; done += BATCH) {
    const batch = productIds.slice(done, done + BATCH);
    const ids = sql`${sql.param(batch)}::uuid[]`;
    const terms = await indexProducts(tx, batch);
    await tx.execute(sql`delete from shelf_prices where product_id = any(${ids})`);
    await tx.execute(sql`
      with shelved as (
        select id, category, price_paise, rating, terms from (${terms}) indexed join products using (id)
      ), automatic as (
        select id, shop_wide, discount_pct, is_deal_of_day, starts_at, ends_at
        from offers where coupon_code is null and ends_at > ${now}
      ), covering as (
        select listed.product_id, automatic.*
        from automatic join offer_products listed on listed.offer_id = automatic.id
        where listed.product_id = any(${ids})
        union all
        select shelved.id, automatic.* from automatic, shelved where shop_wide
      ), turns as (
        select id as product_id, '-infinity'::timestamptz as at from shelved
        union select product_id, starts_at from covering where starts_at > ${now}
        union select product_id, ends_at from covering
      ), periods as (
        select product_id, at as valid_from,
          lead(at, 1, 'infinity') over (partition by product_id order by at) as valid_until
        from turns
      )
      insert into shelf_prices
        (product_id, valid_from, valid_until, category, rating, terms,
          sale_price_paise, offer_ends_at, deal_ends_at)
      select shelved.id, valid_from, valid_until, category, rating, terms,
        price_paise - (price_paise * coalesce(max(discount_pct), 0) + 50) / 100,
        (array_agg(ends_at order by discount_pct desc, ends_at desc))[1],
        max(ends_at) filter (where is_deal_of_day)
      from periods
      join shelved on shelved.id = periods.product_id
      left join covering on covering.product_id = periods.product_id
        and starts_at < valid_until and ends_at >= valid_until
      group by shelved.id, valid_from, valid_until, category, price_paise, rating, terms`);
  }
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
