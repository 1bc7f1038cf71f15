import { randomInt } from 'node:crypto';
import { DELIVERY_CODE_LENGTH, DELIVERY_CODE_TRIES } from '@halbeej/core/delivery/api';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { type OrderChange, requireStatus } from '../orders/move';
import { orderNotice } from '../orders/notices';
import { type OrderRow, orders } from '../orders/tables';
import { newId } from '../platform/columns';
import type { Tx } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { backOff } from '../platform/rechecks';
import type { Shop } from '../shop';
import { sendSms } from '../sms/send';
import { unsentCodes } from './tables';

export const TEXT_DELIVERY_CODE = 'text_delivery_code';

export function codeTriesLeft({ codeMisses }: Pick<OrderRow, 'codeMisses'>): number {
  return DELIVERY_CODE_TRIES - codeMisses;
}

/** A code for the caller to put on the order, never the one that it replaces. Its SMS is queued. */
export async function issueCode(tx: Tx, order: OrderRow, now: Date): Promise<string> {
  const code = String(randomInt(10 ** DELIVERY_CODE_LENGTH)).padStart(DELIVERY_CODE_LENGTH, '0');
  if (code === order.deliveryOtp) return issueCode(tx, order, now);
  const id = newId();
  await tx.insert(unsentCodes).values({ id, orderId: order.id, nextCheckAt: now, createdAt: now });
  await enqueue(tx, TEXT_DELIVERY_CODE, id);
  return code;
}

/** Misses carry over to the new code, unless they have locked the order: only this unlocks it. */
export const reissueCode: OrderChange = async (tx, order, author) => {
  requireStatus(order, 'out_for_delivery');
  const deliveryOtp = await issueCode(tx, order, author.at);
  const codeMisses = codeTriesLeft(order) > 0 ? order.codeMisses : 0;
  await tx.update(orders).set({ deliveryOtp, codeMisses }).where(eq(orders.id, order.id));
  await notify(tx, order.userId, orderNotice(order, 'new_code'), author.at);
};

/** Texts the buyer the order's code as it now stands. Gives when to try again. */
export async function textCode(shop: Shop, id: string): Promise<Date | null> {
  const [unsent] = await shop.db
    .select({
      since: unsentCodes.createdAt,
      code: orders.deliveryOtp,
      order: orders.number,
      buyer: users,
    })
    .from(unsentCodes)
    .innerJoin(orders, eq(orders.id, unsentCodes.orderId))
    .innerJoin(users, eq(users.id, orders.userId))
    .where(eq(unsentCodes.id, id));
  if (unsent?.code) {
    const { since, code, order, buyer } = unsent;
    const outcome = await sendSms(shop, {
      to: buyer.phone,
      language: buyer.language,
      template: 'delivery_code',
      variables: { code, order },
    });
    if (outcome === 'try_later') return backOff(since, shop.now());
  }
  await shop.db.delete(unsentCodes).where(eq(unsentCodes.id, id));
  return null;
}
