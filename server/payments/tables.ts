import {
  paymentPurposes,
  paymentStatuses,
  refundReasons,
  refundStatuses,
} from '@halbeej/core/payments/api';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { isOneOf, moment, newId, paise, primaryId } from '../platform/columns';

export const payments = pgTable(
  'payments',
  {
    ...primaryId,
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: paymentPurposes }).notNull(),
    /** The order or recharge that it pays for. */
    subjectId: uuid().notNull().unique('payments_subject'),
    amountPaise: paise().notNull(),
    status: text({ enum: paymentStatuses }).notNull(),
    /** The provider's name for it. Null until a sheet is opened, when nothing can have been paid. */
    reference: text().unique('payments_reference'),
    sheet: jsonb().$type<Record<string, string>>(),
    chargeId: text(),
    capturedPaise: paise().notNull().default(0),
    /** The sum of its refunds, whether or not they have arrived. */
    refundedPaise: paise().notNull().default(0),
    nextCheckAt: moment(),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('payments_purpose', isOneOf(t.purpose, paymentPurposes)),
    check('payments_status', isOneOf(t.status, paymentStatuses)),
    check('payments_amount', sql`${t.amountPaise} > 0`),
    check('payments_sheet', sql`(${t.reference} is null) = (${t.sheet} is null)`),
    check(
      'payments_charge',
      sql`(${isOneOf(t.status, ['paid', 'late'])}) = (${t.chargeId} is not null)`,
    ),
    check(
      'payments_paid_in_full',
      sql`${t.status} <> 'paid' or ${t.capturedPaise} = ${t.amountPaise}`,
    ),
    check('payments_never_over_refunded', sql`${t.refundedPaise} between 0 and ${t.capturedPaise}`),
    index('payments_by_user').on(t.userId),
    index('payments_to_check')
      .on(t.nextCheckAt)
      .where(sql`${t.nextCheckAt} is not null`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    ...primaryId,
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: paymentPurposes }).notNull(),
    subjectId: uuid().notNull(),
    /** Null when the order was paid in cash. */
    paymentId: uuid().references(() => payments.id),
    amountPaise: paise().notNull(),
    reason: text({ enum: refundReasons }).notNull(),
    status: text({ enum: refundStatuses }).notNull(),
    /** Every try goes under this key. It changes only after the provider has definitely refused. */
    providerKey: uuid().notNull().$defaultFn(newId),
    reference: text(),
    /** The staff member who paid it outside the provider. */
    paidById: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** From when staff should look into it. Null once it is processed. */
    stuckAt: moment(),
    nextCheckAt: moment(),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('refunds_purpose', isOneOf(t.purpose, paymentPurposes)),
    check('refunds_reason', isOneOf(t.reason, refundReasons)),
    check('refunds_status', isOneOf(t.status, refundStatuses)),
    check('refunds_amount', sql`${t.amountPaise} > 0`),
    check('refunds_watched', sql`(${t.status} = 'processed') = (${t.stuckAt} is null)`),
    check(
      'refunds_of_cash',
      sql`${t.paymentId} is not null or (${t.status} = 'processed' and ${t.reference} is not null)`,
    ),
    index('refunds_by_subject').on(t.subjectId),
    index('refunds_by_user').on(t.userId),
    index('refunds_by_staff').on(t.paidById),
    index('refunds_owed')
      .on(t.id)
      .where(sql`${t.stuckAt} is not null`),
    index('refunds_to_check')
      .on(t.nextCheckAt)
      .where(sql`${t.nextCheckAt} is not null`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;
