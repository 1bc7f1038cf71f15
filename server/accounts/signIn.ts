import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@halbeej/core/accounts/api';
import type { Language } from '@halbeej/core/values/language';
import { DAY, HOUR, MINUTE, SECOND } from '@halbeej/core/values/time';
import { eq } from 'drizzle-orm';
import { only, type Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { keyedHash } from '../platform/secrets';
import type { Shop } from '../shop';
import { sendSms } from '../sms/send';
import { startSession } from './sessions';
import { signInCodes } from './tables';
import { upsertUser, type UserRow } from './users';

const CODE_LIFETIME = 5 * MINUTE;
const RESEND_WAIT = 30 * SECOND;
const SENDS_PER_HOUR = 5;
const TRIES = 5;
const FIRST_LOCK = 5 * MINUTE;

type CodeRow = typeof signInCodes.$inferSelect;

function waitUntil(code: 'code_locked' | 'code_sent_too_often', until: number, now: Date): Refusal {
  return new Refusal(code, { retryAfterSeconds: Math.ceil((until - +now) / SECOND) });
}

function nextSendTime([oldest, ...later]: Date[]): number {
  if (!oldest) return 0;
  const isHourFull = later.length + 1 >= SENDS_PER_HOUR;
  return isHourFull ? +oldest + HOUR : +(later.at(-1) ?? oldest) + RESEND_WAIT;
}

export async function requestCode(
  shop: Shop,
  { phone, language }: { phone: string; language: Language },
): Promise<{ resendAfterSeconds: number }> {
  const now = shop.now();
  const phoneHash = keyedHash(shop.secret, 'phone', phone);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await shop.transaction(async (tx) => {
    const { sentAt, lockedUntil } = only(
      await tx
        .insert(signInCodes)
        .values({ phoneHash, sentAt: [] })
        .onConflictDoUpdate({ target: signInCodes.phoneHash, set: { phoneHash } })
        .returning(),
    );
    if (lockedUntil && lockedUntil > now) throw waitUntil('code_locked', +lockedUntil, now);
    const recent = sentAt.filter((sent) => +now - +sent < HOUR);
    const allowedAt = nextSendTime(recent);
    if (allowedAt > +now) throw waitUntil('code_sent_too_often', allowedAt, now);
    await tx
      .update(signInCodes)
      .set({ codeHash: keyedHash(shop.secret, phoneHash, code), sentAt: [...recent, now] })
      .where(eq(signInCodes.phoneHash, phoneHash));
  });

  const outcome = await sendSms(shop, {
    to: phone,
    language,
    template: 'sign_in_code',
    variables: { code },
  });
  if (outcome === 'refused') throw new Refusal('sms_refused');
  if (outcome === 'try_later') throw new Refusal('sms_unavailable');
  return { resendAfterSeconds: RESEND_WAIT / SECOND };
}

/** Failures count across resends. Each fifth one spends the code and doubles the wait. */
async function recordFailure(tx: Tx, row: CodeRow, now: Date): Promise<Refusal> {
  const failures = row.failures + 1;
  const thisPhone = eq(signInCodes.phoneHash, row.phoneHash);
  if (failures % TRIES) {
    await tx.update(signInCodes).set({ failures }).where(thisPhone);
    return new Refusal('code_wrong', { triesLeft: TRIES - (failures % TRIES) });
  }
  const lockedUntil = new Date(+now + Math.min(FIRST_LOCK * 2 ** (failures / TRIES - 1), DAY));
  await tx.update(signInCodes).set({ failures, lockedUntil, codeHash: null }).where(thisPhone);
  return waitUntil('code_locked', +lockedUntil, now);
}

export async function verifyCode(
  shop: Shop,
  { phone, code, language }: { phone: string; code: string; language?: Language },
): Promise<{ token: string; user: UserRow; needsName: boolean }> {
  const now = shop.now();
  const phoneHash = keyedHash(shop.secret, 'phone', phone);
  const thisPhone = eq(signInCodes.phoneHash, phoneHash);

  const outcome = await shop.transaction(async (tx) => {
    const [row] = await tx.select().from(signInCodes).where(thisPhone).for('update');
    if (row?.lockedUntil && row.lockedUntil > now) {
      throw waitUntil('code_locked', +row.lockedUntil, now);
    }
    const sentAt = row?.sentAt.at(-1);
    if (!row?.codeHash || !sentAt || +now - +sentAt >= CODE_LIFETIME) {
      throw new Refusal('code_expired');
    }
    // Returned, not thrown, so that the failure is committed.
    if (row.codeHash !== keyedHash(shop.secret, phoneHash, code)) {
      return recordFailure(tx, row, now);
    }
    await tx.delete(signInCodes).where(thisPhone);
    const user = await upsertUser(tx, phone, now, { language });
    return { token: await startSession(tx, user.id, now), user, needsName: !user.name };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
