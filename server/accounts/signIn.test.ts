import { DAY, HOUR, MINUTE } from '@halbeej/core/values/time';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/support/client';
import { emptyShop } from '../../test/support/emptyShop';
import { newPhone } from '../../test/support/people';

const server = await emptyShop();
const { guest, clock, sms } = server;

async function askForCode(phone) {
  await guest.post('/auth/otp/request', { phone });
  return sms.sentTo(phone)[0].variables.code;
}
const verify = (phone, code) => guest.try.post('/auth/otp/verify', { phone, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a new farmer signs in, is asked for a name once, and signs out', async () => {
  const phone = newPhone();
  const { body } = await verify(phone, await askForCode(phone));
  expect(body).toMatchObject({ needsName: true, user: { phone, role: 'buyer' } });

  const farmer = apiClient(server.app, body.token);
  await farmer.patch('/me', { name: 'Sita Devi' });
  await farmer.post('/auth/sign-out');
  expect((await farmer.try.get('/me')).status).toBe(401);

  const again = await verify(phone, await askForCode(phone));
  expect(again.body).toMatchObject({ needsName: false, user: { name: 'Sita Devi' } });
});

test('a number typed with a zero, spaces and Devanagari digits gets its code in Hindi', async () => {
  await guest.post('/auth/otp/request', { phone: '०९८७६५ ४३२१०', language: 'hi' });
  expect(sms.sentTo('+919876543210')[0].text).toContain('कोड');
});

test('asking for a new code does not restore the guesses', async () => {
  const phone = newPhone();
  const first = await askForCode(phone);
  for (const triesLeft of [4, 3, 2]) {
    const { status, body } = await verify(phone, otherThan(first));
    expect([status, body.error.details]).toEqual([422, { triesLeft }]);
  }
  clock.advance(MINUTE);
  const second = await askForCode(phone);
  expect((await verify(phone, otherThan(second))).body.error.details).toEqual({ triesLeft: 1 });
  expect((await verify(phone, otherThan(second))).code).toBe('code_locked');
  expect((await verify(phone, second)).code).toBe('code_locked');

  clock.advance(5 * MINUTE);
  expect((await verify(phone, second)).code).toBe('code_expired');
  expect((await verify(phone, await askForCode(phone))).status).toBe(200);
});

test('the right code sent twice at once makes one account and one session', async () => {
  const phone = newPhone();
  const code = await askForCode(phone);
  const replies = await Promise.all([verify(phone, code), verify(phone, code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  const sessions = await server.sql(
    'select 1 from sessions join users on users.id = user_id where phone = $1',
    [phone],
  );
  expect(sessions).toHaveLength(1);
});

test('a code lasts five minutes and a session thirty days', async () => {
  const phone = newPhone();
  const late = await askForCode(phone);
  clock.advance(5 * MINUTE);
  expect((await verify(phone, late)).code).toBe('code_expired');

  const farmer = apiClient(server.app, (await verify(phone, await askForCode(phone))).body.token);
  clock.advance(29 * DAY);
  expect((await farmer.try.get('/me')).status).toBe(200);
  clock.advance(2 * DAY);
  expect((await farmer.try.get('/me')).status).toBe(401);
});

test('one number gets a code every thirty seconds and five an hour', async () => {
  const phone = newPhone();
  const ask = () => guest.try.post('/auth/otp/request', { phone });
  for (let sent = 0; sent < 5; sent++) {
    expect((await ask()).status).toBe(200);
    expect((await ask()).code).toBe('code_sent_too_often');
    clock.advance(MINUTE);
  }
  expect((await ask()).code).toBe('code_sent_too_often');
  clock.advance(HOUR);
  expect((await ask()).status).toBe(200);
});
