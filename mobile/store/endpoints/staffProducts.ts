import { staffProductRoutes } from '@halbeej/core/catalogue/api';
import { api, read, readPages, write } from '../api';

export const changesProducts = { invalidatesTags: ['Catalogue', 'Cart', 'History'] } as const;

export const {
  useStaffProductsInfiniteQuery,
  useStaffProductQuery,
  useCreateProductMutation,
  useEditProductMutation,
  useMoveStockMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staffProducts: readPages(build, staffProductRoutes.list, { providesTags: ['Catalogue'] }),
    // An editor starts from what the server holds now, never from an earlier visit's copy.
    staffProduct: read(build, staffProductRoutes.read, {
      providesTags: ['Catalogue'],
      keepUnusedDataFor: 0,
    }),
    createProduct: write(build, staffProductRoutes.create, changesProducts),
    editProduct: write(build, staffProductRoutes.edit, changesProducts),
    moveStock: write(build, staffProductRoutes.moveStock, changesProducts),
  }),
});
