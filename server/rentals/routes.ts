import { rentalRoutes, staffRentalRoutes } from '@halbeej/core/rentals/api';
import { listingRoutes, staffListingRoutes } from '@halbeej/core/rentals/listings';
import { supplierRoutes } from '@halbeej/core/rentals/suppliers';
import { serve, type Subject } from '../http/endpoint';
import { browseListings, readFilters, readListing } from './browsing';
import { addListing, editListing, listStaffListings, readStaffListing } from './listings';
import { cancelByBuyer, moveByStaff, recordDepositReturn, rejectUnanswered } from './move';
import { listMyRentals, listQueue, readMyRental, readRental } from './reading';
import { requestRental } from './request';
import { addSupplier, editSupplier, listSuppliers, readSupplier } from './suppliers';

export const rentalsSubject: Subject = {
  endpoints: [
    serve(listingRoutes.list, ({ shop, user, query }) => browseListings(shop.db, user?.id, query)),
    serve(listingRoutes.filters, ({ shop }) => readFilters(shop.db)),
    serve(listingRoutes.read, ({ shop, params }) => readListing(shop.db, params.id, shop.now())),

    serve(rentalRoutes.request, async ({ shop, user, headers, body }) => {
      const id = await shop.transaction((tx) =>
        requestRental(tx, user.id, body, shop.now(), headers['idempotency-key']),
      );
      return readMyRental(shop.db, user.id, id);
    }),
    serve(rentalRoutes.list, ({ shop, user, query }) => listMyRentals(shop.db, user.id, query)),
    serve(rentalRoutes.read, ({ shop, user, params }) => readMyRental(shop.db, user.id, params.id)),
    serve(rentalRoutes.cancel, async ({ shop, user, params }) => {
      await shop.transaction((tx) => cancelByBuyer(tx, user.id, params.id, shop.now()));
      return readMyRental(shop.db, user.id, params.id);
    }),

    serve(staffRentalRoutes.list, ({ shop, query }) => listQueue(shop.db, query)),
    serve(staffRentalRoutes.read, ({ shop, params }) => readRental(shop.db, params.id)),
    serve(staffRentalRoutes.move, async ({ shop, user, params, body }) => {
      await shop.transaction((tx) =>
        moveByStaff(tx, params.id, body, { id: user.id, at: shop.now() }),
      );
      return readRental(shop.db, params.id);
    }),
    serve(staffRentalRoutes.returnDeposit, async ({ shop, params }) => {
      await shop.transaction((tx) => recordDepositReturn(tx, params.id, shop.now()));
      return readRental(shop.db, params.id);
    }),

    serve(supplierRoutes.list, ({ shop, query }) => listSuppliers(shop.db, query)),
    serve(supplierRoutes.read, ({ shop, params }) => readSupplier(shop.db, params.id)),
    serve(supplierRoutes.add, ({ shop, body }) => addSupplier(shop.db, body, shop.now())),
    serve(supplierRoutes.edit, ({ shop, user, params, body }) =>
      shop.transaction((tx) => editSupplier(tx, params.id, body, { id: user.id, at: shop.now() })),
    ),

    serve(staffListingRoutes.list, ({ shop, query }) => listStaffListings(shop.db, query)),
    serve(staffListingRoutes.read, ({ shop, params }) => readStaffListing(shop.db, params.id)),
    serve(staffListingRoutes.add, ({ shop, body }) =>
      shop.transaction((tx) => addListing(tx, body)),
    ),
    serve(staffListingRoutes.edit, ({ shop, user, params, body }) =>
      shop.transaction((tx) => editListing(tx, params.id, body, { id: user.id, at: shop.now() })),
    ),
  ],
  // India's midnight is at half past the hour in UTC. The other runs make up for a missed one.
  jobs: [{ name: 'reject_unanswered_rentals', schedule: '30 * * * *', run: rejectUnanswered }],
};
