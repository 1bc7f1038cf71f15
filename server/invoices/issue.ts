import { documentNumber, seriesOf } from '@halbeej/core/invoices/numbering';
import { isInterState, sellerOf } from '@halbeej/core/invoices/seller';
import { creditLines, invoiceLines, type Supply, totalsOf } from '@halbeej/core/invoices/tax';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { orderLines, orders } from '../orders/tables';
import { type Db, only, type Tx } from '../platform/database';
import { readSettings } from '../settings/settings';
import { documentSeries, type TaxDocument, taxDocuments, waitingInvoices } from './tables';

// Callers hold the order's lock, and come here last: the series stays locked until they commit.

async function issue(
  tx: Tx,
  document: Omit<TaxDocument, 'id' | 'number' | 'totalPaise'>,
): Promise<void> {
  const series = seriesOf(document.kind, document.issuedAt);
  const { lastSerial } = only(
    await tx
      .insert(documentSeries)
      .values({ series, lastSerial: 1 })
      .onConflictDoUpdate({
        target: documentSeries.series,
        set: { lastSerial: sql`${documentSeries.lastSerial} + 1` },
      })
      .returning(),
  );
  await tx.insert(taxDocuments).values({
    ...document,
    number: documentNumber(series, lastSerial),
    totalPaise: totalsOf(document.lines).totalPaise,
  });
}

/** The order's invoice, then its credit notes. */
export function documentsOf(db: Db, orderId: string): Promise<TaxDocument[]> {
  return db
    .select()
    .from(taxDocuments)
    .where(eq(taxDocuments.orderId, orderId))
    .orderBy(sql`${taxDocuments.kind} <> 'invoice'`, taxDocuments.id);
}

const lineLacksTax = or(isNull(orderLines.hsn), isNull(orderLines.gstRatePct));

/** The order's lines with any tax details entered since the sale, or null if some still lack them. */
async function goodsOf(tx: Tx, orderId: string): Promise<Supply[] | null> {
  const ofOrder = eq(orderLines.orderId, orderId);
  await tx
    .update(orderLines)
    .set({
      hsn: sql`coalesce(${orderLines.hsn}, ${products.hsn})`,
      gstRatePct: sql`coalesce(${orderLines.gstRatePct}, ${products.gstRatePct})`,
    })
    .from(products)
    .where(and(ofOrder, lineLacksTax, eq(products.id, orderLines.productId)));

  const lines = await tx.select().from(orderLines).where(ofOrder).orderBy(orderLines.productId);
  const goods = lines.flatMap(
    ({ name, packSize, hsn, qty, lotNumber, gstRatePct, salePricePaise }) =>
      hsn === null || gstRatePct === null
        ? []
        : { name, packSize, hsn, qty, lotNumber, gstRatePct, totalPaise: salePricePaise * qty },
  );
  return goods.length === lines.length ? goods : null;
}

/** Gives a shipped order its invoice, or leaves it waiting. Shipping again changes nothing. */
export async function invoiceOrder(tx: Tx, orderId: string, now: Date): Promise<void> {
  if ((await documentsOf(tx, orderId)).length > 0) return;
  const seller = sellerOf(await readSettings(tx));
  const goods = await goodsOf(tx, orderId);
  if (!seller || !goods) {
    await tx.insert(waitingInvoices).values({ orderId, since: now }).onConflictDoNothing();
    return;
  }

  const order = only(await tx.select().from(orders).where(eq(orders.id, orderId)));
  const placeOfSupply = order.addressSnapshot.state;
  const lines = invoiceLines(goods, order.deliveryPaise, isInterState(seller, placeOfSupply));
  await tx.delete(waitingInvoices).where(eq(waitingInvoices.orderId, orderId));
  await issue(tx, { kind: 'invoice', orderId, seller, placeOfSupply, lines, issuedAt: now });
  if (order.refundedPaise > 0) await creditRefund(tx, orderId, order.refundedPaise, now);
}

/** Credits a refund. One made before the invoice exists is credited when that is issued. */
export async function creditRefund(
  tx: Tx,
  orderId: string,
  paise: number,
  now: Date,
): Promise<void> {
  const [invoice, ...notes] = await documentsOf(tx, orderId);
  if (!invoice) return;
  const { seller, placeOfSupply } = invoice;
  const earlier = notes.map((note) => note.lines);
  const lines = creditLines(invoice.lines, earlier, paise);
  if (totalsOf(lines).totalPaise === 0) return;
  await issue(tx, { kind: 'credit_note', orderId, seller, placeOfSupply, lines, issuedAt: now });
}

/** Credits all that is still open. An invoice that was waiting is never issued. */
export async function creditCancellation(tx: Tx, orderId: string, now: Date): Promise<void> {
  await tx.delete(waitingInvoices).where(eq(waitingInvoices.orderId, orderId));
  await creditRefund(tx, orderId, Infinity, now);
}
