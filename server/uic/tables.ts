import { MAX_RECHARGE_PAISE, MIN_RECHARGE_PAISE } from '@halbeej/core/uic/api';
import { rechargeStatuses } from '@halbeej/core/uic/status';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser, users } from '../accounts/tables';
import { payments } from '../payments/tables';
import { isOneOf, moment, paise, primaryId } from '../platform/columns';

export const uics = pgTable(
  'uics',
  {
    ...primaryId,
    ...ownedByUser,
    /** Null once the card is replaced. The row stays, to name the card of past recharges. */
    sealedNumber: text(),
    last4: text().notNull(),
    balancePaise: paise(),
    balanceAt: moment(),
  },
  (t) => [
    check('uics_last4', sql`${t.last4} ~ '^[0-9]{4}$'`),
    check('uics_balance_dated', sql`(${t.balancePaise} is null) = (${t.balanceAt} is null)`),
    index('uics_by_user').on(t.userId),
    uniqueIndex('uics_one_each')
      .on(t.userId)
      .where(sql`${t.sealedNumber} is not null`),
  ],
);
export type UicRow = typeof uics.$inferSelect;

export const recharges = pgTable(
  'recharges',
  {
    ...primaryId,
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    uicId: uuid().references(() => uics.id, { onDelete: 'set null' }),
    /** Its own copy while it is pending, so that replacing the card cannot redirect the money. */
    sealedNumber: text(),
    amountPaise: paise().notNull(),
    paymentId: uuid()
      .notNull()
      .unique('recharges_payment')
      .references(() => payments.id),
    status: text({ enum: rechargeStatuses }).notNull(),
    paidAt: moment(),
    /** Set for exactly as long as it is paid for and not yet credited. */
    nextCheckAt: moment(),
    createdAt: moment().notNull(),
  },
  (t) => [
    check('recharges_status', isOneOf(t.status, rechargeStatuses)),
    check(
      'recharges_amount',
      sql`${t.amountPaise} between ${sql.raw(`${MIN_RECHARGE_PAISE} and ${MAX_RECHARGE_PAISE}`)} and ${t.amountPaise} % 100 = 0`,
    ),
    check('recharges_number', sql`(${t.status} = 'pending') = (${t.sealedNumber} is not null)`),
    check('recharges_pending_has_buyer', sql`${t.status} <> 'pending' or ${t.userId} is not null`),
    check('recharges_paid_first', sql`${t.status} <> 'success' or ${t.paidAt} is not null`),
    check(
      'recharges_watched',
      sql`(${t.status} = 'pending' and ${t.paidAt} is not null) = (${t.nextCheckAt} is not null)`,
    ),
    index('recharges_by_user').on(t.userId, t.id),
    index('recharges_by_card').on(t.uicId),
    index('recharges_to_check')
      .on(t.nextCheckAt)
      .where(sql`${t.nextCheckAt} is not null`),
  ],
);
export type RechargeRow = typeof recharges.$inferSelect;
