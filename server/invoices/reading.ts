import type { AddressSnapshot } from '@halbeej/core/addresses/api';
import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { InvoiceSummary } from '@halbeej/core/invoices/api';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../http/endpoint';
import { orders } from '../orders/tables';
import { type Db, only } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { documentsOf } from './issue';
import { type TaxDocument, taxDocuments, waitingInvoices } from './tables';

/** All that a PDF shows. */
export interface Printable extends TaxDocument {
  orderNumber: string;
  buyer: AddressSnapshot;
  /** The document itself, or the invoice that it credits. */
  invoice: Pick<TaxDocument, 'number' | 'issuedAt'>;
}

function visibleTo(caller: Caller): SQL | undefined {
  return caller.role === 'staff' ? undefined : eq(orders.userId, caller.id);
}

export async function invoicesOfOrder(
  db: Db,
  caller: Caller,
  orderId: string,
): Promise<Page<TaxDocument> & { isWaiting: boolean }> {
  const { waitingSince } = found(
    await db
      .select({ waitingSince: waitingInvoices.since })
      .from(orders)
      .leftJoin(waitingInvoices, eq(waitingInvoices.orderId, orders.id))
      .where(and(eq(orders.id, orderId), visibleTo(caller))),
  );
  const items = await documentsOf(db, orderId);
  return { items, nextCursor: null, isWaiting: !!waitingSince && items.length === 0 };
}

export async function readPrintable(db: Db, caller: Caller, id: string): Promise<Printable> {
  const { document, ...order } = found(
    await db
      .select({ document: taxDocuments, orderNumber: orders.number, buyer: orders.addressSnapshot })
      .from(taxDocuments)
      .innerJoin(orders, eq(orders.id, taxDocuments.orderId))
      .where(and(eq(taxDocuments.id, id), visibleTo(caller))),
  );
  const invoice =
    document.kind === 'invoice' ? document : only(await documentsOf(db, document.orderId));
  return { ...document, ...order, invoice };
}

export async function listInvoices(
  db: Db,
  { cursor, limit }: PageQuery,
): Promise<Page<Pick<Printable, keyof InvoiceSummary | 'orderNumber'>>> {
  const { id, kind, number, orderId, totalPaise, issuedAt } = taxDocuments;
  const rows = await db
    .select({ id, kind, number, orderId, totalPaise, issuedAt, orderNumber: orders.number })
    .from(taxDocuments)
    .innerJoin(orders, eq(orders.id, orderId))
    .where(before(id, cursor))
    .orderBy(desc(id))
    .limit(limit + 1);
  return toPage(rows, limit);
}
