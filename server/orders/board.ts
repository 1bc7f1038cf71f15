import type { Page } from '@halbeej/core/api/paging';
import type { BoardCounts, BoardQuery, BoardView, StaffOrder } from '@halbeej/core/orders/board';
import { parseOrderNumber } from '@halbeej/core/orders/number';
import { isOpen, openStatuses } from '@halbeej/core/orders/status';
import { parsePhone } from '@halbeej/core/values/digits';
import { istDate } from '@halbeej/core/values/time';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { codeTriesLeft } from '../delivery/code';
import { isOneOf } from '../platform/columns';
import { type Db, only } from '../platform/database';
import { toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { contactOf, eventsWithAuthors, toReply, wholeOrder } from './read';
import { refundablePaise } from './refund';
import { orders } from './tables';

type StaffReply = z.input<typeof StaffOrder>;

const stillOpen = isOneOf(orders.status, openStatuses);

function overdue(now: Date): SQL {
  return sql`${stillOpen} and ${orders.etaDate} < ${istDate(now)}`;
}

/** Finds a few ids first, or the planner may walk every order by id in search of a full page. */
function amongFew(...filters: SQL[]): SQL {
  const matches = filters.map((filter) => sql`select ${orders.id} from ${orders} where ${filter}`);
  return sql`${orders.id} = any(array(${sql.join(matches, sql` union `)}))`;
}

function inView(view: BoardView, now: Date): SQL {
  return view === 'overdue' ? amongFew(overdue(now)) : eq(orders.status, view);
}

function matching(query: string): SQL {
  const phone = parsePhone(query);
  if (!phone) return eq(orders.number, parseOrderNumber(query) ?? query);
  const owner = sql`(select ${users.id} from ${users} where ${users.phone} = ${phone})`;
  return amongFew(
    sql`${orders.userId} = ${owner}`,
    sql`${orders.courierId} = ${owner} and ${stillOpen}`,
    sql`${orders.addressSnapshot} ->> 'phone' = ${phone}`,
  );
}

async function readOrders(
  db: Db,
  now: Date,
  { where, orderBy = [], limit }: { where: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<StaffReply[]> {
  const rows = await db
    .select({ ...wholeOrder, events: eventsWithAuthors, buyer: contactOf(orders.userId) })
    .from(orders)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((order) => ({
    ...order,
    ...toReply({ ...order, deliveryOtp: null }),
    courier: order.courier,
    events: order.events,
    isOverdue: isOpen(order.status) && order.etaDate < istDate(now),
    codeTriesLeft: codeTriesLeft(order),
    refundablePaise: refundablePaise(order),
  }));
}

export async function readStaffOrder(db: Db, id: string, now: Date): Promise<StaffReply> {
  return found(await readOrders(db, now, { where: eq(orders.id, id), limit: 1 }));
}

export async function listBoard(
  db: Db,
  { status, query, cursor, limit }: BoardQuery,
  now: Date,
): Promise<Page<StaffReply>> {
  const isQueue = status === 'overdue' || (status !== undefined && isOpen(status));
  const where = and(
    status && inView(status, now),
    query ? matching(query) : undefined,
    cursor ? (isQueue ? gt : lt)(orders.id, cursor) : undefined,
  );
  const orderBy = [(isQueue ? asc : desc)(orders.id)];
  return toPage(await readOrders(db, now, { where, orderBy, limit: limit + 1 }), limit);
}

export async function countBoard(db: Db, now: Date): Promise<BoardCounts> {
  const countOf = (filter: SQL): SQL<number> => sql`(count(*) filter (where ${filter}))::int`;
  return only(
    await db
      .select({
        placed: countOf(eq(orders.status, 'placed')),
        confirmed: countOf(eq(orders.status, 'confirmed')),
        shipped: countOf(eq(orders.status, 'shipped')),
        out_for_delivery: countOf(eq(orders.status, 'out_for_delivery')),
        overdue: countOf(overdue(now)),
      })
      .from(orders)
      .where(stillOpen),
  );
}
