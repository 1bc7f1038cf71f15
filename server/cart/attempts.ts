import type { Order } from '@halbeej/core/orders/api';
import { and, eq } from 'drizzle-orm';
import { idempotencyKeys } from '../idempotency/tables';
import { orders } from '../orders/tables';
import type { Db } from '../platform/database';

export async function orderMadeUnder(
  db: Db,
  userId: string,
  key: string,
): Promise<Pick<Order, 'id' | 'status'> | null> {
  const [order] = await db
    .select({ id: orders.id, status: orders.status })
    .from(idempotencyKeys)
    .innerJoin(orders, eq(orders.id, idempotencyKeys.recordId))
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  return order ?? null;
}
