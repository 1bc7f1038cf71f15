import type { Page, PageQuery } from '@halbeej/core/api/paging';
import type { QueueView, StaffTicket, Ticket, TicketSummary } from '@halbeej/core/tickets/api';
import { and, asc, desc, eq, gt, not, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { refundablePaise } from '../orders/refund';
import { orders } from '../orders/tables';
import { readRefund } from '../payments/refunds';
import type { Db } from '../platform/database';
import { before, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { rentals } from '../rentals/tables';
import { aboutId, isWaiting, ticketReplies, type TicketRow, tickets } from './tables';

type Summary = TicketRow & z.input<typeof TicketSummary> & Pick<StaffTicket, 'language'>;
type WholeTicket = Summary & z.input<typeof Ticket>;

export function isPastDeadline(now: Date): SQL {
  const { status, acknowledgeBy, resolveBy } = tickets;
  return sql`${isWaiting}
    and case ${status} when 'open' then ${acknowledgeBy} else ${resolveBy} end < ${now}`;
}

async function summaries(
  db: Db,
  which: SQL | undefined,
  limit = 1,
  order = desc(tickets.id),
): Promise<Summary[]> {
  const rows = await db
    .select({
      ticket: tickets,
      buyer: { name: users.name, phone: users.phone },
      language: users.language,
      about: { id: aboutId, number: sql<string>`coalesce(${orders.number}, ${rentals.number})` },
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .leftJoin(orders, eq(orders.id, tickets.orderId))
    .leftJoin(rentals, eq(rentals.id, tickets.rentalId))
    .where(which)
    .orderBy(order)
    .limit(limit);
  return rows.map(({ ticket, about, ...person }) => ({
    ...ticket,
    ...person,
    about: { ...about, kind: ticket.orderId ? 'order' : 'rental' },
  }));
}

export async function listTickets(
  db: Db,
  userId: string,
  { cursor, limit, ...query }: PageQuery & { aboutId?: string },
): Promise<Page<Summary>> {
  const which = and(
    eq(tickets.userId, userId),
    query.aboutId ? eq(aboutId, query.aboutId) : undefined,
    before(tickets.id, cursor),
  );
  return toPage(await summaries(db, which, limit + 1), limit);
}

export async function listQueue(
  db: Db,
  { show, cursor, limit }: PageQuery & { show: QueueView },
): Promise<Page<Summary>> {
  const { id } = tickets;
  const rows = await (show === 'waiting'
    ? summaries(db, and(isWaiting, cursor ? gt(id, cursor) : undefined), limit + 1, asc(id))
    : summaries(db, and(not(isWaiting), before(id, cursor)), limit + 1));
  return toPage(rows, limit);
}

export function repliesTo(db: Db, ticketId: string): Promise<WholeTicket['replies']> {
  return db
    .select()
    .from(ticketReplies)
    .where(eq(ticketReplies.ticketId, ticketId))
    .orderBy(ticketReplies.id);
}

async function wholeTicket(db: Db, which: SQL | undefined): Promise<WholeTicket> {
  const ticket = found(await summaries(db, which));
  return {
    ...ticket,
    replies: await repliesTo(db, ticket.id),
    refund: ticket.refundId ? await readRefund(db, ticket.refundId) : null,
  };
}

export function readTicket(db: Db, userId: string, id: string): Promise<WholeTicket> {
  return wholeTicket(db, and(eq(tickets.id, id), eq(tickets.userId, userId)));
}

export async function readStaffTicket(db: Db, id: string): Promise<z.input<typeof StaffTicket>> {
  const ticket = await wholeTicket(db, eq(tickets.id, id));
  const [order] = await db.select().from(orders).where(eq(orders.id, ticket.about.id));
  return {
    ...ticket,
    refundablePaise: order ? refundablePaise(order) : 0,
    isPaidInCash: order?.paymentMethod === 'cod',
  };
}
