import { accountRoutes } from '@halbeej/core/accounts/api';
import { api, read, write } from '../api';

export const { useFarmQuery, useSaveFarmMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    farm: read(build, accountRoutes.farm, {
      providesTags: ['Farm'],
      extraOptions: { keep: 'personal' },
    }),
    saveFarm: write(build, accountRoutes.saveFarm, { invalidatesTags: ['Farm'] }),
  }),
});
