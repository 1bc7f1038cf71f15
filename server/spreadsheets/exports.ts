import { pipeline, type Readable } from 'node:stream';
import type { DateRange } from '@halbeej/core/spreadsheets/api';
import { Column } from '@halbeej/core/spreadsheets/columns';
import { istDate, istDayStart, plusDays } from '@halbeej/core/values/time';
import { stringify } from 'csv-stringify';
import { and, eq, getTableColumns, gt, gte, lt, sql } from 'drizzle-orm';
import { products } from '../catalogue/tables';
import { type TaxDocument, taxDocuments } from '../invoices/tables';
import { orders } from '../orders/tables';
import type { Db } from '../platform/database';
import type { Shop } from '../shop';
import { stockLevels } from '../stock/tables';
import { escapeCell } from './escaping';
import { fields } from './fields';
import { BATCH, everyPage, readStored, type Stored } from './stored';

function toCsv(shop: Shop, columns: readonly string[], rows: AsyncIterable<object>): Readable {
  // Without the byte-order mark, Excel garbles Hindi.
  const csv = stringify({
    bom: true,
    header: true,
    columns,
    quoted_match: /[;\t\r]/,
    cast: { string: escapeCell },
  });
  return pipeline(rows, csv, (err) => err && shop.log.warn({ err }, 'export cut short'));
}

async function* productRows(db: Db): AsyncGenerator<string[]> {
  // Said of both tables, or the join reads the stock from its start for every page.
  const pages = everyPage<Stored>((last) =>
    readStored(
      db,
      last && and(gt(products.id, last.id), gt(stockLevels.productId, last.id)),
      BATCH,
    ),
  );
  for await (const page of pages) {
    yield* page.map((product) => Column.options.map((column) => fields[column].write(product)));
  }
}

export function exportCatalogue(shop: Shop): Readable {
  return toCsv(shop, Column.options, productRows(shop.db));
}

const taxColumns = [
  'document',
  'document_number',
  'document_date',
  'seller_gstin',
  'order_number',
  'order_date',
  'order_status',
  'payment_method',
  'buyer',
  'phone',
  'place_of_supply',
  'item',
  'pack_size',
  'lot_number',
  'hsn',
  'quantity',
  'gst_rate',
  'taxable_value',
  'cgst',
  'sgst',
  'igst',
  'total',
] as const;
type TaxRow = Record<(typeof taxColumns)[number], string | number | null>;
type WithOrder = TaxDocument & { order: typeof orders.$inferSelect };

/** A credit note's amounts are negative, so that a column adds up to what is owed. */
function linesOf({ order, ...document }: WithOrder): TaxRow[] {
  const sign = document.kind === 'invoice' ? 1 : -1;
  const rupees = (paise: number): number => (sign * paise) / 100;
  return document.lines
    .filter((line) => sign > 0 || line.totalPaise > 0)
    .map((line) => ({
      document: document.kind,
      document_number: document.number,
      document_date: istDate(document.issuedAt),
      seller_gstin: document.seller.gstin,
      order_number: order.number,
      order_date: istDate(order.createdAt),
      order_status: order.status,
      payment_method: order.paymentMethod,
      buyer: order.addressSnapshot.name,
      phone: order.addressSnapshot.phone,
      place_of_supply: document.placeOfSupply,
      item: line.name.en,
      pack_size: line.packSize,
      lot_number: line.lotNumber,
      hsn: line.hsn,
      quantity: line.qty && sign * line.qty,
      gst_rate: line.gstRatePct,
      taxable_value: rupees(line.taxablePaise),
      cgst: rupees(line.cgstPaise),
      sgst: rupees(line.sgstPaise),
      igst: rupees(line.igstPaise),
      total: rupees(line.totalPaise),
    }));
}

async function* taxRows(db: Db, { from, to }: DateRange): AsyncGenerator<TaxRow> {
  const { id, issuedAt, orderId } = taxDocuments;
  const pages = everyPage<WithOrder>((last) =>
    db
      .select({ ...getTableColumns(taxDocuments), order: orders })
      .from(taxDocuments)
      .innerJoin(orders, eq(orders.id, orderId))
      .where(
        and(
          last
            ? sql`(${issuedAt}, ${id}) > (${last.issuedAt}, ${last.id})`
            : gte(issuedAt, istDayStart(from)),
          lt(issuedAt, istDayStart(plusDays(to, 1))),
        ),
      )
      .orderBy(issuedAt, id)
      .limit(BATCH),
  );
  for await (const page of pages) yield* page.flatMap(linesOf);
}

export function exportOrders(shop: Shop, range: DateRange): Readable {
  return toCsv(shop, taxColumns, taxRows(shop.db, range));
}
