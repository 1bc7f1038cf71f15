import { isOpen } from '@halbeej/core/orders/status';
import type { RefundReason } from '@halbeej/core/payments/api';
import { eq, sql } from 'drizzle-orm';
import type { Author } from '../history/record';
import { creditRefund } from '../invoices/issue';
import { recordCashRefund, refundPayment } from '../payments/refunds';
import type { RefundRow } from '../payments/tables';
import type { Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { type OrderRow, orders } from './tables';

interface PartRefund {
  amountPaise: number;
  /** How staff paid it, which a cash order needs. An online order is refunded by the provider. */
  reference?: string | null;
}

/** What the buyer has paid for an order that stands, less what has gone back. */
export function refundablePaise({
  status,
  paymentMethod,
  totalPaise,
  refundedPaise,
}: OrderRow): number {
  const isPaid = status === 'delivered' || (paymentMethod === 'online' && isOpen(status));
  return isPaid ? totalPaise - refundedPaise : 0;
}

export async function giveBack(
  tx: Tx,
  order: OrderRow,
  author: Author,
  { amountPaise, reference, reason }: PartRefund & { reason: RefundReason },
): Promise<RefundRow> {
  const left = refundablePaise(order);
  if (amountPaise > left) throw new Refusal('refund_too_large', { refundablePaise: left });
  await tx
    .update(orders)
    .set({ refundedPaise: sql`${orders.refundedPaise} + ${amountPaise}` })
    .where(eq(orders.id, order.id));
  if (order.paymentId)
    return refundPayment(tx, order.paymentId, { amountPaise, reason }, author.at);

  if (!reference) throw new Refusal('refund_reference_needed');
  const { userId, id: subjectId } = order;
  return recordCashRefund(tx, author, {
    userId,
    purpose: 'order',
    subjectId,
    amountPaise,
    reason,
    reference,
  });
}

/** Gives back part or all of what was paid for a locked order that stands, with its credit note. */
export async function refundOrder(
  tx: Tx,
  order: OrderRow,
  author: Author,
  part: PartRefund,
): Promise<RefundRow> {
  const refund = await giveBack(tx, order, author, { ...part, reason: 'complaint' });
  await creditRefund(tx, order.id, part.amountPaise, author.at);
  return refund;
}
