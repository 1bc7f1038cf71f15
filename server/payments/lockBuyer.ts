import { lockUser } from '../accounts/lock';
import type { Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';

/** The buyer's lock, for work on their records that must go on even if their account has gone. */
export async function lockBuyer(tx: Tx, userId: string | null): Promise<void> {
  try {
    if (userId) await lockUser(tx, userId);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
