import { HOUR } from '@halbeej/core/values/time';
import { testCards, UicStandIn } from '@halbeej/dev-server/standIns/uic';
import { beforeEach, expect, it, vi } from 'vitest';
import { payingShop } from '../../test/support/payingShop';
import { newPerson, type Person } from '../../test/support/people';
import { paidRecharge } from '../../test/support/recharges';
import { createLog } from '../platform/log';
import { saveCard, showCard } from './cards';
import { startRecharge } from './recharging';
import { seal, unseal } from './sealing';

const logged: string[] = [];
const log = createLog('trace', { write: (line) => void logged.push(line) });
const uic = new UicStandIn();
const server = await payingShop({ uic }, { log });
const number = testCards.anyones;

let buyer: Person;
beforeEach(async () => {
  vi.restoreAllMocks();
  uic.faults.clear();
  buyer = await newPerson(server);
});

it.each([number, '1234 5678-9012', '१२३४ ५६७८ ९०१२'])('saves %s as 9012', async (typed) => {
  expect(await buyer.get('/uic')).toMatchObject({ last4: null, balancePaise: null });
  const card = { last4: '9012', balancePaise: 250_00, balanceAt: expect.any(String) };
  expect(await buyer.post('/uic', { number: typed })).toMatchObject(card);
  expect(await buyer.get('/uic')).toMatchObject({ ...card, operator: 'answered' });
});

it.each(['12345678901', '1234567890123', '12345678901x'])(
  'refuses %s without repeating it',
  async (typed) => {
    const { status, body } = await buyer.try.post('/uic', { number: typed });
    expect(status).toBe(400);
    expect(JSON.stringify(body)).not.toContain('2345678');
  },
);

it("refuses someone else's card, and keeps the buyer's own", async () => {
  const theirs = { number: '555566667777' };
  await (await newPerson(server)).post('/uic', theirs);
  await buyer.post('/uic', { number });
  expect((await buyer.try.post('/uic', theirs)).code).toBe('uic_refused');
  expect((await buyer.get('/uic')).last4).toBe('9012');
});

it('shows the last known balance while the operator is down, and none for a new card', async () => {
  const known = await buyer.post('/uic', { number });
  server.clock.advance(HOUR);
  uic.faults.isDown = true;
  expect(await buyer.get('/uic')).toEqual({ ...known, operator: 'silent' });
  expect(await buyer.post('/uic', { number })).toEqual({ ...known, operator: 'silent' });

  const another = await buyer.post('/uic', { number: '111122223333' });
  expect(another).toMatchObject({ last4: '3333', balancePaise: null, balanceAt: null });
});

it('keeps a newer balance when an older answer arrives late', async () => {
  await buyer.post('/uic', { number });
  const hung = uic.faults.hangNext('balance');
  const slowRead = buyer.get('/uic');
  await hung.reached;
  await paidRecharge(buyer, server.payments);
  await server.passTime(HOUR);
  await buyer.get('/uic');
  hung.release();
  await slowRead;

  uic.faults.isDown = true;
  expect((await buyer.get('/uic')).balancePaise).toBe(750_00);
});

it('keeps one card when two are saved at once', async () => {
  const saves = ['400000000001', '400000000002'].map(
    (each) => () => buyer.post('/uic', { number: each }),
  );
  await server.raceAt({ table: 'users', id: buyer.id }, saves);
  const held = 'select from uics where user_id = $1 and sealed_number is not null';
  expect(await server.sql(held, [buyer.id])).toHaveLength(1);
});

it('lets the number into no reply, log, job or table, even when the operator quotes it', async () => {
  const saved = await buyer.post('/uic', { number });
  vi.spyOn(uic, 'credit').mockRejectedValue(new Error(`/cards/${number}: 1234-5678-9012 is busy`));
  const recharge = await paidRecharge(buyer, server.payments);
  await server.runJobs();

  const replies = await Promise.all([
    ...['/uic', '/uic/recharges', '/notifications'].map((path) => buyer.get(path)),
    server.staff.get('/staff/recharges'),
  ]);
  const dump = await server.sql(
    `select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')
     from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  expect(logged.join()).toContain('is busy');
  expect(JSON.stringify(dump)).toContain(recharge.id);
  expect(JSON.stringify([saved, recharge, replies, logged, dump])).not.toMatch(/1234.?5678.?9012/);
  expect(JSON.stringify([saved, recharge, replies])).not.toContain('sealed');
});

it('opens a sealed number only for its buyer, under the same secret', () => {
  const sealed = seal('secret', 'ramesh', number);
  expect(unseal('secret', 'ramesh', sealed)).toBe(number);
  expect(unseal('secret', 'suresh', sealed)).toBeNull();
  expect(unseal('another secret', 'ramesh', sealed)).toBeNull();
  expect(seal('secret', 'ramesh', number)).not.toBe(sealed);
});

it('takes no card without an operator, and no recharge without a payment provider', async () => {
  const without = (name: string) => ({
    ...server.shop,
    services: { ...server.shop.services, [name]: undefined },
  });
  await buyer.post('/uic', { number });
  const request = { userId: buyer.id, key: undefined, recharge: { amountPaise: 500_00 } };

  const notOffered = { code: 'uic_not_offered' };
  await expect(showCard(without('uic'), buyer.id)).rejects.toMatchObject(notOffered);
  await expect(saveCard(without('uic'), buyer.id, number)).rejects.toMatchObject(notOffered);
  await expect(startRecharge(without('uic'), request)).rejects.toMatchObject(notOffered);
  await expect(startRecharge(without('payments'), request)).rejects.toMatchObject({
    code: 'recharge_unpayable',
  });
});
