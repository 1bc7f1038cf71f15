import { paymentRoutes } from '@halbeej/core/payments/api';
import { api, read, write } from '../api';

const changedByPayment = ['Orders', 'Cart', 'Uic'] as const;

export const { usePaymentSheetMutation, useReportPaymentMutation, usePaymentVerdictQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      paymentSheet: write(build, paymentRoutes.sheet),
      reportPayment: write(build, paymentRoutes.report, { invalidatesTags: changedByPayment }),
      paymentVerdict: read(build, paymentRoutes.report, {
        onQueryStarted: async (_, { dispatch, queryFulfilled }) => {
          const reply = await queryFulfilled.catch(() => undefined);
          if (reply && reply.data.status !== 'pending') {
            dispatch(api.util.invalidateTags([...changedByPayment]));
          }
        },
      }),
    }),
  });
