import type { NewRecharge } from '@halbeej/core/uic/api';
import { canReach, stageOf } from '@halbeej/core/uic/status';
import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { claimKey } from '../idempotency/keys';
import { notify } from '../notifications/notify';
import { lockBuyer } from '../payments/lockBuyer';
import { openPayment } from '../payments/open';
import { refundPayment } from '../payments/refunds';
import type { Payable } from '../payments/settle';
import { only, type Tx } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { backOff } from '../platform/rechecks';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { askOperator, requireOperator } from './ask';
import { savedCard } from './cards';
import { type RechargeEnding, rechargeNotice } from './notices';
import { type RechargeRow, recharges } from './tables';

export const CREDIT_RECHARGE = 'credit_recharge';

interface Request {
  userId: string;
  key: string | undefined;
  recharge: NewRecharge;
}

/** Opens a recharge of the buyer's saved card together with its payment, and gives its id. */
export function startRecharge(shop: Shop, { userId, key, recharge }: Request): Promise<string> {
  return shop.transaction(async (tx) => {
    await lockUser(tx, userId);
    const now = shop.now();
    const request = ['recharge', recharge];
    const { id, isRepeat } = await claimKey(tx, { userId, key, request, now });
    if (isRepeat) return id;

    requireOperator(shop);
    if (!shop.services.payments) throw new Refusal('recharge_unpayable');
    const card = await savedCard(tx, userId);
    if (!card) throw new Refusal('uic_missing');
    if (recharge.uicId && recharge.uicId !== card.id) throw new Refusal('uic_replaced');

    const bill = { userId, amountPaise: recharge.amountPaise };
    await tx.insert(recharges).values({
      ...bill,
      id,
      uicId: card.id,
      sealedNumber: card.sealedNumber,
      paymentId: await openPayment(tx, { ...bill, purpose: 'recharge', subjectId: id }, now),
      status: 'pending',
      createdAt: now,
    });
    return id;
  });
}

async function lockRecharge(tx: Tx, id: string): Promise<RechargeRow> {
  return only(await tx.select().from(recharges).where(eq(recharges.id, id)).for('no key update'));
}

/** The one place where a locked recharge moves on. If a twin got there first, it does nothing. */
async function moveRecharge(
  tx: Tx,
  recharge: RechargeRow,
  to: 'crediting' | RechargeEnding,
  now: Date,
): Promise<void> {
  if (!canReach(stageOf(recharge), to)) return;
  const { id, userId, paymentId, amountPaise } = recharge;
  const itsRow = eq(recharges.id, id);
  if (to === 'crediting') {
    await tx.update(recharges).set({ paidAt: now, nextCheckAt: now }).where(itsRow);
    return enqueue(tx, CREDIT_RECHARGE, id);
  }

  const status = to === 'credited' ? 'success' : 'failed';
  await tx.update(recharges).set({ status, sealedNumber: null, nextCheckAt: null }).where(itsRow);
  await notify(tx, userId, rechargeNotice(recharge, to), now);
  if (to === 'refused') {
    await refundPayment(tx, paymentId, { amountPaise, reason: 'recharge_failed' }, now);
  }
}

export const rechargePayable: Payable<RechargeRow> = {
  purpose: 'recharge',
  lock: lockRecharge,
  conclude: (tx, recharge, outcome, now) =>
    moveRecharge(tx, recharge, outcome === 'paid' ? 'crediting' : 'not_paid', now),
};

/**
 * Asks the operator to credit a paid recharge, and gives when to ask again. Silence never leads to
 * a refund, however long it lasts, since the card may have been credited.
 */
export async function creditRecharge(shop: Shop, id: string): Promise<Date | null> {
  const [recharge] = await shop.db.select().from(recharges).where(eq(recharges.id, id));
  if (recharge?.status !== 'pending' || !recharge.paidAt) return null;

  const answer = await askOperator(shop, recharge, (operator, card) =>
    operator.credit(card, { reference: id, amountPaise: recharge.amountPaise }),
  );
  if (!answer) return backOff(recharge.paidAt, shop.now());
  await shop.transaction(async (tx) => {
    await lockBuyer(tx, recharge.userId);
    await moveRecharge(tx, await lockRecharge(tx, id), answer, shop.now());
  });
  return null;
}
