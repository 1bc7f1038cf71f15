import { attemptRoutes } from '@halbeej/core/cart/attempts';
import { orderRoutes } from '@halbeej/core/orders/api';
import { api, read, readPages, write } from '../api';

export const tenAtATime = { query: { limit: 10 } };

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: readPages(build, orderRoutes.list, {
      providesTags: ['Orders'],
      extraOptions: { keep: 'personal' },
    }),
    order: read(build, orderRoutes.read, {
      providesTags: ['Orders'],
      extraOptions: { keep: 'personal' },
    }),
    orderAttempt: read(build, attemptRoutes.read, { providesTags: ['Orders'] }),
    placeOrder: write(build, orderRoutes.place, { invalidatesTags: ['Orders', 'Cart'] }),
    cancelOrder: write(build, orderRoutes.cancel, { invalidatesTags: ['Orders', 'Cart'] }),
  }),
});

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  useOrderAttemptQuery,
  usePlaceOrderMutation,
  useCancelOrderMutation,
} = ordersApi;
