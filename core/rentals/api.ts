import * as z from 'zod';
import { AddressSnapshot } from '../addresses/api';
import { ById, CalendarDate, freeText, Id, Idempotent, Instant } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Bilingual } from '../values/language';
import { rentalReasons, rentalStatuses } from './status';
import { SearchedPage } from './suppliers';

const Status = z.enum(rentalStatuses);

export const RentalDates = z.object({ startDate: CalendarDate, endDate: CalendarDate });

const RentalRequest = RentalDates.extend({
  listingId: Id,
  /** Left out, the buyer's default address is used, if there is one. */
  addressId: Id.nullish(),
  /** The total that the buyer saw. The request is refused if it has changed. */
  expectedTotalPaise: z.int().min(0).optional(),
});
export type RentalRequest = z.output<typeof RentalRequest>;

const RentalEvent = z.object({
  status: Status,
  reason: z.enum(rentalReasons).nullable(),
  note: z.string().nullable(),
  at: Instant,
});

const Rental = z.object({
  id: z.string(),
  number: z.string(),
  userId: z.string().nullable(),
  listingId: z.string(),
  title: Bilingual,
  image: z.string().nullable(),
  /** A buyer gets the phone number once the rental is confirmed. */
  supplier: z.object({ name: z.string(), phone: z.string().nullable(), verified: z.boolean() }),
  startDate: z.string(),
  endDate: z.string(),
  days: z.number(),
  dailyRatePaise: z.number(),
  depositPaise: z.number(),
  totalPaise: z.number(),
  driverIncluded: z.boolean(),
  fuelIncluded: z.boolean(),
  status: Status,
  addressSnapshot: AddressSnapshot.nullable(),
  depositReturnedAt: Instant.nullable(),
  events: z.array(RentalEvent),
  createdAt: Instant,
});
export type Rental = z.output<typeof Rental>;

export const StaffRental = Rental.extend({
  supplier: Rental.shape.supplier.extend({ phone: z.string() }),
  buyer: z.object({ name: z.string(), phone: z.string() }).nullable(),
  events: z.array(RentalEvent.extend({ by: z.string().nullable() })),
});
export type StaffRental = z.output<typeof StaffRental>;

/** `flagged` holds the bookings whose supplier has lost verification. */
export const rentalQueues = [
  'requested',
  'confirmed',
  'in_use',
  'deposit_owed',
  'flagged',
  'all',
] as const;
export type RentalQueue = (typeof rentalQueues)[number];

const QueueQuery = SearchedPage.extend({ queue: z.enum(rentalQueues).default('all') });
export type QueueQuery = z.output<typeof QueueQuery>;

/** Staff's own words, which the buyer reads. */
export const MoveNote = z.object({ note: freeText(300).optional() });

export const rentalRoutes = {
  request: route({
    method: 'POST',
    path: '/rentals',
    access: 'user',
    summary: 'Ask to rent a machine',
    headers: Idempotent,
    body: RentalRequest,
    reply: Rental,
  }),
  list: route({
    method: 'GET',
    path: '/rentals',
    access: 'user',
    summary: 'My rentals, newest first',
    query: PageQuery,
    reply: pageOf(Rental),
  }),
  read: route({
    method: 'GET',
    path: '/rentals/:id',
    access: 'user',
    summary: 'One of my rentals',
    params: ById,
    reply: Rental,
  }),
  cancel: route({
    method: 'POST',
    path: '/rentals/:id/cancel',
    access: 'user',
    summary: 'Cancel my rental before the machine is handed over',
    params: ById,
    reply: Rental,
  }),
};

export const staffRentalRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/rentals',
    access: 'staff',
    summary:
      "A queue of rentals by first day, or all newest first, searched by number or farmer's phone",
    query: QueueQuery,
    reply: pageOf(StaffRental),
  }),
  read: route({
    method: 'GET',
    path: '/staff/rentals/:id',
    access: 'staff',
    summary: 'A rental, with who made each move',
    params: ById,
    reply: StaffRental,
  }),
  move: route({
    method: 'POST',
    path: '/staff/rentals/:id/status',
    access: 'staff',
    summary: 'Move a rental on. Confirming one rejects the requests that clash with it',
    params: ById,
    body: MoveNote.extend({ status: Status }),
    reply: StaffRental,
  }),
  returnDeposit: route({
    method: 'POST',
    path: '/staff/rentals/:id/deposit-return',
    access: 'staff',
    summary: 'Record that the farmer has their deposit back',
    params: ById,
    reply: StaffRental,
  }),
};
