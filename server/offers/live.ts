import { eq, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { offers } from './tables';

export type Now = Date | Placeholder | SQL;

export function isLive(now: Now): SQL {
  return sql`(${offers.startsAt} <= ${now} and ${offers.endsAt} > ${now})`;
}

/** The percentage that a code gives on a product, or 0 if it is unknown, not live or for others. */
export function couponPct(productId: SQLWrapper, code: SQLWrapper | string, now: Now): SQL<number> {
  const isListed = sql`exists (
    select from offer_products listed
    where listed.offer_id = ${offers.id} and listed.product_id = ${productId})`;
  return sql`coalesce((
    select discount_pct from ${offers}
    where ${eq(offers.couponCode, code)} and ${isLive(now)} and (shop_wide or ${isListed})), 0)`;
}
