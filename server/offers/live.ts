import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { offers } from './tables';

export type Now = Date | Placeholder;

export function isLive(now: Now): SQL {
  return sql`(${offers.startsAt} <= ${now} and ${offers.endsAt} > ${now})`;
}

/** The percentage of the best live offer that needs no code, or 0. */
export function automaticPct(productId: SQLWrapper, now: Now): SQL<number> {
  return bestPct(sql`${offers.couponCode} is null`, productId, now);
}

/** The percentage that a code gives on a product, or 0 if it is unknown, not live or for others. */
export function couponPct(productId: SQLWrapper, code: SQLWrapper | string, now: Now): SQL<number> {
  return bestPct(sql`${offers.couponCode} = ${code}`, productId, now);
}

function bestPct(kind: SQL, productId: SQLWrapper, now: Now): SQL<number> {
  const listed = sql`
    select max(discount_pct) from offer_products listed join ${offers} on ${offers.id} = listed.offer_id
    where listed.product_id = ${productId} and ${kind} and ${isLive(now)}`;
  const shopWide = sql`
    select max(discount_pct) from ${offers} where shop_wide and ${kind} and ${isLive(now)}`;
  return sql`greatest((${listed}), (${shopWide}), 0)`;
}
