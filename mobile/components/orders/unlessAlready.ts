import { Order } from '@halbeej/core/orders/api';
import type { OrderStatus } from '@halbeej/core/orders/status';
import { asProblem } from '@/store/problem';

/** For `catch`. A move that is sent again after a lost reply is refused, though it has been made. */
export function unlessAlready(status: OrderStatus): (error: unknown) => void {
  return (error) => {
    const { code, details } = asProblem(error);
    const current = Order.pick({ status: true }).safeParse(details).data?.status;
    if (code !== 'order_moved' || current !== status) throw error;
  };
}
