import type { Cart, CartInput, CartItem, PricedCart } from '@halbeej/core/cart/api';
import { and, eq, sql } from 'drizzle-orm';
import { type Db, prepared, violates } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { quoteCart, quoteChange, type Wish } from './quote';
import { carts } from './tables';

export type SavedCart = Wish & { userId: string; version: number };

const ofBuyer = eq(carts.userId, sql.placeholder('userId'));
const nextVersion = sql`${carts.version} + 1`;

const read = prepared((db) => db.select().from(carts).where(ofBuyer).prepare('read_cart'));

const write = prepared((db) =>
  db
    .insert(carts)
    .values({
      userId: sql.placeholder('userId'),
      items: sql.placeholder('items'),
      couponCode: sql.placeholder('couponCode'),
    })
    .onConflictDoUpdate({
      target: carts.userId,
      set: {
        items: sql`excluded.items`,
        couponCode: sql`excluded.coupon_code`,
        version: nextVersion,
      },
      setWhere: sql`${carts.version} = coalesce(${sql.placeholder('version')}, ${carts.version})`,
    })
    .returning({ version: carts.version })
    .prepare('write_cart'),
);

const removeLines = prepared((db) =>
  db
    .update(carts)
    .set({
      items: sql`jsonb_path_query_array(${carts.items}, '$[*] ? (!(@.productId == $ordered[*]))',
        jsonb_build_object('ordered', ${sql.placeholder('productIds')}::text[]))`,
      couponCode: null,
      version: nextVersion,
    })
    .where(ofBuyer)
    .prepare('remove_ordered_lines'),
);

async function readSavedCart(db: Db, userId: string): Promise<SavedCart> {
  const [saved] = await read(db).execute({ userId });
  return saved ?? { userId, items: [], couponCode: null, version: 0 };
}

export async function showCart(db: Db, userId: string, now: Date): Promise<Cart> {
  const saved = await readSavedCart(db, userId);
  return { ...(await quoteCart(db, saved, now)), version: saved.version };
}

/** A line that cannot be bought at all is kept as asked for, so that the buyer finds out why. */
function cutToStock(items: CartItem[], cart: PricedCart): CartItem[] {
  return items.map(({ productId, qty }) => ({
    productId,
    qty: cart.items.find((line) => line.productId === productId)?.qty ?? qty,
  }));
}

export async function replaceCart(
  db: Db,
  userId: string,
  { items, couponCode, version }: CartInput,
  now: Date,
): Promise<Cart> {
  const cart = await quoteChange(db, { userId, items, couponCode }, now);
  const [saved] = await write(db)
    .execute({ userId, items: cutToStock(items, cart), couponCode, version: version ?? null })
    .catch((error: unknown) => {
      throw violates(error, 'carts_user_id_users_id_fk') ? new Refusal('signed_out') : error;
    });
  if (!saved) throw new Refusal('stale_edit');
  return { version: saved.version, ...cart };
}

/**
 * Saves the quantities that checkout is about to show for confirmation, so that the buyer's next
 * try goes through. Its transaction must commit: throw the 409 afterwards.
 */
export async function keepAdjusted(db: Db, saved: SavedCart, quote: PricedCart): Promise<Cart> {
  const [kept = saved] = await db
    .update(carts)
    .set({
      items: quote.items.map(({ productId, qty }) => ({ productId, qty })),
      version: nextVersion,
    })
    .where(and(eq(carts.userId, saved.userId), eq(carts.version, saved.version)))
    .returning({ version: carts.version });
  return { ...quote, version: kept.version };
}

/** Takes a placed order's lines and the coupon out of the cart. Lines added meanwhile stay. */
export async function removeOrderedLines(
  db: Db,
  userId: string,
  productIds: string[],
): Promise<void> {
  await removeLines(db).execute({ userId, productIds });
}
