import type { Courier, Round } from '@halbeej/core/delivery/api';
import { cashToCollect } from '@halbeej/core/delivery/cash';
import { onTheRoad, openStatuses } from '@halbeej/core/orders/status';
import { istDate, istDayStart } from '@halbeej/core/values/time';
import { and, eq, gte, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Author } from '../history/record';
import { type OrderChange, requireStatus } from '../orders/move';
import { wholeOrder } from '../orders/read';
import { orders } from '../orders/tables';
import type { Db, Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { codeTriesLeft } from './code';
import { cashCollections } from './tables';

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
    .where(inArray(users.id, couriersAndHolders))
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
  const totalPaise = handedIn.reduce((sum, cash) => sum + cash.amountPaise, 0);
  if (totalPaise !== amountPaise) throw new Refusal('cash_changed');
}

export async function readRound(db: Db, courierId: string, now: Date): Promise<Round> {
  const today = gte(cashCollections.collectedAt, istDayStart(istDate(now)));
  const [parcels, cash] = await Promise.all([
    db
      .select({ order: orders, items: wholeOrder.items })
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
    items: parcels.map(({ order, items }) => ({
      ...order,
      items,
      collectPaise: cashToCollect(order),
      codeTriesLeft: codeTriesLeft(order),
    })),
    nextCursor: null,
  };
}
