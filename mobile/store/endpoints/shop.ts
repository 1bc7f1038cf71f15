import { shopRoutes } from '@halbeej/core/shop/api';
import { api, read, write } from '../api';

export const { useShopQuery, useEditShopMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    shop: read(build, shopRoutes.profile, {
      providesTags: ['Shop'],
      extraOptions: { keep: 'catalogue' },
    }),
    editShop: write(build, shopRoutes.edit, { invalidatesTags: ['Shop'] }),
  }),
});
