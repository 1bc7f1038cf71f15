import { searchRoutes } from '@halbeej/core/search/api';
import { api, read, readPages } from '../api';

export const { useProductsInfiniteQuery, useSearchResultsInfiniteQuery, useBrandsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      products: readPages(build, searchRoutes.products, {
        providesTags: ['Catalogue'],
        extraOptions: { keep: 'catalogue' },
      }),
      // Not saved: on a shared phone, what someone searched for must not outlive their sign-out.
      searchResults: readPages(build, searchRoutes.products, { providesTags: ['Catalogue'] }),
      brands: read(build, searchRoutes.brands, { providesTags: ['Catalogue'] }),
    }),
  });
