import * as z from 'zod';
import { because, ById, freeText, Id, Instant, Paise, requiredText } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Contact } from '../orders/api';
import { MAX_REFERENCE_LENGTH, Refund } from '../payments/api';
import { Language } from '../values/language';

export const problemKinds = ['wrong', 'damaged', 'expired', 'late', 'other'] as const;

/** A ticket is `acknowledged` by the shop's first reply. */
export const ticketStatuses = ['open', 'acknowledged', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

const AboutKind = z.enum(['order', 'rental']);

export const NewTicket = z
  .object({
    about: z.object({ kind: AboutKind, id: Id }),
    problem: z.enum(problemKinds),
    text: freeText(1000).default(''),
  })
  .refine(({ problem, text }) => problem !== 'other' || text, {
    ...because('required'),
    path: ['text'],
  });
export type NewTicket = z.output<typeof NewTicket>;

export const TicketReply = z.object({ text: requiredText(1000) });

export const TicketClosing = TicketReply.extend({
  refundPaise: Paise.nullish(),
  /** How staff paid the refund of a cash order. */
  reference: freeText(MAX_REFERENCE_LENGTH).nullish(),
});
export type TicketClosing = z.output<typeof TicketClosing>;

export const TicketSummary = z.object({
  id: z.string(),
  number: z.string(),
  about: z.object({ kind: AboutKind, id: z.string(), number: z.string() }),
  problem: z.enum(problemKinds),
  text: z.string(),
  status: z.enum(ticketStatuses),
  buyer: Contact,
  createdAt: Instant,
  acknowledgeBy: Instant,
  resolveBy: Instant,
});
export type TicketSummary = z.output<typeof TicketSummary>;

export const Ticket = TicketSummary.extend({
  /** Oldest first. A closed ticket's last reply is the one that closed it. */
  replies: z.array(z.object({ id: z.string(), text: z.string(), at: Instant })),
  refund: Refund.nullable(),
});
export type Ticket = z.output<typeof Ticket>;

export const StaffTicket = Ticket.extend({
  /** Nothing for a rental, which is paid to its supplier. */
  refundablePaise: z.number(),
  isPaidInCash: z.boolean(),
  /** The one in which the buyer uses the app. */
  language: Language,
});
export type StaffTicket = z.output<typeof StaffTicket>;

export const queueViews = ['waiting', 'closed'] as const;
export type QueueView = (typeof queueViews)[number];

export const ticketRoutes = {
  report: route({
    method: 'POST',
    path: '/tickets',
    access: 'user',
    summary: 'Report a problem with my order or rental; sending it again gives the same ticket',
    body: NewTicket,
    reply: Ticket,
  }),
  list: route({
    method: 'GET',
    path: '/tickets',
    access: 'user',
    summary: 'My tickets, or those about one order or rental, newest first',
    query: PageQuery.extend({ aboutId: Id.optional() }),
    reply: pageOf(TicketSummary),
  }),
  read: route({
    method: 'GET',
    path: '/tickets/:id',
    access: 'user',
    summary: "One of my tickets, with the shop's replies",
    params: ById,
    reply: Ticket,
  }),
  queue: route({
    method: 'GET',
    path: '/staff/tickets',
    access: 'staff',
    summary: 'Tickets that are waiting, oldest first, or closed ones, newest first',
    query: PageQuery.extend({ show: z.enum(queueViews).default('waiting') }),
    reply: pageOf(TicketSummary),
  }),
  readAsStaff: route({
    method: 'GET',
    path: '/staff/tickets/:id',
    access: 'staff',
    summary: 'A ticket, with how much may be refunded',
    params: ById,
    reply: StaffTicket,
  }),
  reply: route({
    method: 'POST',
    path: '/staff/tickets/:id/reply',
    access: 'staff',
    summary: 'Write to the buyer, and keep the ticket open',
    params: ById,
    body: TicketReply,
    reply: StaffTicket,
  }),
  close: route({
    method: 'POST',
    path: '/staff/tickets/:id/close',
    access: 'staff',
    summary: 'Close a ticket with a last reply, and a refund if one is due',
    params: ById,
    body: TicketClosing,
    reply: StaffTicket,
  }),
};
