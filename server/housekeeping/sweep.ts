import { DAY } from '@halbeej/core/values/time';
import { lt, sql } from 'drizzle-orm';
import { sessionLifetime } from '../accounts/sessions';
import { sessions, signInCodes } from '../accounts/tables';
import { idempotencyKeys } from '../idempotency/tables';
import type { Shop } from '../shop';

// A phone may stay without signal for days and then send its order again.
const KEY_LIFETIME = 30 * DAY;
// Longer than the longest lock, so that waiting it out does not clear the count of wrong codes.
const FAILURE_MEMORY = 7 * DAY;

export async function sweepExpired(shop: Shop): Promise<void> {
  const ago = (ms: number): Date => new Date(+shop.now() - ms);
  await shop.db.delete(sessions).where(lt(sessions.createdAt, ago(sessionLifetime.buyer)));
  await shop.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, ago(KEY_LIFETIME)));
  await shop.db.delete(signInCodes).where(sql`${ago(FAILURE_MEMORY)} > all(${signInCodes.sentAt})`);
}
