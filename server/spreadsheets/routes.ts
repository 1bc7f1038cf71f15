import { MAX_SHEET_BYTES, spreadsheetRoutes } from '@halbeej/core/spreadsheets/api';
import { catalogueFileName, ordersFileName } from '@halbeej/core/spreadsheets/fileNames';
import type { FastifyReply } from 'fastify';
import { serve, type Subject } from '../http/endpoint';
import { readUpload } from '../http/upload';
import { readProgress } from './import/progress';

function attachCsv(reply: FastifyReply, fileName: string): void {
  void reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`);
}

// The readers and writers are loaded on first use, since they would slow the server's start.
export const spreadsheetsSubject: Subject = {
  endpoints: [
    serve(spreadsheetRoutes.import, async ({ shop, user, query, request }) => {
      const upload = await readUpload(request, MAX_SHEET_BYTES);
      const { applyImport, previewImport } = await import('./import/run');
      return query.dryRun ? previewImport(shop, upload) : applyImport(shop, user.id, upload);
    }),
    serve(spreadsheetRoutes.progress, ({ shop, user }) => readProgress(shop.db, user.id)),
    serve(spreadsheetRoutes.catalogue, async ({ shop, reply }) => {
      const { exportCatalogue } = await import('./exports');
      attachCsv(reply, catalogueFileName(shop.now()));
      return exportCatalogue(shop);
    }),
    serve(spreadsheetRoutes.orders, async ({ shop, query, reply }) => {
      const { exportOrders } = await import('./exports');
      attachCsv(reply, ordersFileName(query));
      return exportOrders(shop, query);
    }),
  ],
};
