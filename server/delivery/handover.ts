import { eq } from 'drizzle-orm';
import { moveOrder, type OrderChange, requireStatus } from '../orders/move';
import { orders } from '../orders/tables';
import { Refusal } from '../platform/refusal';
import { codeTriesLeft, issueCode } from './code';
import { cashCollections } from './tables';

export const setOut: OrderChange = async (tx, order, author) => {
  const deliveryOtp = await issueCode(tx, order, author.at);
  await moveOrder(tx, order, author, { to: 'out_for_delivery', deliveryOtp });
};

export function bringBack(reason: string): OrderChange {
  return async (tx, order, author) => {
    requireStatus(order, 'out_for_delivery');
    await moveOrder(tx, order, author, { to: 'shipped', reason });
  };
}

/** The only way to `delivered`. */
export function deliver(otp: string | undefined): OrderChange {
  return async (tx, order, author) => {
    requireStatus(order, 'out_for_delivery');
    if (!otp) throw new Refusal('delivery_code_needed');
    if (codeTriesLeft(order) === 0) throw new Refusal('delivery_code_locked');

    if (otp !== order.deliveryOtp) {
      const missed = { codeMisses: order.codeMisses + 1 };
      await tx.update(orders).set(missed).where(eq(orders.id, order.id));
      return new Refusal('delivery_code_wrong', { triesLeft: codeTriesLeft(missed) });
    }

    // The cash is with the parcel's courier even when staff typed the code in for them.
    if (order.paymentMethod === 'cod' && order.courierId) {
      await tx.insert(cashCollections).values({
        orderId: order.id,
        courierId: order.courierId,
        amountPaise: order.totalPaise,
        collectedAt: author.at,
      });
    }
    return moveOrder(tx, order, author, { to: 'delivered' });
  };
}
