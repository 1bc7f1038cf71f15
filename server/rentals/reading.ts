import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { QueueQuery, RentalQueue, rentalRoutes, StaffRental } from '@halbeej/core/rentals/api';
import { booked } from '@halbeej/core/rentals/status';
import { parsePhone, toAsciiDigits } from '@halbeej/core/values/digits';
import { and, asc, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { isOneOf } from '../platform/columns';
import type { Db } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { itsSupplier } from './browsing';
import { depositOwed, listings, rentalEvents, rentals, suppliers } from './tables';

type StaffView = z.input<typeof StaffRental>;
type BuyerView = z.input<typeof rentalRoutes.read.reply>;

export const inRentalQueue: Record<Exclude<RentalQueue, 'all'>, SQL> = {
  requested: eq(rentals.status, 'requested'),
  confirmed: eq(rentals.status, 'confirmed'),
  in_use: eq(rentals.status, 'in_use'),
  deposit_owed: depositOwed(rentals),
  flagged: sql`${isOneOf(rentals.status, booked)} and ${rentals.listingId} = any(array(
    select ${listings.id} from ${listings} join ${suppliers} on ${itsSupplier}
    where not ${suppliers.verified}))`,
};

async function findRentals(
  db: Db,
  which: SQL | undefined,
  limit = 1,
  order: SQL[] = [desc(rentals.id)],
): Promise<StaffView[]> {
  const rows = await db
    .select({
      ...getTableColumns(rentals),
      title: listings.title,
      image: sql<string | null>`${listings.images}[1]`,
      supplier: { name: suppliers.name, phone: suppliers.phone, verified: suppliers.verified },
      buyer: { name: users.name, phone: users.phone },
    })
    .from(rentals)
    .innerJoin(listings, eq(listings.id, rentals.listingId))
    .innerJoin(suppliers, itsSupplier)
    .leftJoin(users, eq(users.id, rentals.userId))
    .where(which)
    .orderBy(...order)
    .limit(limit);
  const ids = rows.map(({ id }) => id);
  const events = await db
    .select({ ...getTableColumns(rentalEvents), by: users.name })
    .from(rentalEvents)
    .leftJoin(users, eq(users.id, rentalEvents.authorId))
    .where(inArray(rentalEvents.rentalId, ids))
    .orderBy(rentalEvents.position);
  return rows.map((row) => ({
    ...row,
    events: events.filter(({ rentalId }) => rentalId === row.id),
  }));
}

function forBuyer(rental: StaffView): BuyerView {
  const mayCall = booked.includes(rental.status) || rental.status === 'returned';
  return mayCall ? rental : { ...rental, supplier: { ...rental.supplier, phone: null } };
}

export async function readMyRental(db: Db, userId: string, id: string): Promise<BuyerView> {
  return forBuyer(
    found(await findRentals(db, and(eq(rentals.id, id), eq(rentals.userId, userId)))),
  );
}

export async function listMyRentals(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BuyerView>> {
  const mine = and(eq(rentals.userId, userId), before(rentals.id, cursor));
  return toPage((await findRentals(db, mine, limit + 1)).map(forBuyer), limit);
}

export async function readRental(db: Db, id: string): Promise<StaffView> {
  return found(await findRentals(db, eq(rentals.id, id)));
}

function withNumberOrPhone(search: string): SQL {
  const phone = parsePhone(search);
  if (!phone) return eq(rentals.number, `R${toAsciiDigits(search).replace(/\D/g, '')}`);
  return sql`${rentals.userId} = (select id from ${users} farmer where farmer.phone = ${phone})`;
}

export async function listQueue(
  db: Db,
  { queue, search, cursor, limit }: QueueQuery,
): Promise<Page<StaffView>> {
  const { id, startDate } = rentals;
  const sought = search ? withNumberOrPhone(search) : undefined;
  if (queue === 'all')
    return toPage(await findRentals(db, and(sought, before(id, cursor)), limit + 1), limit);
  const afterCursor = cursor
    ? sql`(${startDate}, ${id}) > (select start_date, id from ${rentals} seen where seen.id = ${cursor})`
    : undefined;
  const waiting = and(inRentalQueue[queue], sought, afterCursor);
  return toPage(await findRentals(db, waiting, limit + 1, [asc(startDate), asc(id)]), limit);
}
