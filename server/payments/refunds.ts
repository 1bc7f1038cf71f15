import { DAY, HOUR } from '@halbeej/core/values/time';
import { and, eq, sql } from 'drizzle-orm';
import type { Author } from '../history/record';
import { notify } from '../notifications/notify';
import { newId } from '../platform/columns';
import { type Db, only, type Tx } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { backOff } from '../platform/rechecks';
import { found } from '../platform/refusal';
import type { Shop } from '../shop';
import { askProvider } from './ask';
import { lockBuyer } from './lockBuyer';
import { refundSent, refundStarted } from './notices';
import type { RefundStatus } from './provider';
import { payments, type RefundRow, refunds } from './tables';

export const SEND_REFUND = 'send_refund';

const STUCK_IF_UNANSWERED_FOR = HOUR;
const STUCK_IF_UNPAID_FOR = 10 * DAY;

type Progress = Pick<RefundRow, 'status' | 'stuckAt'> & Partial<RefundRow>;

/** A refund that the provider has yet to hear of. Queue `SEND_REFUND` with it. */
export function unsent(now: Date): Progress {
  const stuckAt = new Date(+now + STUCK_IF_UNANSWERED_FOR);
  return { status: 'pending', providerKey: newId(), reference: null, nextCheckAt: now, stuckAt };
}

export function processed(reference: string | undefined): Progress {
  return { status: 'processed', reference, nextCheckAt: null, stuckAt: null };
}

/**
 * Commits the shop to giving back money that a payment brought. The provider is asked afterwards,
 * until it answers. A constraint refuses more than was captured.
 */
export async function refundPayment(
  tx: Tx,
  paymentId: string,
  owed: Pick<RefundRow, 'amountPaise' | 'reason'>,
  now: Date,
): Promise<RefundRow> {
  const { userId, purpose, subjectId } = only(
    await tx
      .update(payments)
      .set({ refundedPaise: sql`${payments.refundedPaise} + ${owed.amountPaise}` })
      .where(eq(payments.id, paymentId))
      .returning(),
  );
  const refund = only(
    await tx
      .insert(refunds)
      .values({ ...unsent(now), ...owed, paymentId, userId, purpose, subjectId, createdAt: now })
      .returning(),
  );
  await enqueue(tx, SEND_REFUND, refund.id);
  await notify(tx, userId, refundStarted(refund), now);
  return refund;
}

/** Records money that staff have already given back for something that was paid in cash. */
export async function recordCashRefund(
  tx: Tx,
  author: Author,
  {
    reference,
    ...paid
  }: Pick<RefundRow, 'userId' | 'purpose' | 'subjectId' | 'amountPaise' | 'reason'> & {
    reference: string;
  },
): Promise<RefundRow> {
  const refund = only(
    await tx
      .insert(refunds)
      .values({ ...processed(reference), ...paid, paidById: author.id, createdAt: author.at })
      .returning(),
  );
  await notify(tx, refund.userId, refundSent(refund), author.at);
  return refund;
}

export async function readRefund(db: Db, id: string): Promise<RefundRow> {
  return found(await db.select().from(refunds).where(eq(refunds.id, id)));
}

/** Moves a refund on from the state in which it was read, unless something else already has. */
export async function moveRefund(
  tx: Tx,
  { id, userId, status, providerKey }: RefundRow,
  progress: Progress,
  now: Date,
): Promise<RefundRow | undefined> {
  await lockBuyer(tx, userId);
  const [moved] = await tx
    .update(refunds)
    .set(progress)
    .where(
      and(eq(refunds.id, id), eq(refunds.status, status), eq(refunds.providerKey, providerKey)),
    )
    .returning();
  if (moved?.status === 'processed') await notify(tx, moved.userId, refundSent(moved), now);
  return moved;
}

function progressOf(refund: RefundRow, { state, reference }: RefundStatus, now: Date): Progress {
  switch (state) {
    case 'processed':
      return processed(reference);
    case 'pending':
      return {
        status: state,
        reference,
        stuckAt: new Date(+refund.createdAt + STUCK_IF_UNPAID_FOR),
      };
    case 'failed':
      return { status: state, reference: null, nextCheckAt: null, stuckAt: now };
  }
}

/** Asks the provider to make a refund, or how it is going. Gives when to ask again. */
export async function sendRefund(shop: Shop, id: string): Promise<Date | null> {
  const [owed] = await shop.db
    .select({ refund: refunds, chargeId: payments.chargeId })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(eq(refunds.id, id), eq(refunds.status, 'pending')));
  if (!owed?.chargeId) return null;

  const { refund, chargeId } = owed;
  const answer = await askProvider(shop, (provider) =>
    provider.refund({ refundId: refund.providerKey, chargeId, amountPaise: refund.amountPaise }),
  );
  const now = shop.now();
  if (answer) {
    await shop.transaction((tx) => moveRefund(tx, refund, progressOf(refund, answer, now), now));
  }
  return answer && answer.state !== 'pending' ? null : backOff(refund.createdAt, now);
}
