import { sellerOf } from '@halbeej/core/invoices/seller';
import { and, eq, isNull, notExists, or } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { orderLines, orders } from '../orders/tables';
import type { Tx } from '../platform/database';
import { enqueue, type Job } from '../platform/jobs';
import { readSettings } from '../settings/settings';
import type { Shop } from '../shop';
import { invoiceOrder } from './issue';
import { waitingInvoices } from './tables';

const stillLacksTax = or(
  and(isNull(orderLines.hsn), isNull(products.hsn)),
  and(isNull(orderLines.gstRatePct), isNull(products.gstRatePct)),
);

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
      await tx.select({ id: orders.id }).from(orders).where(eq(orders.id, orderId)).for('no key update');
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
