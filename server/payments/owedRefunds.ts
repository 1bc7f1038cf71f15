import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { OwedRefund } from '@halbeej/core/payments/api';
import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Author } from '../history/record';
import { orders } from '../orders/tables';
import type { Db, Tx } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { toPage } from '../platform/paging';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { moveRefund, processed, readRefund, SEND_REFUND, sendRefund, unsent } from './refunds';
import { type RefundRow, refunds } from './tables';

export async function countStuckRefunds(db: Db, now: Date): Promise<number> {
  return db.$count(refunds, lte(refunds.stuckAt, now));
}

/** Oldest first, since that buyer has waited longest. */
export async function listOwedRefunds(
  db: Db,
  { isStuck, cursor, limit }: PageQuery & { isStuck: boolean },
  now: Date,
): Promise<Page<RefundRow & Pick<OwedRefund, 'orderNumber' | 'buyer' | 'isStuck'>>> {
  const rows = await db
    .select({
      ...getTableColumns(refunds),
      orderNumber: orders.number,
      buyer: { name: users.name, phone: users.phone },
    })
    .from(refunds)
    .leftJoin(orders, eq(orders.id, refunds.subjectId))
    .leftJoin(users, eq(users.id, refunds.userId))
    .where(
      and((isStuck ? lte : gt)(refunds.stuckAt, now), cursor ? gt(refunds.id, cursor) : undefined),
    )
    .orderBy(refunds.id)
    .limit(limit + 1);
  return toPage(
    rows.map((row) => ({ ...row, isStuck })),
    limit,
  );
}

/** Asks again now. Only a refund that the provider refused starts afresh, under a new key. */
export async function retryRefund(shop: Shop, id: string): Promise<RefundRow> {
  const refund = await readRefund(shop.db, id);
  if (refund.status === 'failed') {
    const now = shop.now();
    await shop.transaction(async (tx) => {
      if (await moveRefund(tx, refund, unsent(now), now)) await enqueue(tx, SEND_REFUND, id);
    });
  }
  await sendRefund(shop, id);
  return readRefund(shop.db, id);
}

/** A refund that the provider may yet pay cannot be paid by hand, or the buyer could get it twice. */
export async function recordPaidByHand(
  tx: Tx,
  author: Author,
  id: string,
  reference: string,
): Promise<RefundRow> {
  const refund = await readRefund(tx, id);
  const progress = { ...processed(reference), paidById: author.id };
  const paid = refund.status === 'failed' && (await moveRefund(tx, refund, progress, author.at));
  if (!paid) throw new Refusal('refund_moved');
  return paid;
}
