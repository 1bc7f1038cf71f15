import type { Blocker, DeletionPreview } from '@halbeej/core/deletion/api';
import { onTheRoad, type OrderStatus, stillInShop } from '@halbeej/core/orders/status';
import { sum } from '@halbeej/core/values/sum';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { cashCollections } from '../delivery/tables';
import { refundablePaise } from '../orders/refund';
import { type OrderRow, orders } from '../orders/tables';
import { refunds } from '../payments/tables';
import type { Db } from '../platform/database';
import { openRentalsOf } from '../rentals/leaving';
import { isLastStaff } from '../team/roles';
import { isWaiting, tickets } from '../tickets/tables';
import { recharges } from '../uic/tables';

function ordersIn(db: Db, userId: string, statuses: readonly OrderStatus[]): Promise<OrderRow[]> {
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), inArray(orders.status, statuses)))
    .orderBy(orders.id);
}

export async function findBlockers(db: Db, userId: string): Promise<Blocker[]> {
  const blockers: Blocker[] = [];
  for (const { id, number } of await ordersIn(db, userId, onTheRoad)) {
    blockers.push({ kind: 'parcel_on_road', id, number });
  }
  for (const { id, number } of await ordersIn(db, userId, ['pending_payment'])) {
    blockers.push({ kind: 'payment_pending', id, number });
  }
  if ((await openRentalsOf(db, userId)).hasMachineInUse) blockers.push({ kind: 'machine_in_use' });
  const isRecharging = and(eq(recharges.userId, userId), eq(recharges.status, 'pending'));
  if (await db.$count(recharges, isRecharging)) blockers.push({ kind: 'recharge_pending' });

  // Parcels before cash, so that a delivery made between the two reads is seen by one of them.
  const isCarried = and(eq(orders.courierId, userId), inArray(orders.status, onTheRoad));
  if (await db.$count(orders, isCarried)) blockers.push({ kind: 'parcels_to_deliver' });
  const isInHand = and(eq(cashCollections.courierId, userId), isNull(cashCollections.handedInAt));
  if (await db.$count(cashCollections, isInHand)) blockers.push({ kind: 'cash_in_hand' });
  if (await isLastStaff(db, userId)) blockers.push({ kind: 'last_staff' });
  return blockers;
}

export async function previewDeletion(db: Db, userId: string): Promise<DeletionPreview> {
  const toCancel = await ordersIn(db, userId, stillInShop);
  const owed = await db
    .select()
    .from(refunds)
    .where(and(eq(refunds.userId, userId), ne(refunds.status, 'processed')));
  return {
    blockers: await findBlockers(db, userId),
    orders: toCancel.map((order) => ({ ...order, refundPaise: refundablePaise(order) })),
    rentals: (await openRentalsOf(db, userId)).cancellable,
    tickets: await db
      .select()
      .from(tickets)
      .where(and(eq(tickets.userId, userId), isWaiting)),
    owedPaise: sum(owed.map((refund) => refund.amountPaise)),
  };
}
