import { readUser } from '../accounts/users';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import type { UicCard, UicOperator } from './operator';
import { unseal } from './sealing';

export function requireOperator(shop: Shop): void {
  if (!shop.services.uic) throw new Refusal('uic_not_offered');
}

/** The operator's answer, or null when it gives none. Never call this inside a transaction. */
export async function askOperator<Answer>(
  shop: Shop,
  { userId, sealedNumber }: { userId: string | null; sealedNumber: string | null },
  question: (operator: UicOperator, card: UicCard) => Promise<Answer>,
): Promise<Answer | null> {
  if (!shop.services.uic || !userId || !sealedNumber) return null;
  const number = unseal(shop.secret, userId, sealedNumber);
  if (!number) {
    shop.log.error('a UIC number cannot be read: it was saved under another server secret');
    return null;
  }
  const { phone } = await readUser(shop.db, userId);
  try {
    return await question(shop.services.uic, { number, phone });
  } catch (error) {
    // An operator's error may quote the card, spaced in any way. Only short runs of digits stay.
    const reason = String(error).replace(/\d(?:\W?\d){3,}/g, '…');
    shop.log.warn({ reason }, 'the UIC operator did not answer');
    return null;
  }
}
