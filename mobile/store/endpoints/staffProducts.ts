import { staffProductRoutes } from '@halbeej/core/catalogue/api';
import { api, readPages } from '../api';

export const { useStaffProductsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    staffProducts: readPages(build, staffProductRoutes.list, { providesTags: ['Catalogue'] }),
  }),
});
