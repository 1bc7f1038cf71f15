import { type PaymentPurpose, paymentRoutes } from '@halbeej/core/payments/api';
import { nextPaymentCheck } from '@halbeej/core/payments/timing';
import { eq } from 'drizzle-orm';
import { serve, type Subject } from '../http/endpoint';
import { orderPayable } from '../orders/payable';
import { only } from '../platform/database';
import { backOff, recheckJobs } from '../platform/rechecks';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { rechargePayable } from '../uic/recharging';
import { CHECK_PAYMENT, openSheet, paymentFor } from './open';
import { listOwedRefunds, recordPaidByHand, retryRefund } from './owedRefunds';
import { SEND_REFUND, sendRefund } from './refunds';
import { type Payable, settlePayment } from './settle';
import { payments, refunds } from './tables';

// The only place where payments know of what they buy. Those subjects never import this file.
const payables: Payable[] = [orderPayable, rechargePayable];

function payableFor(purpose: PaymentPurpose): Payable {
  return only(payables.filter((payable) => payable.purpose === purpose));
}

async function recheck(shop: Shop, id: string): Promise<Date | null> {
  const payment = only(await shop.db.select().from(payments).where(eq(payments.id, id)));
  const askedAt = shop.now();
  const { status, isAnswered } = await settlePayment(shop, payableFor(payment.purpose), payment);
  const neverHadSheet = payment.status === 'failed' && !payment.reference;
  if (status === 'paid' || status === 'late' || neverHadSheet) return null;
  // The last word on a payment must be the provider's, however long it takes to give one.
  return (
    nextPaymentCheck(payment.createdAt, askedAt) ??
    (isAnswered ? null : backOff(payment.createdAt, askedAt))
  );
}

export const paymentsSubject: Subject = {
  endpoints: [
    serve(paymentRoutes.sheet, ({ shop, user, params }) => openSheet(shop, user.id, params.id)),
    serve(paymentRoutes.report, async ({ shop, user, params, body }) => {
      const payment = await paymentFor(shop.db, user.id, params.id);
      const giveUp = body.outcome !== 'success';
      return settlePayment(shop, payableFor(payment.purpose), payment, { giveUp });
    }),
    // An event only prompts a question to the provider, so repeats and their order do not matter.
    serve(paymentRoutes.webhook, async ({ shop, request: { body, headers } }) => {
      const event =
        Buffer.isBuffer(body) && (await shop.services.payments?.readWebhook(body, headers));
      if (!event) throw new Refusal('forbidden');
      const [payment] = await shop.db
        .select()
        .from(payments)
        .where(eq(payments.reference, event.reference));
      if (payment) await settlePayment(shop, payableFor(payment.purpose), payment);
      return {};
    }),
    serve(paymentRoutes.owedRefunds, ({ shop, query }) =>
      listOwedRefunds(shop.db, { ...query, isStuck: query.show === 'stuck' }, shop.now()),
    ),
    serve(paymentRoutes.retryRefund, ({ shop, params }) => retryRefund(shop, params.id)),
    serve(paymentRoutes.refundByHand, ({ shop, user, params, body }) =>
      shop.transaction((tx) =>
        recordPaidByHand(tx, { id: user.id, at: shop.now() }, params.id, body.reference),
      ),
    ),
  ],
  jobs: [
    ...recheckJobs(CHECK_PAYMENT, payments, recheck),
    ...recheckJobs(SEND_REFUND, refunds, sendRefund),
  ],
};
