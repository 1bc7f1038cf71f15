import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson, newPhone } from '../../test/support/people';
import { startTestServer } from '../../test/support/server';
import { withDeadlines } from '../platform/deadlines';
import { createLog } from '../platform/log';

const lines = [];
const server = await emptyShop(
  {},
  {
    log: createLog('debug', { write: (line) => lines.push(line) }),
    limits: { requestsPerMinute: 20, codesPerHour: 3 },
    trustProxy: '127.0.0.1',
  },
);
server.app.get('/broken', (request) =>
  server.shop.db.execute(sql`select ${request.query.phone}::uuid`),
);
const from = (address) => ({ 'x-forwarded-for': address });

test('logs carry request ids but no phone number, code or token, even when a query fails', async () => {
  const buyer = await newPerson(server);
  await server.guest.post('/auth/otp/request', { phone: buyer.phone });
  const { code } = server.sms.sentTo(buyer.phone)[0].variables;
  await server.guest.post('/auth/otp/verify', { phone: buyer.phone, code });
  const failure = await buyer.try.get(`/broken?phone=${buyer.phone.slice(3)}`);

  expect(failure).toMatchObject({ status: 500, code: 'server_error' });
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ reqId: expect.any(String), route: '/auth/otp/verify', status: 200 }),
  );
  const written = lines.join('') + JSON.stringify(failure.body);
  expect(written).not.toContain(buyer.phone.slice(3));
  expect(written).not.toContain(buyer.token);
  expect(written).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('an address that guesses tokens is slowed, and its neighbours are not', async () => {
  const guess = (address) =>
    server.guest.try.get('/me', undefined, { ...from(address), authorization: 'Bearer guess' });
  for (let tries = 0; tries < 20; tries++) expect((await guess('127.0.0.2')).status).toBe(401);
  expect((await guess('127.0.0.2')).code).toBe('too_often');
  expect((await guess('127.0.0.9, 127.0.0.2')).code).toBe('too_often');
  expect((await guess('127.0.0.3')).status).toBe(401);
});

test('one address cannot spend the day’s SMS on other people’s numbers', async () => {
  const ask = () =>
    server.guest.try.post('/auth/otp/request', { phone: newPhone() }, from('127.0.0.4'));
  for (let sent = 0; sent < 3; sent++) expect((await ask()).status).toBe(200);
  expect((await ask()).code).toBe('too_often');
});

test('requests are turned away while the queue for the database is too long', async () => {
  const { pool } = server.shop;
  const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queued = Array.from({ length: 1001 }, () => pool.query('select 1'));
  expect(await server.guest.try.get('/health')).toMatchObject({ status: 503, code: 'busy' });
  held.forEach((client) => client.release());
  await Promise.all(queued);
  expect((await server.guest.try.get('/health')).status).toBe(200);
});

test('wrong codes are counted across servers and restarts', async () => {
  const phone = newPhone();
  await server.guest.post('/auth/otp/request', { phone }, from('127.0.0.5'));
  const code = server.sms.sentTo(phone)[0].variables.code === '000000' ? '111111' : '000000';
  const answers = [];
  for (let restart = 0; restart < 5; restart++) {
    const other = await startTestServer(server.databaseUrl);
    answers.push((await other.guest.try.post('/auth/otp/verify', { phone, code })).code);
    await other.close();
  }
  expect(answers).toEqual([...Array(4).fill('code_wrong'), 'code_locked']);
});

test('a provider that hangs is given up on', async () => {
  vi.useFakeTimers();
  const { sms } = withDeadlines({ sms: { send: () => new Promise(() => {}) } });
  const sending = sms.send({});
  vi.runAllTimers().useRealTimers();
  await expect(sending).rejects.toThrow('timed out');
});
