import { AddressSnapshot } from '@halbeej/core/addresses/api';
import type { RentalRequest } from '@halbeej/core/rentals/api';
import { quoteRental } from '@halbeej/core/rentals/quote';
import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { listAddresses } from '../addresses/addressBook';
import { claimKey } from '../idempotency/keys';
import type { Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { readListing } from './browsing';
import { lockListings } from './lock';
import { listings, rentalEvents, rentals } from './tables';

async function copyAddress(
  tx: Tx,
  userId: string,
  addressId: RentalRequest['addressId'],
): Promise<AddressSnapshot | null> {
  const book = await listAddresses(tx, userId);
  const address = addressId ? found(book.filter(({ id }) => id === addressId)) : book[0];
  return address ? AddressSnapshot.parse(address) : null;
}

/** Gives the rental's id, which is the same each time that a key is sent. */
export async function requestRental(
  tx: Tx,
  userId: string,
  request: RentalRequest,
  now: Date,
  key?: string,
): Promise<string> {
  const { listingId, startDate, endDate, addressId, expectedTotalPaise } = request;
  await lockUser(tx, userId);
  const asked = ['rental', listingId, startDate, endDate, addressId];
  const { id, isRepeat } = await claimKey(tx, { userId, key, request: asked, now });
  if (isRepeat) return id;

  await lockListings(tx, eq(listings.id, listingId));
  const listing = await readListing(tx, listingId, now);
  const { price, refusal } = quoteRental(listing, request, now);
  if (refusal) throw new Refusal(refusal);
  if (expectedTotalPaise !== undefined && expectedTotalPaise !== price.totalPaise) {
    throw new Refusal('rental_price_changed', price);
  }

  const { dailyRatePaise, depositPaise, driverIncluded, fuelIncluded } = listing;
  const terms = { dailyRatePaise, depositPaise, driverIncluded, fuelIncluded, ...price };
  await tx.insert(rentals).values({
    ...terms,
    id,
    userId,
    listingId,
    startDate,
    endDate,
    status: 'requested',
    addressSnapshot: await copyAddress(tx, userId, addressId),
    createdAt: now,
  });
  await tx
    .insert(rentalEvents)
    .values({ rentalId: id, status: 'requested', authorId: userId, at: now });
  return id;
}
