import { boardRoutes } from '@halbeej/core/orders/board';
import { phoneOrderRoutes } from '@halbeej/core/orders/phoneOrder';
import { paymentRoutes } from '@halbeej/core/payments/api';
import { api, read, readPages, write } from '../api';

const showsOrders = { providesTags: ['Orders'] } as const;
const changesOrders = { invalidatesTags: ['Orders', 'History'] } as const;

export const {
  useBoardInfiniteQuery,
  useBoardCountsQuery,
  useStaffOrderQuery,
  useMoveOrderMutation,
  useMoveOrdersMutation,
  useAssignCourierMutation,
  useSaveLotsMutation,
  useCallerQuery,
  usePhoneQuoteQuery,
  usePlacePhoneOrderMutation,
  useOwedRefundsInfiniteQuery,
  useRetryRefundMutation,
  useRefundByHandMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    board: readPages(build, boardRoutes.list, showsOrders),
    boardCounts: read(build, boardRoutes.counts, showsOrders),
    staffOrder: read(build, boardRoutes.read, showsOrders),
    moveOrder: write(build, boardRoutes.move, changesOrders),
    moveOrders: write(build, boardRoutes.moveMany, changesOrders),
    assignCourier: write(build, boardRoutes.assign, changesOrders),
    saveLots: write(build, boardRoutes.saveLots, changesOrders),
    caller: read(build, phoneOrderRoutes.caller, showsOrders),
    phoneQuote: read(build, phoneOrderRoutes.quote, showsOrders),
    placePhoneOrder: write(build, phoneOrderRoutes.place, changesOrders),
    owedRefunds: readPages(build, paymentRoutes.owedRefunds, showsOrders),
    retryRefund: write(build, paymentRoutes.retryRefund, changesOrders),
    refundByHand: write(build, paymentRoutes.refundByHand, changesOrders),
  }),
});
