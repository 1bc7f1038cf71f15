import type { Order } from '../orders/api';

export function cashToCollect(order: Pick<Order, 'paymentMethod' | 'totalPaise'>): number {
  return order.paymentMethod === 'cod' ? order.totalPaise : 0;
}
