import * as z from 'zod';
import { ById, Done, parsed } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';
import { Contact, Order, OrderLine } from '../orders/api';
import { failedDeliveryReasons } from '../orders/reasons';
import { parseDigits } from '../values/digits';

export const DELIVERY_CODE_LENGTH = 4;
export const DELIVERY_CODE_TRIES = 5;

export const DeliveryCode = parsed((typed) => parseDigits(typed, DELIVERY_CODE_LENGTH), 'bad_code');

export const Handover = z.object({ otp: DeliveryCode });
export const FailedDelivery = z.object({ reason: z.enum(failedDeliveryReasons) });

/** What a courier needs to know of an order. */
const Parcel = Order.pick({ id: true, number: true, status: true, addressSnapshot: true }).extend({
  items: z.array(OrderLine.pick({ productId: true, name: true, packSize: true, qty: true })),
  /** Zero when the order was paid online. */
  collectPaise: z.number(),
  codeTriesLeft: z.number(),
  /** Why it came back from the door, until it sets out again. */
  failedBecause: z.enum(failedDeliveryReasons).nullable(),
});
export type Parcel = z.output<typeof Parcel>;

const EndedParcel = Parcel.pick({
  id: true,
  number: true,
  status: true,
  collectPaise: true,
}).extend({ name: z.string() });
export type EndedParcel = z.output<typeof EndedParcel>;

const Round = pageOf(Parcel).extend({
  /** Delivered today, or cancelled on the road since yesterday. The latest comes first. */
  ended: z.array(EndedParcel),
  collectedTodayPaise: z.number(),
  /** Collected on any day, and not yet handed in. */
  cashInHandPaise: z.number(),
});
export type Round = z.output<typeof Round>;

const Courier = Contact.extend({
  id: z.string(),
  openParcels: z.number(),
  cashInHandPaise: z.number(),
  /** False for someone who has lost the role but still holds cash. */
  isActive: z.boolean(),
});
export type Courier = z.output<typeof Courier>;

export const deliveryRoutes = {
  round: route({
    method: 'GET',
    path: '/courier/parcels',
    access: 'courier',
    summary: 'All the parcels that I have to deliver, those just ended, and my cash',
    reply: Round,
  }),
  setOut: route({
    method: 'POST',
    path: '/courier/parcels/:id/start',
    access: 'courier',
    summary: 'Set out with a parcel, which sends the buyer their code',
    params: ById,
    reply: Done,
  }),
  deliver: route({
    method: 'POST',
    path: '/courier/parcels/:id/deliver',
    access: 'courier',
    summary: "Hand a parcel over against the buyer's code",
    params: ById,
    body: Handover,
    reply: Done,
  }),
  fail: route({
    method: 'POST',
    path: '/courier/parcels/:id/fail',
    access: 'courier',
    summary: 'Record why a parcel could not be delivered, which returns it to shipped',
    params: ById,
    body: FailedDelivery,
    reply: Done,
  }),
  reissueCode: route({
    method: 'POST',
    path: '/staff/orders/:id/code',
    access: 'staff',
    summary: 'Send the buyer a new delivery code',
    params: ById,
    reply: Done,
  }),
  couriers: route({
    method: 'GET',
    path: '/staff/couriers',
    access: 'staff',
    summary: 'Couriers, with their parcels and the cash that they hold',
    reply: pageOf(Courier),
  }),
  receiveCash: route({
    method: 'POST',
    path: '/staff/couriers/:id/cash',
    access: 'staff',
    summary: 'Record that a courier handed in all their cash, which must be this amount',
    params: ById,
    body: z.object({ amountPaise: z.int().min(1) }),
    reply: Done,
  }),
};
