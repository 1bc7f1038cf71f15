import type { Address } from '@halbeej/core/addresses/api';
import { PricedCart } from '@halbeej/core/cart/api';
import type { PhoneOrder } from '@halbeej/core/orders/phoneOrder';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { editUser } from '../accounts/users';
import { listAddresses, saveAddress } from '../addresses/addressBook';
import { quoteOrder } from '../cart/quote';
import type { Author } from '../history/record';
import { claimKey } from '../idempotency/keys';
import type { Db, Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { StockRanOut } from '../stock/units';
import { createOrder } from './create';

export async function findCaller(
  db: Db,
  phone: string,
): Promise<{ name: string; addresses: Address[] }> {
  const [caller] = await db.select().from(users).where(eq(users.phone, phone));
  return { name: caller?.name ?? '', addresses: caller ? await listAddresses(db, caller.id) : [] };
}

export async function quoteByPhone(
  db: Db,
  items: PhoneOrder['items'],
  now: Date,
): Promise<PricedCart> {
  return PricedCart.parse(
    await quoteOrder(db, { userId: null, items, couponCode: null, byPhone: true }, now),
  );
}

/** Locks the caller's account, making it if need be, so that their next call finds their address. */
async function lockCaller(tx: Tx, { phone, address }: PhoneOrder, now: Date): Promise<string> {
  // A farmer who has never opened the app is likelier to read the code's SMS in Hindi.
  await tx.insert(users).values({ phone, language: 'hi', createdAt: now }).onConflictDoNothing();
  const { id, name } = found(
    await tx.select().from(users).where(eq(users.phone, phone)).for('no key update'),
  );
  if (!name) await editUser(tx, id, { name: address.name });
  if ((await listAddresses(tx, id)).length === 0)
    await saveAddress(tx, id, { ...address, isDefault: true });
  return id;
}

async function enter(
  tx: Tx,
  author: Author & { id: string },
  key: string | undefined,
  order: PhoneOrder,
): Promise<string> {
  const now = author.at;
  const userId = await lockCaller(tx, order, now);
  const request = ['phone_order', order];
  const { id, isRepeat } = await claimKey(tx, { userId: author.id, key, request, now });
  if (isRepeat) return id;

  const quote = await quoteByPhone(tx, order.items, now);
  if (quote.adjustments.length > 0 || quote.totalPaise !== order.expectedTotalPaise) {
    throw new Refusal('cart_changed', quote);
  }
  const { address } = order;
  await createOrder(tx, author, {
    id,
    userId,
    quote,
    address,
    paymentMethod: 'cod',
    byPhone: true,
  });
  return id;
}

/**
 * Enters an order for a farmer who called, and gives its id. Staff have spoken to the buyer, and a
 * call-to-order product can be bought no other way, so the limit on cash does not apply.
 */
export async function placeByPhone(
  shop: Shop,
  staffId: string,
  key: string | undefined,
  order: PhoneOrder,
): Promise<string> {
  try {
    return await shop.transaction((tx) => enter(tx, { id: staffId, at: shop.now() }, key, order));
  } catch (error) {
    if (!(error instanceof StockRanOut)) throw error;
    throw new Refusal('cart_changed', await quoteByPhone(shop.db, order.items, shop.now()));
  }
}
