import { paymentRoutes } from '@halbeej/core/payments/api';
import { api, write } from '../api';

export const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    paymentSheet: write(build, paymentRoutes.sheet),
    reportPayment: write(build, paymentRoutes.report, {
      invalidatesTags: ['Orders', 'Cart', 'Uic'],
    }),
  }),
});

export const { useReportPaymentMutation } = paymentsApi;
