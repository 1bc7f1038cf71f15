import * as z from 'zod';
import { ById, freeText, Id } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { DeliveryCode } from '../delivery/api';
import { Contact, Order, OrderEvent } from './api';
import { openStatuses, orderStatuses } from './status';

export const MAX_BULK_ORDERS = 100;

/** An order as staff see it: never with its delivery code. */
export const StaffOrder = Order.omit({ deliveryOtp: true }).extend({
  buyer: Contact.nullable(),
  courierId: z.string().nullable(),
  byPhone: z.boolean(),
  /** Still open after its expected date. */
  isOverdue: z.boolean(),
  codeTriesLeft: z.number(),
  refundablePaise: z.number(),
  /** `by` is null for the server's own moves and for deleted accounts. */
  events: z.array(OrderEvent.extend({ by: z.string().nullable() })),
});
export type StaffOrder = z.output<typeof StaffOrder>;

export const BoardView = z.enum([...orderStatuses, 'overdue']);
export type BoardView = z.output<typeof BoardView>;

const BoardQuery = PageQuery.extend({
  status: BoardView.optional(),
  /** An order's number, or the phone of its buyer or its address. */
  query: freeText(64).optional(),
});
export type BoardQuery = z.output<typeof BoardQuery>;

export const CancelReason = freeText(200);

const StatusChange = z.object({
  status: z.enum(orderStatuses),
  /** Needed for `delivered`. */
  otp: DeliveryCode.optional(),
  /** Needed for `cancelled`. The buyer reads it. */
  reason: CancelReason.optional(),
});
export type StatusChange = z.output<typeof StatusChange>;

export const LotNumbers = z.object({
  lots: z.array(z.object({ productId: Id, lotNumber: freeText(40) })).max(100),
});
export type LotNumbers = z.output<typeof LotNumbers>;

const OrderIds = z
  .array(Id)
  .min(1)
  .max(MAX_BULK_ORDERS)
  .overwrite((ids) => [...new Set(ids)]);

/** `refusal` is the code with which that order was refused, or null when it went through. */
const BulkResults = z.object({
  results: z.array(z.object({ id: z.string(), refusal: z.string().nullable() })),
});
export type BulkResults = z.output<typeof BulkResults>;

/** Only work in hand is counted: finished orders grow without end. */
const BoardCounts = z.record(z.enum([...openStatuses, 'overdue']), z.number());
export type BoardCounts = z.output<typeof BoardCounts>;

export const boardRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/orders',
    access: 'staff',
    summary: 'Orders: open ones oldest first, all others newest first',
    query: BoardQuery,
    reply: pageOf(StaffOrder),
  }),
  counts: route({
    method: 'GET',
    path: '/staff/orders/counts',
    access: 'staff',
    summary: 'How many orders wait at each step, and how many are overdue',
    reply: BoardCounts,
  }),
  read: route({
    method: 'GET',
    path: '/staff/orders/:id',
    access: 'staff',
    summary: 'An order, with who moved it and when',
    params: ById,
    reply: StaffOrder,
  }),
  move: route({
    method: 'POST',
    path: '/staff/orders/:id/status',
    access: 'staff',
    summary: 'Move an order to its next step, or cancel it',
    params: ById,
    body: StatusChange,
    reply: StaffOrder,
  }),
  moveMany: route({
    method: 'POST',
    path: '/staff/orders/status',
    access: 'staff',
    summary: 'Move several orders to their next step, each by itself',
    body: z.object({ ids: OrderIds, status: z.enum(['confirmed', 'shipped', 'out_for_delivery']) }),
    reply: BulkResults,
  }),
  assign: route({
    method: 'POST',
    path: '/staff/orders/courier',
    access: 'staff',
    summary: 'Give orders to a courier, or to nobody',
    body: z.object({ ids: OrderIds, courierId: Id.nullable() }),
    reply: BulkResults,
  }),
  saveLots: route({
    method: 'PUT',
    path: '/staff/orders/:id/lots',
    access: 'staff',
    summary: 'Record the lot numbers packed, before shipping puts them on the invoice',
    params: ById,
    body: LotNumbers,
    reply: StaffOrder,
  }),
};
