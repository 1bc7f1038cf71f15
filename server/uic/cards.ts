import type { Uic } from '@halbeej/core/uic/api';
import { and, eq, isNotNull, isNull, lte, or } from 'drizzle-orm';
import type * as z from 'zod';
import { lockUser } from '../accounts/lock';
import { type Db, only, type Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Shop } from '../shop';
import { askOperator, requireOperator } from './ask';
import type { UicOperator } from './operator';
import { seal, unseal } from './sealing';
import { type UicRow, uics } from './tables';

type UicReply = z.input<typeof Uic>;

interface Reading {
  answer: Awaited<ReturnType<UicOperator['balance']>> | null;
  askedAt: Date;
}

const noBalance = { balancePaise: null, balanceAt: null };

export async function savedCard(db: Db, userId: string): Promise<UicRow | undefined> {
  const [card] = await db
    .select()
    .from(uics)
    .where(and(eq(uics.userId, userId), isNotNull(uics.sealedNumber)));
  return card;
}

async function askBalance(
  shop: Shop,
  sealed: Pick<UicRow, 'userId' | 'sealedNumber'>,
): Promise<Reading> {
  const askedAt = shop.now();
  const answer = await askOperator(shop, sealed, (operator, card) => operator.balance(card));
  return { answer, askedAt };
}

async function keepReading(db: Db, card: UicRow, { answer, askedAt }: Reading): Promise<UicReply> {
  if (!answer || answer === 'refused') return { ...card, operator: answer ?? 'silent' };
  const balance = { balancePaise: answer.balancePaise, balanceAt: askedAt };
  // A slow answer must not replace the answer to a later question.
  const isNewest = or(isNull(uics.balanceAt), lte(uics.balanceAt, askedAt));
  await db
    .update(uics)
    .set(balance)
    .where(and(eq(uics.id, card.id), isNewest));
  return { ...card, ...balance, operator: 'answered' };
}

export async function showCard(shop: Shop, userId: string): Promise<UicReply> {
  requireOperator(shop);
  const card = await savedCard(shop.db, userId);
  if (!card) return { id: null, last4: null, operator: null, ...noBalance };
  return keepReading(shop.db, card, await askBalance(shop, card));
}

async function retire(tx: Tx, { id }: UicRow): Promise<void> {
  await tx
    .update(uics)
    .set({ sealedNumber: null, ...noBalance })
    .where(eq(uics.id, id));
}

/** A card is saved even while the operator is down: if it is refused later, so is its recharge. */
export async function saveCard(shop: Shop, userId: string, number: string): Promise<UicReply> {
  requireOperator(shop);
  const sealedNumber = seal(shop.secret, userId, number);
  const reading = await askBalance(shop, { userId, sealedNumber });
  if (reading.answer === 'refused') throw new Refusal('uic_refused');

  return shop.transaction(async (tx) => {
    await lockUser(tx, userId);
    const earlier = await savedCard(tx, userId);
    if (earlier?.sealedNumber && unseal(shop.secret, userId, earlier.sealedNumber) === number) {
      return keepReading(tx, earlier, reading);
    }
    if (earlier) await retire(tx, earlier);
    const card = { userId, sealedNumber, last4: number.slice(-4) };
    return keepReading(tx, only(await tx.insert(uics).values(card).returning()), reading);
  });
}
