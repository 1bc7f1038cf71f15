import { removeOrderedLines } from '../cart/savedCart';
import type { Payable } from '../payments/settle';
import { changeStock } from '../stock/units';
import { lockOrder, moveOrder, unitsOf } from './move';
import type { OrderRow } from './tables';

export const orderPayable: Payable<OrderRow> = {
  purpose: 'order',
  lock: lockOrder,
  async conclude(tx, order, outcome, now) {
    const isPaid = outcome === 'paid';
    await moveOrder(tx, order, { id: null, at: now }, { to: isPaid ? 'placed' : 'payment_failed' });
    const units = await unitsOf(tx, order.id);
    const productIds = units.map((line) => line.productId);
    if (isPaid && order.userId) await removeOrderedLines(tx, order.userId, productIds);
    await changeStock(tx, isPaid ? 'sellHeld' : 'release', units);
  },
};
