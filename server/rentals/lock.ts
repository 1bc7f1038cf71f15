import { inArray, type SQL } from 'drizzle-orm';
import type { Tx } from '../platform/database';
import { listings, type RentalRow, rentals } from './tables';

/**
 * Whatever changes a machine or its rentals takes turns on the listing's row, after any lock on
 * the buyer or supplier. Two confirmations would otherwise deadlock, each rejecting the other.
 */
export async function lockListings(tx: Tx, which: SQL): Promise<void> {
  await tx
    .select({ id: listings.id })
    .from(listings)
    .where(which)
    .orderBy(listings.id)
    .for('no key update');
}

export async function lockRentals(tx: Tx, which: SQL | undefined): Promise<RentalRow[]> {
  const theirListings = tx.select({ id: rentals.listingId }).from(rentals).where(which);
  await lockListings(tx, inArray(listings.id, theirListings));
  return tx.select().from(rentals).where(which).orderBy(rentals.id).for('no key update');
}
