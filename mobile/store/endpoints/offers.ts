import { offerRoutes } from '@halbeej/core/offers/api';
import { api, read, readPages } from '../api';

const saved = {
  providesTags: ['Offers', 'Catalogue'],
  extraOptions: { keep: 'catalogue' },
} as const;

export const {
  useOffersInfiniteQuery,
  useOfferQuery,
  useOfferProductsInfiniteQuery,
  useDealsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    offers: readPages(build, offerRoutes.list, saved),
    offer: read(build, offerRoutes.read, saved),
    offerProducts: readPages(build, offerRoutes.products, saved),
    deals: readPages(build, offerRoutes.deals, saved),
  }),
});
