import type { NewReview, ReviewInput } from '@halbeej/core/reviews/api';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { orderLines, orders } from '../orders/tables';
import type { Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { type ReviewRow, reviews } from './tables';

function owned(userId: string, id: string): SQL | undefined {
  return and(eq(reviews.userId, userId), eq(reviews.id, id));
}

export async function writeReview(
  tx: Tx,
  userId: string,
  input: NewReview,
  at: Date,
): Promise<ReviewRow> {
  await lockUser(tx, userId);
  const order = found(
    await tx
      .select({ status: orders.status, qty: orderLines.qty })
      .from(orders)
      .leftJoin(
        orderLines,
        and(eq(orderLines.orderId, orders.id), eq(orderLines.productId, input.productId)),
      )
      .where(and(eq(orders.id, input.orderId), eq(orders.userId, userId))),
  );
  if (order.status !== 'delivered' || !order.qty) throw new Refusal('review_before_delivery');

  const [review] = await tx
    .insert(reviews)
    .values({ ...input, userId, createdAt: at })
    .onConflictDoNothing()
    .returning();
  if (!review) throw new Refusal('already_reviewed');
  return review;
}

export async function editReview(
  tx: Tx,
  userId: string,
  id: string,
  input: ReviewInput,
): Promise<ReviewRow> {
  await lockUser(tx, userId);
  return found(await tx.update(reviews).set(input).where(owned(userId, id)).returning());
}

export async function removeReview(tx: Tx, userId: string, id: string): Promise<void> {
  await lockUser(tx, userId);
  found(await tx.delete(reviews).where(owned(userId, id)).returning());
}
