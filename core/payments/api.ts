import * as z from 'zod';
import { ById, Done, Instant, requiredText } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';

/** What a payment can be for. */
export const paymentPurposes = ['order', 'recharge'] as const;
export type PaymentPurpose = (typeof paymentPurposes)[number];

/** `late` is money that bought nothing, being too late or the wrong amount, and is refunded. */
export const paymentStatuses = ['pending', 'paid', 'failed', 'late'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const refundStatuses = ['pending', 'processed', 'failed'] as const;

export const refundReasons = ['cancelled', 'late_payment', 'complaint', 'recharge_failed'] as const;
export type RefundReason = (typeof refundReasons)[number];

export const MAX_REFERENCE_LENGTH = 80;

export const Refund = z.object({
  id: z.string(),
  amountPaise: z.number(),
  /** A `failed` refund is still owed: it waits for staff to send it again or pay it by hand. */
  status: z.enum(refundStatuses),
  reason: z.enum(refundReasons),
  /** What the buyer can quote to their bank. */
  reference: z.string().nullable(),
  createdAt: Instant,
});
export type Refund = z.output<typeof Refund>;

const OwedRefund = Refund.extend({
  purpose: z.enum(paymentPurposes),
  subjectId: z.string(),
  orderNumber: z.string().nullable(),
  buyer: z.object({ name: z.string(), phone: z.string() }).nullable(),
  isStuck: z.boolean(),
});
export type OwedRefund = z.output<typeof OwedRefund>;

export const PaidByHand = z.object({ reference: requiredText(MAX_REFERENCE_LENGTH) });

// The app knows a payment by the id of the order or recharge that it is for.
export const paymentRoutes = {
  sheet: route({
    method: 'POST',
    path: '/payments/:id/sheet',
    access: 'user',
    summary: "What the provider's sheet needs to take payment for my order or recharge",
    params: ById,
    reply: z.object({ amountPaise: z.number(), sheet: z.record(z.string(), z.string()) }),
  }),
  report: route({
    method: 'POST',
    path: '/payments/:id/report',
    access: 'user',
    summary: 'Say how the sheet closed; the server asks the provider and gives its verdict',
    params: ById,
    body: z.object({ outcome: z.enum(['success', 'failed', 'cancelled']) }),
    reply: z.object({ status: z.enum(paymentStatuses) }),
  }),
  webhook: route({
    method: 'POST',
    path: '/payments/webhook',
    access: 'public',
    summary: 'A signed event from the payment provider',
    rawBody: true,
    reply: Done,
  }),
  owedRefunds: route({
    method: 'GET',
    path: '/staff/refunds',
    access: 'staff',
    summary: 'Refunds that have not reached the buyer: the stuck ones, or those under way',
    query: PageQuery.extend({ show: z.enum(['stuck', 'under_way']).default('stuck') }),
    reply: pageOf(OwedRefund),
  }),
  retryRefund: route({
    method: 'POST',
    path: '/staff/refunds/:id/retry',
    access: 'staff',
    summary: 'Ask the provider for a refund again',
    params: ById,
    reply: Refund,
  }),
  refundByHand: route({
    method: 'POST',
    path: '/staff/refunds/:id/paid',
    access: 'staff',
    summary: 'Record that a refund which the provider refused was paid another way',
    params: ById,
    body: PaidByHand,
    reply: Refund,
  }),
};

export type PaymentSheet = z.output<typeof paymentRoutes.sheet.reply>;
