import { DAY } from '@halbeej/core/values/time';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPhone } from '../../test/support/people';
import { startSession } from '../accounts/sessions';
import { upsertUser } from '../accounts/users';
import { claimKey } from '../idempotency/keys';
import { sweepExpired } from './sweep';

const { shop, guest, clock, sql } = await emptyShop();

async function leaveOneOfEach() {
  const now = shop.now();
  const { id: userId, phone } = await upsertUser(shop.db, newPhone(), now);
  await guest.post('/auth/otp/request', { phone });
  await startSession(shop.db, userId, now);
  await shop.transaction((tx) => claimKey(tx, { userId, key: 'k', request: [], now }));
}

test('old codes, sessions and keys are swept, and fresh ones stay', async () => {
  await leaveOneOfEach();
  clock.advance(31 * DAY);
  await leaveOneOfEach();
  await sweepExpired(shop);
  for (const table of ['sign_in_codes', 'sessions', 'idempotency_keys']) {
    expect(await sql(`select 1 from ${table}`), table).toHaveLength(1);
  }
});
