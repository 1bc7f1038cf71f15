import type { BulkResults, LotNumbers, StatusChange } from '@halbeej/core/orders/board';
import { stillInShop } from '@halbeej/core/orders/status';
import { and, eq } from 'drizzle-orm';
import { deliver, setOut } from '../delivery/handover';
import { invoiceOrder } from '../invoices/issue';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { cancelOrder } from './cancel';
import { changeOrder, moveOrder, type OrderChange, requireStatus } from './move';
import { orderLines } from './tables';

/** A move by staff. Only a settled payment leads to `placed` or `payment_failed`. */
export function staffMove({ status, otp, reason }: StatusChange): OrderChange {
  return async (tx, order, author) => {
    switch (status) {
      case 'confirmed':
        return moveOrder(tx, order, author, { to: status });
      case 'shipped':
        // A second tap on "Ship" must not call back a parcel that has set out since.
        requireStatus(order, 'confirmed');
        await moveOrder(tx, order, author, { to: status });
        return invoiceOrder(tx, order.id, author.at);
      case 'out_for_delivery':
        return setOut(tx, order, author);
      case 'delivered':
        return deliver(otp)(tx, order, author);
      case 'cancelled':
        if (!reason) throw new Refusal('cancel_reason_needed');
        return cancelOrder(tx, order, author, reason);
      default:
        throw new Refusal('order_moved', { status: order.status });
    }
  };
}

export function saveLots({ lots }: LotNumbers): OrderChange {
  return async (tx, order) => {
    requireStatus(order, ...stillInShop);
    for (const { productId, lotNumber } of lots) {
      const { rowCount } = await tx
        .update(orderLines)
        .set({ lotNumber: lotNumber || null })
        .where(and(eq(orderLines.orderId, order.id), eq(orderLines.productId, productId)));
      if (!rowCount) throw new Refusal('not_found', { productId });
    }
  };
}

/** Makes the same change to each order by itself, so that one refusal stops none of the others. */
export async function changeEach(
  shop: Shop,
  authorId: string,
  orderIds: string[],
  change: OrderChange,
): Promise<BulkResults> {
  const results = [];
  for (const id of orderIds) {
    try {
      await changeOrder(shop, authorId, id, change);
      results.push({ id, refusal: null });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      results.push({ id, refusal: error.code });
    }
  }
  return { results };
}
