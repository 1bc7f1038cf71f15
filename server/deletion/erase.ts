import type { AddressSnapshot } from '@halbeej/core/addresses/api';
import { knownReasons } from '@halbeej/core/orders/reasons';
import { and, type Column, eq, inArray, notInArray, type SQL, sql } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { users } from '../accounts/tables';
import type { UserRow } from '../accounts/users';
import { cancelAllOrders } from '../orders/cancel';
import { orderEvents, orders } from '../orders/tables';
import { refunds } from '../payments/tables';
import { only, type Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { closeRentalsOf } from '../rentals/leaving';
import { reviews } from '../reviews/tables';
import { keepLastStaff } from '../team/roles';
import { findBlockers } from './preview';

const nowhere: Omit<AddressSnapshot, 'state'> = {
  name: '',
  phone: '',
  pin: '',
  line: '',
  district: '',
};

/** The state stays, because it decides which GST was due. */
function stateOnly(snapshot: Column): SQL {
  return sql`${JSON.stringify(nowhere)}::jsonb || jsonb_build_object('state', ${snapshot} -> 'state')`;
}

/** Also wipes what staff typed about them: a reason can name a buyer, and a UPI id is often a phone. */
async function anonymiseOrders(tx: Tx, userId: string): Promise<void> {
  const isTheirs = eq(orders.userId, userId);
  await tx
    .update(orders)
    .set({ addressSnapshot: stateOnly(orders.addressSnapshot) })
    .where(isTheirs);

  const orderIds = tx.select({ id: orders.id }).from(orders).where(isTheirs);
  await tx
    .update(orderEvents)
    .set({ reason: null })
    .where(
      and(inArray(orderEvents.orderId, orderIds), notInArray(orderEvents.reason, knownReasons)),
    );

  await tx
    .update(refunds)
    .set({ reference: '' })
    .where(and(eq(refunds.userId, userId), eq(refunds.status, 'processed')));
}

/**
 * Each foreign key to `users` says whether its rows go with the account or lose their owner, so only
 * the copies of personal details in the rows that stay need wiping here.
 */
export async function deleteAccount(tx: Tx, userId: string, now: Date): Promise<UserRow> {
  await keepLastStaff(tx, userId);
  await lockUser(tx, userId);
  const blockers = await findBlockers(tx, userId);
  if (blockers.length > 0) throw new Refusal('deletion_blocked', { blockers });
  // Staff hand a machine over without the buyer's lock, so they may have done it just now.
  if ((await closeRentalsOf(tx, userId, now)) === 'machine_in_use') {
    throw new Refusal('deletion_blocked', { blockers: [{ kind: 'machine_in_use' }] });
  }

  // This locks the reviewed products, which must come before any stock is locked.
  await tx.delete(reviews).where(eq(reviews.userId, userId));
  await cancelAllOrders(tx, userId, now);
  await anonymiseOrders(tx, userId);
  return only(await tx.delete(users).where(eq(users.id, userId)).returning());
}
