import { Cart, type PricedCart } from '@halbeej/core/cart/api';
import type { NewOrder } from '@halbeej/core/orders/api';
import { and, eq, sql } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { addresses } from '../addresses/tables';
import { quoteOrder } from '../cart/quote';
import { keepAdjusted, removeOrderedLines, type SavedCart, showCart } from '../cart/savedCart';
import { carts } from '../cart/tables';
import { claimKey } from '../idempotency/keys';
import { paymentFor } from '../payments/open';
import { settlePayment } from '../payments/settle';
import { prepared, type Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { StockRanOut } from '../stock/units';
import { createOrder } from './create';
import { orderPayable } from './payable';
import { orders } from './tables';

const MAX_TRIES = 8;

interface Checkout {
  userId: string;
  key: string | undefined;
  order: NewOrder;
}

/** The buyer has an order awaiting payment, which cannot be settled inside a transaction. */
class PaymentStillOpen extends Error {
  constructor(readonly orderId: string) {
    super();
  }
}

/** The adjusted cart is saved only after the rollback, which frees the idempotency key. */
class CartChanged extends Error {
  constructor(
    readonly saved: SavedCart,
    readonly quote: PricedCart,
  ) {
    super();
  }
}

const lookUp = prepared((db) =>
  db
    .select({ address: addresses, saved: carts, unpaidOrderId: orders.id })
    .from(addresses)
    .leftJoin(carts, eq(carts.userId, addresses.userId))
    .leftJoin(
      orders,
      and(eq(orders.userId, addresses.userId), sql`${orders.status} = 'pending_payment'`),
    )
    .where(
      and(
        eq(addresses.id, sql.placeholder('addressId')),
        eq(addresses.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('checkout_facts'),
);

async function tryCheckout(shop: Shop, tx: Tx, { userId, key, order }: Checkout): Promise<string> {
  const { addressId, paymentMethod, expectedTotalPaise } = order;
  await lockUser(tx, userId);
  const now = shop.now();
  const { id, isRepeat } = await claimKey(tx, { userId, key, request: ['order', order], now });
  if (isRepeat) return id;

  if (paymentMethod === 'online' && !shop.services.payments) throw new Refusal('cash_only');
  const { address, saved, unpaidOrderId } = found(await lookUp(tx).execute({ userId, addressId }));
  if (unpaidOrderId) throw new PaymentStillOpen(unpaidOrderId);

  if (!saved?.items.length) throw new Refusal('cart_empty');
  const quote = await quoteOrder(tx, saved, now);
  if (quote.adjustments.length > 0 || quote.totalPaise !== expectedTotalPaise) {
    throw new CartChanged(saved, quote);
  }

  if (paymentMethod === 'cod') {
    if (!quote.cashAllowed) throw new Refusal('over_cash_limit');
    const productIds = quote.items.map((item) => item.productId);
    await removeOrderedLines(tx, userId, productIds);
  }
  const sale = { id, userId, quote, address, paymentMethod, byPhone: false };
  await createOrder(tx, { id: userId, at: now }, sale);
  return id;
}

/** Refuses if the earlier order turns out to be paid: the buyer was about to buy it twice. */
async function settleEarlierOrder(shop: Shop, userId: string, orderId: string): Promise<void> {
  const payment = await paymentFor(shop.db, userId, orderId);
  const { status } = await settlePayment(shop, orderPayable, payment, { giveUp: true });
  if (status !== 'paid') return;
  const cart = Cart.parse(await showCart(shop.db, userId, shop.now()));
  throw new Refusal('earlier_order_paid', { ...cart, orderId });
}

/**
 * Orders a buyer's cart, and gives the order's id. The cart is quoted with no stock locked, so that
 * buyers of one product barely wait for each other; one who loses the race for it is quoted again.
 */
export async function checkOut(shop: Shop, checkout: Checkout): Promise<string> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    try {
      return await shop.transaction((tx) => tryCheckout(shop, tx, checkout));
    } catch (error) {
      if (error instanceof CartChanged) {
        const cart = await keepAdjusted(shop.db, error.saved, error.quote);
        throw new Refusal('cart_changed', Cart.parse(cart));
      }
      if (error instanceof StockRanOut) continue;
      if (!(error instanceof PaymentStillOpen)) throw error;
      await settleEarlierOrder(shop, checkout.userId, error.orderId);
    }
  }
  throw new Refusal('too_often');
}
