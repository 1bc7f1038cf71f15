import * as z from 'zod';
import { AddressSnapshot } from '../addresses/api';
import { ById, Id, Idempotent, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Refund } from '../payments/api';
import { Bilingual } from '../values/language';
import { orderStatuses } from './status';

export const paymentMethods = ['online', 'cod'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const OrderLine = z.object({
  productId: z.string(),
  name: Bilingual,
  packSize: z.string(),
  image: z.string().nullable(),
  qty: z.number(),
  /** A unit's price before and after its offer. */
  pricePaise: z.number(),
  salePricePaise: z.number(),
  lotNumber: z.string().nullable(),
});
export type OrderLine = z.output<typeof OrderLine>;

export const OrderEvent = z.object({
  status: z.enum(orderStatuses),
  at: Instant,
  /** Why staff cancelled or a delivery failed: see `isKnownReason`. */
  reason: z.string().nullable(),
});
export type OrderEvent = z.output<typeof OrderEvent>;

export const Contact = z.object({ name: z.string(), phone: z.string() });
export type Contact = z.output<typeof Contact>;

export const Order = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  number: z.string(),
  status: z.enum(orderStatuses),
  items: z.array(OrderLine),
  subtotalPaise: z.number(),
  discountPaise: z.number(),
  deliveryPaise: z.number(),
  totalPaise: z.number(),
  couponCode: z.string().nullable(),
  addressSnapshot: AddressSnapshot,
  paymentMethod: z.enum(paymentMethods),
  paymentId: z.string().nullable(),
  /** Whether money was taken. What has gone back since is in `refunds`. */
  paymentState: z.enum(['checking', 'due_on_delivery', 'paid', 'paid_late', 'not_charged']),
  refunds: z.array(Refund),
  /** Set while the order is out for delivery. */
  deliveryOtp: z.string().nullable(),
  /** The buyer sees the courier while the parcel is on the road. */
  courier: Contact.nullable(),
  etaDate: z.string(),
  /** Oldest first. */
  events: z.array(OrderEvent),
  createdAt: Instant,
});
export type Order = z.output<typeof Order>;

/** The total that the buyer saw. An order is never placed for any other. */
export const ExpectedTotal = z.int().min(0);

const NewOrder = z.object({
  addressId: Id,
  paymentMethod: z.enum(paymentMethods),
  expectedTotalPaise: ExpectedTotal,
});
export type NewOrder = z.output<typeof NewOrder>;

export const orderRoutes = {
  place: route({
    method: 'POST',
    path: '/orders',
    access: 'user',
    summary: 'Order what is in my cart',
    headers: Idempotent,
    body: NewOrder,
    reply: Order,
  }),
  list: route({
    method: 'GET',
    path: '/orders',
    access: 'user',
    summary: 'My orders, newest first',
    query: PageQuery,
    reply: pageOf(Order),
  }),
  read: route({
    method: 'GET',
    path: '/orders/:id',
    access: 'user',
    summary: 'One of my orders',
    params: ById,
    reply: Order,
  }),
  cancel: route({
    method: 'POST',
    path: '/orders/:id/cancel',
    access: 'user',
    summary: 'Cancel my order before it is shipped',
    params: ById,
    reply: Order,
  }),
};
