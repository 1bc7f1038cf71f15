import { canMoveRental, rentalStatuses } from '@halbeej/core/rentals/status';
import type { Bilingual } from '@halbeej/core/values/language';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db, Tx } from '../platform/database';
import { lockRentals } from './lock';
import { moveRental } from './move';
import { listings, rentalEvents, type RentalRow, rentals } from './tables';

const cancellableStatuses = rentalStatuses.filter((status) => canMoveRental(status, 'cancelled'));

interface OpenRentals {
  cancellable: (Pick<RentalRow, 'id' | 'number' | 'startDate' | 'endDate'> & {
    title: Bilingual;
  })[];
  hasMachineInUse: boolean;
}

/** What deleting this buyer's account would cancel, and what stands in its way. */
export async function openRentalsOf(db: Db, userId: string): Promise<OpenRentals> {
  const { id, number, startDate, endDate, status } = rentals;
  const open = await db
    .select({ id, number, startDate, endDate, status, title: listings.title })
    .from(rentals)
    .innerJoin(listings, eq(listings.id, rentals.listingId))
    .where(and(eq(rentals.userId, userId), inArray(status, [...cancellableStatuses, 'in_use'])))
    .orderBy(startDate);
  const cancellable = open.filter((rental) => rental.status !== 'in_use');
  return { cancellable, hasMachineInUse: cancellable.length < open.length };
}

/**
 * Cancels a leaving buyer's rentals and blanks what is personal in them, or does nothing while a
 * machine is in use. The buyer must be locked.
 */
export async function closeRentalsOf(
  tx: Tx,
  userId: string,
  now: Date,
): Promise<'closed' | 'machine_in_use'> {
  const theirs = eq(rentals.userId, userId);
  const all = await lockRentals(tx, theirs);
  if (all.some(({ status }) => status === 'in_use')) return 'machine_in_use';

  for (const rental of all.filter(({ status }) => cancellableStatuses.includes(status))) {
    await moveRental(
      tx,
      rental,
      { status: 'cancelled', reason: 'by_buyer' },
      { id: null, at: now },
    );
  }
  await tx.update(rentals).set({ addressSnapshot: null }).where(theirs);
  const ids = tx.select({ id: rentals.id }).from(rentals).where(theirs);
  await tx.update(rentalEvents).set({ note: null }).where(inArray(rentalEvents.rentalId, ids));
  return 'closed';
}
