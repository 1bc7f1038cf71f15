import { expect, test } from 'vitest';
import { emptyShop } from '../../../test/support/emptyShop';
import { databaseMemory } from './memory';
import { testCards, UicStandIn } from './uic';

const server = await emptyShop();

test('after a restart the operator knows the balance and repeats its answers', async () => {
  const card = { number: testCards.anyones, phone: '+919812345678' };
  const [taken, refused] = ['a', 'b'].map((reference) => ({ reference, amountPaise: 500_00 }));
  const first = new UicStandIn(await databaseMemory(server.databaseUrl));
  await first.credit(card, taken);
  first.refusesCredits = true;
  await first.credit(card, refused);

  const second = new UicStandIn(await databaseMemory(server.databaseUrl));
  expect(await second.credit(card, taken)).toBe('credited');
  expect(await second.credit(card, refused)).toBe('refused');
  expect(await second.balance(card)).toEqual({ balancePaise: 750_00 });
});
