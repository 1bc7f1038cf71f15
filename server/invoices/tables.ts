import { documentKinds } from '@halbeej/core/invoices/numbering';
import type { Seller } from '@halbeej/core/invoices/seller';
import type { TaxLine } from '@halbeej/core/invoices/tax';
import type { IndianState } from '@halbeej/core/values/states';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { orders } from '../orders/tables';
import { isOneOf, moment, paise, primaryId } from '../platform/columns';

/** Invoices and credit notes. The buyer is named only on the order, where deletion blanks them. */
export const taxDocuments = pgTable(
  'tax_documents',
  {
    ...primaryId,
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    kind: text({ enum: documentKinds }).notNull(),
    number: text().notNull().unique(),
    seller: jsonb().$type<Seller>().notNull(),
    placeOfSupply: text().$type<IndianState>().notNull(),
    lines: jsonb().$type<TaxLine[]>().notNull(),
    totalPaise: paise().notNull(),
    issuedAt: moment().notNull(),
  },
  (t) => [
    check('tax_documents_kind', isOneOf(t.kind, documentKinds)),
    check('tax_documents_number', sql`length(${t.number}) <= 16`),
    check('tax_documents_total', sql`${t.totalPaise} > 0`),
    uniqueIndex('tax_documents_one_invoice')
      .on(t.orderId)
      .where(sql`${t.kind} = 'invoice'`),
    index('tax_documents_by_order').on(t.orderId),
    index('tax_documents_by_date').on(t.issuedAt, t.id),
  ],
);
export type TaxDocument = typeof taxDocuments.$inferSelect;

/** A row, not a sequence, because a rollback must give its number back. */
export const documentSeries = pgTable('document_series', {
  series: text().primaryKey(),
  lastSerial: integer().notNull(),
});

/** Shipped orders whose invoice lacks a GST rate, an HSN code or the seller's details. */
export const waitingInvoices = pgTable('waiting_invoices', {
  orderId: uuid()
    .primaryKey()
    .references(() => orders.id),
  since: moment().notNull(),
});
