import { deliveryRoutes } from '@halbeej/core/delivery/api';
import { api, read, write } from '../api';

export const {
  useRoundQuery,
  useSetOutMutation,
  useDeliverMutation,
  useFailDeliveryMutation,
  useReissueCodeMutation,
  useCouriersQuery,
  useReceiveCashMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // Saved, since the addresses are needed most where there is no signal.
    round: read(build, deliveryRoutes.round, {
      providesTags: ['Orders'],
      extraOptions: { keep: 'personal' },
    }),
    setOut: write(build, deliveryRoutes.setOut, { invalidatesTags: ['Orders'] }),
    deliver: write(build, deliveryRoutes.deliver, { invalidatesTags: ['Orders'] }),
    failDelivery: write(build, deliveryRoutes.fail, { invalidatesTags: ['Orders'] }),
    reissueCode: write(build, deliveryRoutes.reissueCode, { invalidatesTags: ['Orders'] }),
    couriers: read(build, deliveryRoutes.couriers, { providesTags: ['Orders', 'Team'] }),
    receiveCash: write(build, deliveryRoutes.receiveCash, { invalidatesTags: ['Orders'] }),
  }),
});
