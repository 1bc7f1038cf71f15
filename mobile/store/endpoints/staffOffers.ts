import { staffOfferRoutes } from '@halbeej/core/offers/api';
import { offerPreviewRoute } from '@halbeej/core/offers/preview';
import { api, read, readPages, write } from '../api';

const changesOffers = { invalidatesTags: ['Offers', 'Catalogue', 'Cart'] } as const;

export const {
  useStaffOffersInfiniteQuery,
  useStaffOfferQuery,
  useOfferPreviewQuery,
  useCreateOfferMutation,
  useEditOfferMutation,
  useEndOfferMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staffOffers: readPages(build, staffOfferRoutes.list, { providesTags: ['Offers'] }),
    staffOffer: read(build, staffOfferRoutes.read, {
      providesTags: ['Offers'],
      keepUnusedDataFor: 0,
    }),
    offerPreview: read(build, offerPreviewRoute, { keepUnusedDataFor: 0 }),
    createOffer: write(build, staffOfferRoutes.create, changesOffers),
    editOffer: write(build, staffOfferRoutes.edit, changesOffers),
    endOffer: write(build, staffOfferRoutes.end, changesOffers),
  }),
});
