import {
  calledOff,
  canMoveRental,
  isDepositOwed,
  type RentalReason,
  type RentalStatus,
} from '@halbeej/core/rentals/status';
import { istDate } from '@halbeej/core/values/time';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import type { Author } from '../history/record';
import type { Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { lockRentals } from './lock';
import { tellBuyer } from './notices';
import { rentalEvents, type RentalRow, rentals } from './tables';

interface Move {
  status: RentalStatus;
  reason?: RentalReason;
  note?: string;
}

/** The one place where a status changes. The rental must come from `lockRentals`. */
export async function moveRental(
  tx: Tx,
  rental: RentalRow,
  { status, reason, note }: Move,
  { id: authorId, at }: Author,
): Promise<void> {
  if (!canMoveRental(rental.status, status))
    throw new Refusal('rental_moved', { status: rental.status });
  await tx.update(rentals).set({ status }).where(eq(rentals.id, rental.id));
  await tx
    .insert(rentalEvents)
    .values({ rentalId: rental.id, status, reason, note: note || null, authorId, at });
  await tellBuyer(tx, rental, status, at, reason);
}

export async function rejectRequests(
  tx: Tx,
  which: SQL | undefined,
  reason: RentalReason,
  author: Author,
): Promise<void> {
  for (const request of await lockRentals(tx, and(eq(rentals.status, 'requested'), which))) {
    await moveRental(tx, request, { status: 'rejected', reason }, author);
  }
}

export async function moveByStaff(
  tx: Tx,
  id: string,
  move: Omit<Move, 'reason'>,
  author: Author,
): Promise<void> {
  const rental = found(await lockRentals(tx, eq(rentals.id, id)));
  const reason = calledOff.includes(move.status) ? 'by_shop' : undefined;
  await moveRental(tx, rental, { ...move, reason }, author);
  if (move.status !== 'confirmed') return;

  if (rental.startDate <= istDate(author.at)) throw new Refusal('rental_lapsed');
  const clashing = and(
    eq(rentals.listingId, rental.listingId),
    lte(rentals.startDate, rental.endDate),
    gte(rentals.endDate, rental.startDate),
  );
  await rejectRequests(tx, clashing, 'days_taken', author);
}

/** Cancelling again changes nothing, since the first reply may have been lost. */
export async function cancelByBuyer(tx: Tx, userId: string, id: string, now: Date): Promise<void> {
  await lockUser(tx, userId);
  const rental = found(await lockRentals(tx, and(eq(rentals.id, id), eq(rentals.userId, userId))));
  if (rental.status === 'cancelled') return;
  await moveRental(
    tx,
    rental,
    { status: 'cancelled', reason: 'by_buyer' },
    { id: userId, at: now },
  );
}

export async function recordDepositReturn(tx: Tx, id: string, now: Date): Promise<void> {
  const rental = found(await lockRentals(tx, eq(rentals.id, id)));
  if (rental.depositReturnedAt) return;
  if (!isDepositOwed(rental)) throw new Refusal('rental_moved', { status: rental.status });
  await tx.update(rentals).set({ depositReturnedAt: now }).where(eq(rentals.id, id));
  await tellBuyer(tx, rental, 'deposit_returned', now);
}

export async function rejectUnanswered(shop: Shop): Promise<void> {
  const author = { id: null, at: shop.now() };
  const lapsed = await shop.db
    .select({ id: rentals.id })
    .from(rentals)
    .where(and(eq(rentals.status, 'requested'), lte(rentals.startDate, istDate(author.at))));
  for (const { id } of lapsed) {
    await shop.transaction((tx) => rejectRequests(tx, eq(rentals.id, id), 'unanswered', author));
  }
}
