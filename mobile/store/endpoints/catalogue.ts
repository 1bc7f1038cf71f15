import { catalogueRoutes } from '@halbeej/core/catalogue/api';
import { api, read } from '../api';

export const { useProductQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    product: read(build, catalogueRoutes.product, {
      providesTags: ['Catalogue'],
      extraOptions: { keep: 'catalogue' },
    }),
  }),
});
