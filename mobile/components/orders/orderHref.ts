import type { Order } from '@halbeej/core/orders/api';
import type { Href } from 'expo-router';

export function orderHref({ id, status }: Pick<Order, 'id' | 'status'>): Href {
  return status === 'pending_payment' ? `/payment/${id}` : `/orders/${id}`;
}
