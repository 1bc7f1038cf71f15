import type { CartItem, CouponProblem, PricedCart } from '@halbeej/core/cart/api';
import { priceCart, type WantedLine } from '@halbeej/core/cart/pricing';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { cardColumns, pricedAt, unitsForSale } from '../catalogue/cards';
import { products } from '../catalogue/tables';
import { couponPct } from '../offers/live';
import { offers, shelfPrices } from '../offers/tables';
import { orderLines, orders } from '../orders/tables';
import { type Db, only, prepared, unseen } from '../platform/database';
import { oneRow } from '../platform/json';
import { Refusal } from '../platform/refusal';
import { stockLevels } from '../stock/tables';
import { carts } from './tables';

const buyer = unseen('userId', 'uuid');
const now = sql.placeholder('now');
const code = unseen('couponCode', 'text');
const productIds = unseen('productIds', 'uuid[]');
const forgivesOpenPayment = unseen('forgivesOpenPayment', 'boolean');
const coupon = alias(offers, 'coupon');

const couponUsedUp = sql<boolean>`${coupon.usesPerBuyer} is not null and ${coupon.usesPerBuyer} <= (
  select count(*) from ${orders}
  where ${orders.userId} = ${buyer} and ${orders.couponCode} = ${coupon.couponCode}
    and ${orders.status} not in ('cancelled', 'payment_failed')
    and not (${forgivesOpenPayment} and ${orders.status} = 'pending_payment'))`;

const heldForBuyer = sql`coalesce((
  select sum(${orderLines.qty})::int from ${orders}
  join ${orderLines} on ${orderLines.orderId} = ${orders.id}
  where ${forgivesOpenPayment} and ${stockLevels.held} > 0
    and ${orders.userId} = ${buyer} and ${orders.status} = 'pending_payment'
    and ${orderLines.productId} = ${products.id}), 0)`;

// One row a product, or a single row with none: the coupon and the saved cart ride on each.
const facts = prepared((db) =>
  db
    .select({
      product: {
        productId: products.id,
        name: products.name,
        packSize: products.packSize,
        pricePaise: products.pricePaise,
        mrpPaise: products.mrpPaise,
        active: products.active,
        callToOrder: products.callToOrder,
      },
      image: cardColumns.image,
      stock: sql<number>`${unitsForSale} + ${heldForBuyer}`,
      offerPricePaise: shelfPrices.salePricePaise,
      offerEndsAt: shelfPrices.offerEndsAt,
      couponPct: couponPct(products.id, code, now),
      couponUsedUp,
      couponPeriod: { startsAt: coupon.startsAt, endsAt: coupon.endsAt },
      savedCouponCode: carts.couponCode,
      isSaved: sql<boolean | null>`${carts.items} @>
        jsonb_build_array(jsonb_build_object('productId', ${products.id}))`,
    })
    .from(oneRow)
    .leftJoin(carts, eq(carts.userId, buyer))
    .leftJoin(coupon, eq(coupon.couponCode, code))
    .leftJoin(products, sql`${products.id} = any(${productIds})`)
    .leftJoin(stockLevels, eq(stockLevels.productId, products.id))
    .leftJoin(shelfPrices, and(eq(shelfPrices.productId, products.id), pricedAt(now)))
    .prepare('cart_facts'),
);
type Facts = Awaited<ReturnType<ReturnType<typeof facts>['execute']>>[number];

export interface Wish {
  /** Null for a caller who has no account yet. */
  userId: string | null;
  items: CartItem[];
  couponCode: string | null;
  /** Staff taking an order by phone may also sell what is call-to-order. */
  byPhone?: boolean;
}

function lookUp(db: Db, wish: Wish, at: Date, forgives: boolean): Promise<Facts[]> {
  return facts(db).execute({
    userId: wish.userId,
    couponCode: wish.couponCode,
    productIds: wish.items.map((item) => item.productId),
    now: at,
    forgivesOpenPayment: forgives,
  });
}

function couponProblem({ couponPeriod, couponUsedUp }: Facts, at: Date): CouponProblem | null {
  if (!couponPeriod || at < couponPeriod.startsAt) return 'coupon_unknown';
  if (at >= couponPeriod.endsAt) return 'coupon_expired';
  return couponUsedUp ? 'coupon_used_up' : null;
}

function wantedLine(rows: Facts[], { productId, qty }: CartItem, byPhone: boolean): WantedLine {
  const row = rows.find(({ product }) => product?.productId === productId);
  if (!row?.product) throw new Refusal('not_found', { productId });
  const { name, packSize, pricePaise, mrpPaise, active, callToOrder } = row.product;
  return {
    productId,
    name,
    packSize,
    pricePaise,
    mrpPaise,
    image: row.image,
    offerPricePaise: row.offerPricePaise ?? pricePaise,
    offerEndsAt: row.offerEndsAt?.toISOString() ?? null,
    couponPct: row.couponPct,
    stock: row.stock,
    onSale: active && (byPhone || !callToOrder),
    requestedQty: qty,
  };
}

function price(rows: Facts[], { items, couponCode, byPhone = false }: Wish, at: Date): PricedCart {
  return priceCart(
    items.map((item) => wantedLine(rows, item, byPhone)),
    couponCode ? { code: couponCode, problem: couponProblem(only(rows), at) } : null,
  );
}

/** What an order for these items would hold and cost. Lock their stock first to rely on it. */
export async function quoteOrder(db: Db, wish: Wish, at: Date): Promise<PricedCart> {
  return price(await lookUp(db, wish, at, false), wish, at);
}

/**
 * A cart as its buyer sees it. The units and the coupon tied up in their own open payment still
 * count as theirs, since checking out again settles that payment first.
 */
export async function quoteCart(db: Db, wish: Wish, at: Date): Promise<PricedCart> {
  return price(await lookUp(db, wish, at, true), wish, at);
}

/**
 * The same, for a cart about to be saved. Only what is new to it can be refused, so that a line or
 * a coupon that has gone bad never blocks a change to the rest.
 */
export async function quoteChange(db: Db, wish: Wish, at: Date): Promise<PricedCart> {
  const rows = await lookUp(db, wish, at, true);
  for (const { product, isSaved } of rows) {
    if (!product || isSaved) continue;
    const { productId } = product;
    if (!product.active) throw new Refusal('product_withdrawn', { productId });
    if (product.callToOrder) throw new Refusal('call_to_order', { productId });
  }
  const cart = price(rows, wish, at);
  if (cart.coupon?.problem && wish.couponCode !== only(rows).savedCouponCode) {
    throw new Refusal(cart.coupon.problem);
  }
  return cart;
}
