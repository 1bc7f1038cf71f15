import type { Courier, EndedParcel, Round } from '@halbeej/core/delivery/api';
import { cashToCollect } from '@halbeej/core/delivery/cash';
import { failedDeliveryReasons } from '@halbeej/core/orders/reasons';
import { onTheRoad, openStatuses, type OrderStatus } from '@halbeej/core/orders/status';
import { sum } from '@halbeej/core/values/sum';
import { DAY, istDate, istDayStart } from '@halbeej/core/values/time';
import { and, desc, eq, exists, gte, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Author } from '../history/record';
import { type OrderChange, requireStatus } from '../orders/move';
import { wholeOrder } from '../orders/read';
import { orderEvents, orders } from '../orders/tables';
import type { Db, Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { codeTriesLeft } from './code';
import { cashCollections } from './tables';

// Spares each poll a look at the events of every parcel that a courier ever carried.
const LONGEST_DELIVERY = 90 * DAY;

const isCourier = eq(users.role, 'courier');
const isInHand = isNull(cashCollections.handedInAt);

/** The sum of some of a user's collections, as a column of a query on users. */
function cashOfUser(which: SQL): SQL<number> {
  return sql`(select coalesce(sum(${cashCollections.amountPaise}), 0) from ${cashCollections}
    where ${and(eq(cashCollections.courierId, users.id), which)})`.mapWith(Number);
}

export function assignTo(courierId: string | null): OrderChange {
  return async (tx, order) => {
    requireStatus(order, ...openStatuses);
    if (courierId && (await tx.$count(users, and(eq(users.id, courierId), isCourier))) === 0) {
      throw new Refusal('not_a_courier');
    }
    await tx.update(orders).set({ courierId }).where(eq(orders.id, order.id));
  };
}

export function listCouriers(db: Db): Promise<Courier[]> {
  const couriersAndHolders = db
    .select({ id: cashCollections.courierId })
    .from(cashCollections)
    .where(isInHand)
    .union(db.select({ id: users.id }).from(users).where(isCourier));
  return db
    .select({
      id: users.id,
      name: users.name,
      phone: users.phone,
      isActive: sql<boolean>`${isCourier}`,
      openParcels: db.$count(
        orders,
        and(eq(orders.courierId, users.id), inArray(orders.status, openStatuses)),
      ),
      cashInHandPaise: cashOfUser(isInHand),
    })
    .from(users)
    .where(sql`${users.id} = any(array${couriersAndHolders})`)
    .orderBy(users.name, users.id);
}

/** The amount is what staff counted, so cash collected since they looked is not written off. */
export async function receiveCash(
  tx: Tx,
  author: Author,
  courierId: string,
  amountPaise: number,
): Promise<void> {
  const handedIn = await tx
    .update(cashCollections)
    .set({ handedInAt: author.at, receivedById: author.id })
    .where(and(eq(cashCollections.courierId, courierId), isInHand))
    .returning();
  const totalPaise = sum(handedIn.map((cash) => cash.amountPaise));
  if (totalPaise !== amountPaise) throw new Refusal('cash_changed');
}

async function endedParcels(db: Db, courierId: string, dayStart: Date): Promise<EndedParcel[]> {
  const wasShipped = exists(
    db
      .select({ id: orderEvents.id })
      .from(orderEvents)
      .where(and(eq(orderEvents.orderId, orders.id), eq(orderEvents.status, 'shipped'))),
  );
  const endedSince = (status: OrderStatus, since: Date): SQL | undefined =>
    and(eq(orders.status, status), gte(orderEvents.at, since));
  const rows = await db
    .select({ order: orders })
    .from(orders)
    .innerJoin(
      orderEvents,
      and(eq(orderEvents.orderId, orders.id), eq(orderEvents.status, orders.status)),
    )
    .where(
      and(
        eq(orders.courierId, courierId),
        gte(orders.createdAt, new Date(+dayStart - LONGEST_DELIVERY)),
        or(
          endedSince('delivered', dayStart),
          and(endedSince('cancelled', new Date(+dayStart - DAY)), wasShipped),
        ),
      ),
    )
    .orderBy(desc(orderEvents.position));
  return rows.map(({ order }) => ({
    ...order,
    name: order.addressSnapshot.name,
    collectPaise: cashToCollect(order),
  }));
}

export async function readRound(db: Db, courierId: string, now: Date): Promise<Round> {
  const dayStart = istDayStart(istDate(now));
  const today = gte(cashCollections.collectedAt, dayStart);
  const [parcels, cash] = await Promise.all([
    db
      .select({ order: orders, items: wholeOrder.items, events: wholeOrder.events })
      .from(orders)
      .where(and(eq(orders.courierId, courierId), inArray(orders.status, onTheRoad)))
      .orderBy(orders.id),
    db
      .select({ collectedTodayPaise: cashOfUser(today), cashInHandPaise: cashOfUser(isInHand) })
      .from(users)
      .where(eq(users.id, courierId)),
  ]);
  return {
    ...found(cash),
    items: parcels.map(({ order, items, events }) => ({
      ...order,
      items,
      collectPaise: cashToCollect(order),
      codeTriesLeft: codeTriesLeft(order),
      failedBecause: failedDeliveryReasons.find((why) => why === events.at(-1)?.reason) ?? null,
    })),
    // Read second, so that a parcel which ends meanwhile is not missing from both lists.
    ended: await endedParcels(db, courierId, dayStart),
    nextCursor: null,
  };
}
