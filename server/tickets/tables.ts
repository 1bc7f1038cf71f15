import { problemKinds, ticketStatuses } from '@halbeej/core/tickets/api';
import { sql } from 'drizzle-orm';
import { check, index, pgSequence, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser, users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { refunds } from '../payments/tables';
import { isOneOf, moment, primaryId } from '../platform/columns';
import { rentals } from '../rentals/tables';

export const ticketNumbers = pgSequence('ticket_numbers', { startWith: 1001 });

// A query must spell these as its index does, or the index goes unused.
export const isWaiting = sql`tickets.status <> 'closed'`;
export const aboutId = sql<string>`coalesce(tickets.order_id, tickets.rental_id)`;

/** A ticket is the buyer's own words, so it goes with the account. Its refund stays. */
export const tickets = pgTable(
  'tickets',
  {
    ...primaryId,
    ...ownedByUser,
    number: text()
      .notNull()
      .unique()
      .default(sql`'T' || nextval('ticket_numbers')`),
    orderId: uuid().references(() => orders.id),
    rentalId: uuid().references(() => rentals.id),
    problem: text({ enum: problemKinds }).notNull(),
    text: text().notNull(),
    status: text({ enum: ticketStatuses }).notNull(),
    refundId: uuid().references(() => refunds.id),
    createdAt: moment().notNull(),
    acknowledgeBy: moment().notNull(),
    resolveBy: moment().notNull(),
  },
  (t) => [
    check('tickets_about_one', sql`num_nonnulls(${t.orderId}, ${t.rentalId}) = 1`),
    check('tickets_problem', isOneOf(t.problem, problemKinds)),
    check('tickets_status', isOneOf(t.status, ticketStatuses)),
    check('tickets_refund', sql`${t.refundId} is null or ${t.status} = 'closed'`),
    uniqueIndex('tickets_one_waiting').on(aboutId).where(isWaiting),
    index('tickets_waiting').on(t.id).where(isWaiting),
    index('tickets_by_user').on(t.userId, t.id),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

export const ticketReplies = pgTable(
  'ticket_replies',
  {
    ...primaryId,
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: moment().notNull(),
  },
  (t) => [
    index('ticket_replies_by_ticket').on(t.ticketId),
    index('ticket_replies_by_author').on(t.authorId),
  ],
);
