import { rentalRoutes } from '@halbeej/core/rentals/api';
import { listingRoutes } from '@halbeej/core/rentals/listings';
import { api, read, readPages, write } from '../api';

const forAnyone = { providesTags: ['Rentals'], extraOptions: { keep: 'catalogue' } } as const;
const mine = { providesTags: ['Rentals'], extraOptions: { keep: 'personal' } } as const;

export const rentalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Personal, because the order tells where the farmer lives.
    listings: readPages(build, listingRoutes.list, {
      ...mine,
      providesTags: ['Rentals', 'Farm', 'Addresses'],
    }),
    listingFilters: read(build, listingRoutes.filters, forAnyone),
    listing: read(build, listingRoutes.read, forAnyone),
    rentals: readPages(build, rentalRoutes.list, mine),
    rental: read(build, rentalRoutes.read, mine),
    requestRental: write(build, rentalRoutes.request, { invalidatesTags: ['Rentals'] }),
    cancelRental: write(build, rentalRoutes.cancel, { invalidatesTags: ['Rentals'] }),
  }),
});

export const {
  useListingsInfiniteQuery,
  useListingFiltersQuery,
  useListingQuery,
  useRentalsInfiniteQuery,
  useRentalQuery,
  useRequestRentalMutation,
  useCancelRentalMutation,
} = rentalsApi;
