import type { PaymentSheet } from '@halbeej/core/payments/api';
import { hasExpired, nextPaymentCheck } from '@halbeej/core/payments/timing';
import { and, eq, isNull } from 'drizzle-orm';
import { type Db, only, type Tx } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { found, Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { askProvider } from './ask';
import { type PaymentRow, payments } from './tables';

export const CHECK_PAYMENT = 'check_payment';

type NewPayment = Pick<PaymentRow, 'userId' | 'purpose' | 'subjectId' | 'amountPaise'>;

/**
 * Opens a payment in the transaction that makes its order or recharge, and gives its id. It is
 * settled within 15 minutes whatever becomes of the app.
 */
export async function openPayment(tx: Tx, payment: NewPayment, now: Date): Promise<string> {
  const nextCheckAt = nextPaymentCheck(now, now) ?? now;
  const { id } = only(
    await tx
      .insert(payments)
      .values({ ...payment, status: 'pending', nextCheckAt, createdAt: now })
      .returning({ id: payments.id }),
  );
  await enqueue(tx, CHECK_PAYMENT, id, +nextCheckAt - +now);
  return id;
}

/** A buyer's own payment, by the id of the order or recharge that it is for. */
export async function paymentFor(db: Db, userId: string, subjectId: string): Promise<PaymentRow> {
  return found(
    await db
      .select()
      .from(payments)
      .where(and(eq(payments.subjectId, subjectId), eq(payments.userId, userId))),
  );
}

/** The provider first hears of a payment here. Only a sheet that is on record is ever given out. */
export async function openSheet(
  shop: Shop,
  userId: string,
  subjectId: string,
): Promise<PaymentSheet> {
  const { id, status, sheet, amountPaise, createdAt } = await paymentFor(
    shop.db,
    userId,
    subjectId,
  );
  if (status !== 'pending' || hasExpired(createdAt, shop.now()))
    throw new Refusal('payment_closed');
  if (sheet) return { amountPaise, sheet };

  const made = await askProvider(shop, (provider) =>
    provider.create({ paymentId: id, amountPaise }),
  );
  if (!made) throw new Refusal('payments_unavailable');
  await shop.db
    .update(payments)
    .set({ reference: made.reference, sheet: made.sheet })
    .where(and(eq(payments.id, id), eq(payments.status, 'pending'), isNull(payments.reference)));
  // A twin may have been first, or the payment may have closed meanwhile.
  return openSheet(shop, userId, subjectId);
}
