import { invoiceRoutes } from '@halbeej/core/invoices/api';
import { api, read, readPages } from '../api';

export const { useOrderInvoicesQuery, useInvoicesInfiniteQuery, useWaitingInvoicesQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      orderInvoices: read(build, invoiceRoutes.ofOrder),
      invoices: readPages(build, invoiceRoutes.register, { providesTags: ['Orders'] }),
      waitingInvoices: read(build, invoiceRoutes.waiting, {
        providesTags: ['Orders', 'Catalogue', 'Shop'],
      }),
    }),
  });
