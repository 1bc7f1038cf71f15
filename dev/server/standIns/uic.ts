import { hash } from 'node:crypto';
import type { UicCard, UicOperator } from '@halbeej/server/uic/operator';
import { Faults } from './faults';
import type { Memory } from './memory';

/** Any other number belongs to the first phone that presents it. */
export const testCards = {
  /** Each phone has a card of its own under this number. */
  anyones: '123456789012',
  unknown: '999900000001',
  refusesRecharges: '999900000002',
  operatorDown: '999900000003',
};

const OPENING_BALANCE_PAISE = 250_00;

interface Account {
  holder: string;
  /** What each reference added to the card: nothing, if it was refused. */
  credits: Record<string, number>;
}

/** A card operator that keeps its books under hashes, as they share the shop's database. */
export class UicStandIn implements UicOperator {
  readonly faults = new Faults<'balance' | 'credit'>();
  /** Refuses each reference that it has not answered before. */
  refusesCredits = false;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly memory: Memory = new Map()) {}

  balance: UicOperator['balance'] = (card) =>
    this.faults.around('balance', () =>
      this.withAccount(card, ({ credits }) => ({
        balancePaise: Object.values(credits).reduce((sum, add) => sum + add, OPENING_BALANCE_PAISE),
      })),
    );

  credit: UicOperator['credit'] = (card, { reference, amountPaise }) =>
    this.faults.around('credit', () =>
      this.withAccount(card, ({ credits }) => {
        const refuses = this.refusesCredits || card.number === testCards.refusesRecharges;
        credits[reference] ??= refuses ? 0 : amountPaise;
        return credits[reference] ? 'credited' : 'refused';
      }),
    );

  /** Calls take turns, so that two of them never write over each other. */
  private withAccount<const Answer>(
    { number, phone }: UicCard,
    work: (account: Account) => Answer,
  ): Promise<Answer | 'refused'> {
    const turn = this.lastTurn.then(async () => {
      if (number === testCards.operatorDown) throw new Error('The operator is down');
      const holder = hash('sha256', number + phone);
      const isTestCard = Object.values(testCards).includes(number);
      const key = `uic_${isTestCard ? holder : hash('sha256', number)}`;
      const account = ((await this.memory.get(key)) ?? { holder, credits: {} }) as Account;
      if (number === testCards.unknown || account.holder !== holder) return 'refused' as const;
      const answer = work(account);
      await this.memory.set(key, account);
      return answer;
    });
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
