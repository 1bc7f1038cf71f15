import { invoiceRoutes } from '@halbeej/core/invoices/api';
import { fileNameOf } from '@halbeej/core/invoices/numbering';
import { serve, type Subject } from '../http/endpoint';
import { invoicesOfOrder, listInvoices, readPrintable } from './reading';
import { readWaiting, waitingInvoicesJob } from './waiting';

export const invoicesSubject: Subject = {
  endpoints: [
    serve(invoiceRoutes.ofOrder, ({ shop, user, params }) =>
      invoicesOfOrder(shop.db, user, params.id),
    ),
    serve(invoiceRoutes.pdf, async ({ shop, user, params, reply }) => {
      const document = await readPrintable(shop.db, user, params.id);
      // Loaded on first use, since pdfkit would slow the server's start.
      const { drawDocument } = await import('./pdf/document');
      const pdf = await drawDocument(document);
      void reply
        .type(invoiceRoutes.pdf.reply.file)
        .header('content-disposition', `attachment; filename="${fileNameOf(document.number)}"`);
      return pdf;
    }),
    serve(invoiceRoutes.register, ({ shop, query }) => listInvoices(shop.db, query)),
    serve(invoiceRoutes.waiting, ({ shop }) => readWaiting(shop.db)),
  ],
  jobs: [waitingInvoicesJob],
};
