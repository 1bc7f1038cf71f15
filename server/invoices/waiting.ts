import type { WaitingInvoices } from '@halbeej/core/invoices/api';
import { sellerOf } from '@halbeej/core/invoices/seller';
import { and, count, desc, eq, isNull, notExists, or } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { orderLines, orders } from '../orders/tables';
import type { Db, Tx } from '../platform/database';
import { enqueue, type Job } from '../platform/jobs';
import { readSettings } from '../settings/settings';
import type { Shop } from '../shop';
import { invoiceOrder } from './issue';
import { waitingInvoices } from './tables';

const stillLacksTax = or(
  and(isNull(orderLines.hsn), isNull(products.hsn)),
  and(isNull(orderLines.gstRatePct), isNull(products.gstRatePct)),
);

export async function readWaiting(db: Db): Promise<WaitingInvoices> {
  const { id, name, packSize } = products;
  return {
    orders: await db.$count(waitingInvoices),
    lacksSeller: !sellerOf(await readSettings(db)),
    products: await db
      .select({ id, name, packSize, orders: count() })
      .from(waitingInvoices)
      .innerJoin(orderLines, eq(orderLines.orderId, waitingInvoices.orderId))
      .innerJoin(products, eq(id, orderLines.productId))
      .where(stillLacksTax)
      .groupBy(id)
      .orderBy(desc(count()), id)
      .limit(10),
  };
}

async function issueReadyInvoices(shop: Shop): Promise<void> {
  if (!sellerOf(await readSettings(shop.db))) return;
  const blockers = shop.db
    .select({ id: products.id })
    .from(orderLines)
    .innerJoin(products, eq(products.id, orderLines.productId))
    .where(and(eq(orderLines.orderId, waitingInvoices.orderId), stillLacksTax));
  const ready = await shop.db
    .select()
    .from(waitingInvoices)
    .where(notExists(blockers))
    .orderBy(waitingInvoices.since, waitingInvoices.orderId);

  for (const { orderId } of ready) {
    await shop.transaction(async (tx) => {
      await tx
        .select({ id: orders.id })
        .from(orders)
        .where(eq(orders.id, orderId))
        .for('no key update');
      // The order may have been cancelled since the list was read.
      const isWaiting = await tx.$count(waitingInvoices, eq(waitingInvoices.orderId, orderId));
      if (isWaiting) await invoiceOrder(tx, orderId, shop.now());
    });
  }
}

/** The schedule catches an order that shipped while its missing details were being saved. */
export const waitingInvoicesJob: Job = {
  name: 'issue_waiting_invoices',
  schedule: '*/5 * * * *',
  run: issueReadyInvoices,
};

/** For whatever saves a GST rate, an HSN code or the seller's details. */
export function retryWaitingInvoices(tx: Tx): Promise<void> {
  return enqueue(tx, waitingInvoicesJob.name, '');
}
