import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { MyReview, PublicReview } from '@halbeej/core/reviews/api';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { MAX as LAST_ID } from 'uuid';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { orderLines, orders } from '../orders/tables';
import { type Db, prepared } from '../platform/database';
import { toPage } from '../platform/paging';
import { reviews } from './tables';

const productId = sql.placeholder('productId');

const reviewsOfProduct = prepared((db) =>
  db
    .select({ ...getTableColumns(reviews), name: users.name })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(and(eq(reviews.productId, productId), lt(reviews.id, sql.placeholder('cursor'))))
    .orderBy(desc(reviews.id))
    .limit(sql.placeholder('limit'))
    .prepare('reviews_of_product'),
);

export async function listReviews(
  db: Db,
  id: string,
  { cursor = LAST_ID, limit }: PageQuery,
): Promise<Page<z.input<typeof PublicReview>>> {
  const rows = await reviewsOfProduct(db).execute({ productId: id, cursor, limit: limit + 1 });
  return toPage(
    rows.map(({ name, ...review }) => ({ ...review, firstName: name.replace(/\s.*/s, '') })),
    limit,
  );
}

const deliveryAndReview = prepared((db) =>
  db
    .select({ orderId: orders.id, review: reviews })
    .from(orders)
    .innerJoin(
      orderLines,
      and(eq(orderLines.orderId, orders.id), eq(orderLines.productId, productId)),
    )
    .leftJoin(reviews, and(eq(reviews.userId, orders.userId), eq(reviews.productId, productId)))
    .where(and(eq(orders.userId, sql.placeholder('userId')), eq(orders.status, 'delivered')))
    .limit(1)
    .prepare('delivery_and_review'),
);

export async function readMyReview(
  db: Db,
  userId: string,
  id: string,
): Promise<z.input<typeof MyReview>> {
  const [mine] = await deliveryAndReview(db).execute({ userId, productId: id });
  return mine ?? { review: null, orderId: null };
}
