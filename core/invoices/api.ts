import * as z from 'zod';
import { ById, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Bilingual } from '../values/language';
import { documentKinds } from './numbering';

const InvoiceSummary = z.object({
  id: z.string(),
  kind: z.enum(documentKinds),
  number: z.string(),
  orderId: z.string(),
  totalPaise: z.number(),
  issuedAt: Instant,
});
export type InvoiceSummary = z.output<typeof InvoiceSummary>;

const WaitingInvoices = z.object({
  orders: z.number(),
  lacksSeller: z.boolean(),
  /** Those that lack a GST rate or HSN code and hold up most orders. */
  products: z.array(
    z.object({ id: z.string(), name: Bilingual, packSize: z.string(), orders: z.number() }),
  ),
});
export type WaitingInvoices = z.output<typeof WaitingInvoices>;

export const invoiceRoutes = {
  ofOrder: route({
    method: 'GET',
    path: '/orders/:id/invoices',
    access: 'user',
    summary: "An order's invoice and credit notes, for its buyer or staff",
    params: ById,
    reply: pageOf(InvoiceSummary).extend({ isWaiting: z.boolean() }),
  }),
  pdf: route({
    method: 'GET',
    path: '/invoices/:id/pdf',
    access: 'user',
    summary: 'An invoice or credit note as a PDF, for its buyer or staff',
    params: ById,
    reply: { file: 'application/pdf' },
  }),
  register: route({
    method: 'GET',
    path: '/staff/invoices',
    access: 'staff',
    summary: 'Invoices and credit notes, newest first',
    query: PageQuery,
    reply: pageOf(InvoiceSummary.extend({ orderNumber: z.string() })),
  }),
  waiting: route({
    method: 'GET',
    path: '/staff/invoices/waiting',
    access: 'staff',
    summary: 'How many shipped orders have no invoice yet, and what they wait for',
    reply: WaitingInvoices,
  }),
};
