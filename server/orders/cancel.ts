import { buyerCanCancel, stillInShop } from '@halbeej/core/orders/status';
import { and, eq, inArray } from 'drizzle-orm';
import type { Author } from '../history/record';
import { creditCancellation } from '../invoices/issue';
import type { Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { changeStock, lockStock } from '../stock/units';
import { moveOrder, unitsOf } from './move';
import { refundablePaise, giveBack } from './refund';
import { type OrderRow, orders } from './tables';

/** Cancels a locked order: the units go back on the shelf, and what was paid goes back to the buyer. */
export async function cancelOrder(
  tx: Tx,
  order: OrderRow,
  author: Author,
  reason?: string,
): Promise<void> {
  await moveOrder(tx, order, author, { to: 'cancelled', reason });
  const amountPaise = refundablePaise(order);
  if (amountPaise > 0) await giveBack(tx, order, author, { amountPaise, reason: 'cancelled' });
  await changeStock(tx, 'restock', await unitsOf(tx, order.id));
  await creditCancellation(tx, order.id, author.at);
}

export async function cancelOwnOrder(tx: Tx, order: OrderRow, buyer: Author): Promise<void> {
  const { userId, status } = order;
  if (userId !== buyer.id) throw new Refusal('not_found');
  if (!buyerCanCancel(status)) {
    throw new Refusal(status === 'cancelled' ? 'order_moved' : 'too_late_to_cancel', { status });
  }
  await cancelOrder(tx, order, buyer);
}

/** Cancels all that a buyer could have cancelled themselves. The caller holds the buyer's lock. */
export async function cancelAllOrders(tx: Tx, userId: string, now: Date): Promise<void> {
  const open = await tx
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), inArray(orders.status, stillInShop)))
    .orderBy(orders.id)
    .for('no key update');
  const units = [];
  for (const order of open) units.push(...(await unitsOf(tx, order.id)));
  await lockStock(tx, units);
  for (const order of open) await cancelOrder(tx, order, { id: userId, at: now });
}
