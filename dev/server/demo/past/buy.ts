import { listAddresses } from '@halbeej/server/addresses/addressBook';
import { replaceCart } from '@halbeej/server/cart/savedCart';
import { products } from '@halbeej/server/catalogue/tables';
import { checkOut } from '@halbeej/server/orders/checkout';
import { orderPayable } from '@halbeej/server/orders/payable';
import { openSheet, paymentFor } from '@halbeej/server/payments/open';
import { settlePayment } from '@halbeej/server/payments/settle';
import { type Db, only } from '@halbeej/server/platform/database';
import type { Shop } from '@halbeej/server/shop';
import { eq, or } from 'drizzle-orm';
import type { PaymentsStandIn } from '../../standIns/payments';
import type { Sale } from './sales';

export async function smallestPackId(db: Db, code: string): Promise<string> {
  const packs = await db
    .select({ id: products.id })
    .from(products)
    .where(or(eq(products.sku, code), eq(products.familyKey, code)))
    .orderBy(products.pricePaise);
  return only(packs).id;
}

/** Checks out and pays as the app would, and gives the order's id. */
export async function buy(shop: Shop, { userId, lines, isOnline, ends }: Sale): Promise<string> {
  const items = await Promise.all(
    lines.map(async ({ code, qty }) => ({ productId: await smallestPackId(shop.db, code), qty })),
  );
  const cart = await replaceCart(shop.db, userId, { items, couponCode: null }, shop.now());
  const { id: addressId } = only(await listAddresses(shop.db, userId));
  const paymentMethod = isOnline || !cart.cashAllowed ? 'online' : 'cod';
  const id = await checkOut(shop, {
    userId,
    key: undefined,
    order: { addressId, paymentMethod, expectedTotalPaise: cart.totalPaise },
  });
  if (paymentMethod === 'cod' || ends === 'pending_payment') return id;

  const { sheet } = await openSheet(shop, userId, id);
  const provider = shop.services.payments as PaymentsStandIn;
  await provider[ends === 'payment_failed' ? 'fail' : 'capture'](String(sheet.reference));
  await settlePayment(shop, orderPayable, await paymentFor(shop.db, userId, id));
  return id;
}
