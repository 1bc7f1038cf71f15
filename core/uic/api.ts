import * as z from 'zod';
import { because, ById, Id, Idempotent, Instant, parsed } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { Refund } from '../payments/api';
import { parseDigits } from '../values/digits';
import { rechargeStatuses } from './status';

export const MIN_RECHARGE_PAISE = 100_00;
export const MAX_RECHARGE_PAISE = 10_000_00;

export const NewUic = z.object({ number: parsed((typed) => parseDigits(typed, 12), 'bad_uic') });

/** Every field is null until a card is saved. */
export const Uic = z.object({
  id: z.string().nullable(),
  last4: z.string().nullable(),
  balancePaise: z.number().nullable(),
  balanceAt: Instant.nullable(),
  /** Unless the operator `answered` just now, the balance is the last one known. */
  operator: z.enum(['answered', 'silent', 'refused']).nullable(),
});
export type Uic = z.output<typeof Uic>;

export const NewRecharge = z.object({
  amountPaise: z
    .int()
    .min(MIN_RECHARGE_PAISE)
    .max(MAX_RECHARGE_PAISE)
    .multipleOf(100, because('whole_rupees')),
  /** The card that the buyer is looking at, in case another has been saved since. */
  uicId: Id.nullish(),
});
export type NewRecharge = z.output<typeof NewRecharge>;

const Recharge = z.object({
  /** Also the reference that the operator is given. */
  id: z.string(),
  uicId: z.string().nullable(),
  last4: z.string().nullable(),
  amountPaise: z.number(),
  paymentId: z.string(),
  status: z.enum(rechargeStatuses),
  paidAt: Instant.nullable(),
  refund: Refund.nullable(),
  createdAt: Instant,
});
export type Recharge = z.output<typeof Recharge>;

export const StaffRecharge = Recharge.extend({
  buyer: z.object({ name: z.string(), phone: z.string() }).nullable(),
});
export type StaffRecharge = z.output<typeof StaffRecharge>;

/** `waiting` is paid for and not yet credited. */
export const rechargeViews = ['waiting', 'all'] as const;
export type RechargeView = (typeof rechargeViews)[number];

export const uicRoutes = {
  read: route({
    method: 'GET',
    path: '/uic',
    access: 'user',
    summary: "My card, with the operator's balance or else the last one known",
    reply: Uic,
  }),
  save: route({
    method: 'POST',
    path: '/uic',
    access: 'user',
    summary: 'Save my card, in place of any earlier one',
    body: NewUic,
    reply: Uic,
  }),
  recharge: route({
    method: 'POST',
    path: '/uic/recharge',
    access: 'user',
    summary: 'Start a recharge of my card, to be paid through /payments/{id}/sheet',
    headers: Idempotent,
    body: NewRecharge,
    reply: Recharge,
  }),
  history: route({
    method: 'GET',
    path: '/uic/recharges',
    access: 'user',
    summary: 'My recharges, newest first',
    query: PageQuery,
    reply: pageOf(Recharge),
  }),
  staffList: route({
    method: 'GET',
    path: '/staff/recharges',
    access: 'staff',
    summary: 'Recharges that are paid for and not yet credited, or all of them',
    query: PageQuery.extend({ show: z.enum(rechargeViews).default('waiting') }),
    reply: pageOf(StaffRecharge),
  }),
  retry: route({
    method: 'POST',
    path: '/staff/recharges/:id/retry',
    access: 'staff',
    summary: 'Ask the operator again now, under the same reference',
    params: ById,
    reply: StaffRecharge,
  }),
};
