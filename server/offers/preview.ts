import {
  type OfferedProduct,
  offerPreviewRoute,
  type OfferScope,
} from '@halbeej/core/offers/preview';
import { desc, eq, sql } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { serve } from '../http/endpoint';
import type { Db } from '../platform/database';

const EXAMPLES = 5;

function offeredProducts(db: Db, now: Date, scope: OfferScope): Promise<OfferedProduct[]> {
  const { id, name, packSize, pricePaise } = products;
  const at = new Date(Math.max(+now, Date.parse(scope.startsAt)));
  const rivalPct = sql<number>`(
    select coalesce(max(discount_pct), 0) from offers
    where coupon_code is null and starts_at <= ${at} and ends_at > ${at}
      and offers.id is distinct from ${scope.offerId ?? null}
      and (shop_wide or exists (
        select from offer_products where offer_id = offers.id and product_id = products.id)))`;
  return db
    .select({ id, name, packSize, pricePaise, rivalPct })
    .from(products)
    .where(
      scope.shopWide ? eq(products.active, true) : sql`${id} = any(${sql.param(scope.productIds)})`,
    )
    .orderBy(desc(id))
    .limit(scope.shopWide ? EXAMPLES : scope.productIds.length);
}

export const offerPreviewEndpoint = serve(offerPreviewRoute, async ({ shop, body }) => ({
  items: await offeredProducts(shop.db, shop.now(), body),
  nextCursor: null,
}));
