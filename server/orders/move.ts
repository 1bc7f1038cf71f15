import { canMove, type OrderStatus } from '@halbeej/core/orders/status';
import { eq } from 'drizzle-orm';
import type { Author } from '../history/record';
import { notify } from '../notifications/notify';
import { lockBuyer } from '../payments/lockBuyer';
import type { Db, Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { orderNotice } from './notices';
import { orderEvents, orderLines, type OrderRow, orders } from './tables';

/** Locks an order's buyer and then the order. Every change to an order starts here. */
export async function lockOrder(tx: Tx, id: string): Promise<OrderRow> {
  const thisOrder = eq(orders.id, id);
  const { userId } = found(
    await tx.select({ userId: orders.userId }).from(orders).where(thisOrder),
  );
  await lockBuyer(tx, userId);
  return found(await tx.select().from(orders).where(thisOrder).for('no key update'));
}

/** A refusal that is thrown undoes the change. One that is returned lets it commit first. */
export type OrderChange = (tx: Tx, order: OrderRow, author: Author) => Promise<Refusal | void>;

/** Makes one person's change to one order, in a transaction of its own. */
export async function changeOrder(
  shop: Shop,
  authorId: string,
  orderId: string,
  change: OrderChange,
): Promise<void> {
  const refusal = await shop.transaction(async (tx) =>
    change(tx, await lockOrder(tx, orderId), { id: authorId, at: shop.now() }),
  );
  if (refusal) throw refusal;
}

export function requireStatus(order: OrderRow, ...allowed: OrderStatus[]): void {
  if (!allowed.includes(order.status)) throw new Refusal('order_moved', { status: order.status });
}

interface Move {
  to: Exclude<OrderStatus, 'pending_payment'>;
  reason?: string;
  /** Only for `out_for_delivery`. Every other move ends the code. */
  deliveryOtp?: string;
}

/** The one place where a locked order's status changes: it writes the event and tells the buyer. */
export async function moveOrder(
  tx: Tx,
  order: OrderRow,
  author: Author,
  { to, reason, deliveryOtp }: Move,
): Promise<void> {
  if (!canMove(order.status, to)) throw new Refusal('order_moved', { status: order.status });
  await tx
    .update(orders)
    .set({ status: to, deliveryOtp: deliveryOtp ?? null })
    .where(eq(orders.id, order.id));
  await tx
    .insert(orderEvents)
    .values({ orderId: order.id, status: to, reason, authorId: author.id, at: author.at });
  const cameBack = order.status === 'out_for_delivery' && to === 'shipped';
  await notify(tx, order.userId, orderNotice(order, cameBack ? 'not_delivered' : to), author.at);
}

export function unitsOf(db: Db, orderId: string): Promise<{ productId: string; qty: number }[]> {
  return db
    .select({ productId: orderLines.productId, qty: orderLines.qty })
    .from(orderLines)
    .where(eq(orderLines.orderId, orderId));
}
