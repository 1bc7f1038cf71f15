import type { PaymentPurpose, PaymentStatus } from '@halbeej/core/payments/api';
import { hasExpired } from '@halbeej/core/payments/timing';
import { eq } from 'drizzle-orm';
import { only, type Tx } from '../platform/database';
import type { Shop } from '../shop';
import { askProvider } from './ask';
import { lockBuyer } from './lockBuyer';
import type { ChargeStatus } from './provider';
import { refundPayment } from './refunds';
import { type PaymentRow, payments } from './tables';

/** What a payment buys: an order or a recharge. */
export interface Payable<Subject = unknown> {
  purpose: PaymentPurpose;
  /** Locks its row. The buyer is already locked. */
  lock(tx: Tx, id: string): Promise<Subject>;
  /** Runs exactly once, in the transaction that closes the payment. */
  conclude(tx: Tx, subject: Subject, outcome: 'paid' | 'failed', now: Date): Promise<void>;
}

interface Settlement {
  status: PaymentStatus;
  /** False when the provider was asked and said nothing. */
  isAnswered: boolean;
}

function verdict(
  payment: PaymentRow,
  charge: ChargeStatus | null,
  givesUp: boolean,
): PaymentStatus {
  if (payment.chargeId) return payment.status;
  if (charge?.state === 'captured') {
    const isAwaited = payment.status === 'pending' && charge.amountPaise === payment.amountPaise;
    return isAwaited ? 'paid' : 'late';
  }
  return givesUp || charge?.state === 'failed' ? 'failed' : payment.status;
}

/**
 * Asks the provider what became of a payment and acts on the answer. The app's report, the webhook,
 * the rechecks and a new checkout all come here, in any order and any number of times. With
 * `giveUp`, or after 15 minutes, a payment that is not known to be captured fails.
 */
export async function settlePayment(
  shop: Shop,
  payable: Payable,
  { id, userId, subjectId, reference, createdAt, ...known }: PaymentRow,
  { giveUp = false } = {},
): Promise<Settlement> {
  if (known.chargeId) return { status: known.status, isAnswered: true };
  const givesUp = giveUp || hasExpired(createdAt, shop.now());
  const charge = reference
    ? await askProvider(shop, (provider) => provider.status(reference))
    : ({ state: 'pending' } as const);

  const status = await shop.transaction(async (tx) => {
    await lockBuyer(tx, userId);
    const subject = await payable.lock(tx, subjectId);
    const thisPayment = eq(payments.id, id);
    const payment = only(await tx.select().from(payments).where(thisPayment).for('no key update'));
    const next = verdict(payment, charge, givesUp);
    if (next === payment.status) return next;

    const now = shop.now();
    const money =
      charge?.state === 'captured'
        ? { chargeId: charge.chargeId, capturedPaise: charge.amountPaise, nextCheckAt: null }
        : undefined;
    await tx
      .update(payments)
      .set({ status: next, ...money })
      .where(thisPayment);
    if (payment.status === 'pending') {
      await payable.conclude(tx, subject, next === 'paid' ? 'paid' : 'failed', now);
    }
    if (next === 'late' && money) {
      await refundPayment(
        tx,
        id,
        { amountPaise: money.capturedPaise, reason: 'late_payment' },
        now,
      );
    }
    return next;
  });
  return { status, isAnswered: charge !== null };
}
