import { staffRentalRoutes } from '@halbeej/core/rentals/api';
import { staffListingRoutes } from '@halbeej/core/rentals/listings';
import { supplierRoutes } from '@halbeej/core/rentals/suppliers';
import { api, read, readPages, write } from '../api';

const shows = { providesTags: ['Rentals'] } as const;
const changes = { invalidatesTags: ['Rentals'] } as const;

export const {
  useRentalQueueInfiniteQuery,
  useStaffRentalQuery,
  useMoveRentalMutation,
  useReturnDepositMutation,
  useSuppliersInfiniteQuery,
  useSupplierQuery,
  useLazySupplierQuery,
  useAddSupplierMutation,
  useEditSupplierMutation,
  useStaffListingsInfiniteQuery,
  useLazyStaffListingQuery,
  useAddListingMutation,
  useEditListingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    rentalQueue: readPages(build, staffRentalRoutes.list, shows),
    staffRental: read(build, staffRentalRoutes.read, shows),
    moveRental: write(build, staffRentalRoutes.move, changes),
    returnDeposit: write(build, staffRentalRoutes.returnDeposit, changes),
    suppliers: readPages(build, supplierRoutes.list, shows),
    supplier: read(build, supplierRoutes.read, shows),
    addSupplier: write(build, supplierRoutes.add, changes),
    editSupplier: write(build, supplierRoutes.edit, changes),
    staffListings: readPages(build, staffListingRoutes.list, shows),
    staffListing: read(build, staffListingRoutes.read),
    addListing: write(build, staffListingRoutes.add, changes),
    editListing: write(build, staffListingRoutes.edit, changes),
  }),
});
