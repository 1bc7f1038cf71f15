import { DAY, HOUR, MINUTE } from '@halbeej/core/values/time';
import { testCards, UicStandIn } from '@halbeej/dev-server/standIns/uic';
import { beforeEach, describe, expect, it } from 'vitest';
import { payingShop } from '../../test/support/payingShop';
import { newPerson, type Person } from '../../test/support/people';
import { openRecharge, paidRecharge } from '../../test/support/recharges';
import { hasPendingRecharge } from './reading';

const uic = new UicStandIn();
const server = await payingShop({ uic });
const { payments, staff } = server;
const number = testCards.anyones;

let buyer: Person;
let opening: number;
beforeEach(async () => {
  uic.faults.clear();
  uic.refusesCredits = false;
  await server.runJobs();
  buyer = await newPerson(server);
  opening = (await buyer.post('/uic', { number })).balancePaise;
});

const latest = async () => (await buyer.get('/uic/recharges')).items[0];
const added = async (card = number) =>
  (await uic.balance({ number: card, phone: buyer.phone })).balancePaise - opening;
const retry = ({ id }: { id: string }) => staff.post(`/staff/recharges/${id}/retry`);
const atBuyer = () => ({ table: 'users', id: buyer.id });

describe('starting a recharge', () => {
  it.each([
    [100_00, 200],
    [10_000_00, 200],
    [99_00, 400],
    [10_001_00, 400],
    [150_50, 400],
  ])('answers %i paise with %i', async (amountPaise, status) => {
    expect((await buyer.try.post('/uic/recharge', { amountPaise })).status).toBe(status);
  });

  it('needs a saved card, and the one that the buyer was looking at', async () => {
    const body = { amountPaise: 500_00, uicId: (await buyer.get('/uic')).id };
    const stranger = await newPerson(server);
    expect((await stranger.try.post('/uic/recharge', body)).code).toBe('uic_missing');
    await buyer.post('/uic', { number: '700000000001' });
    expect((await buyer.try.post('/uic/recharge', body)).code).toBe('uic_replaced');
  });

  it('makes one recharge of a request sent twice, and refuses its key for another amount', async () => {
    const send = (amountPaise = 500_00) =>
      buyer.try.post('/uic/recharge', { amountPaise }, { 'idempotency-key': 'once' });
    const [first, second] = await server.raceAt(atBuyer(), [send, send]);
    expect(second.body).toEqual(first.body);
    expect((await send(600_00)).code).toBe('idempotency_key_reused');
    expect((await buyer.get('/uic/recharges')).items).toEqual([first.body]);
  });
});

describe('paying for it', () => {
  it('credits once when the report and two webhooks arrive together', async () => {
    const recharge = await openRecharge(buyer);
    await payments.capture(recharge.reference);
    const webhook = () => payments.sendWebhook(recharge.reference);
    const report = async () =>
      (await buyer.try.post(`/payments/${recharge.id}/report`, { outcome: 'success' })).status;
    expect(await server.raceAt(atBuyer(), [webhook, report, webhook])).toEqual([200, 200, 200]);
    await server.runJobs();

    expect(await latest()).toMatchObject({ status: 'success', last4: '9012', refund: null });
    expect(await added()).toBe(500_00);
    expect(await server.noticesAbout(recharge)).toEqual(['Your ₹500 recharge is done']);
  });

  it('credits nothing unpaid, fails at 15 minutes, and refunds money that comes later', async () => {
    const recharge = await openRecharge(buyer);
    await buyer.post(`/payments/${recharge.id}/report`, { outcome: 'success' });
    expect(await retry(recharge)).toMatchObject({ status: 'pending', paidAt: null });
    await server.passTime(15 * MINUTE);
    expect(await latest()).toMatchObject({ status: 'failed', refund: null });

    await payments.capture(recharge.reference);
    await server.passTime(HOUR);
    expect((await latest()).refund).toMatchObject({ reason: 'late_payment', status: 'processed' });
    expect(server.paidOutOn(recharge)).toEqual([500_00]);
    expect(await added()).toBe(0);
  });
});

describe('a paid recharge', () => {
  it('waits out a long outage in front of staff, and is then credited', async () => {
    const stuck = async () => (await staff.get('/staff/dashboard')).attention.stuck_recharges;
    uic.faults.isDown = true;
    const { id } = await paidRecharge(buyer, payments);
    expect(await stuck()).toBe(0);
    for (const wait of [MINUTE, HOUR, 30 * DAY]) await server.passTime(wait);
    expect(await stuck()).toBe(1);
    expect((await staff.get('/staff/recharges')).items).toMatchObject([
      { id, status: 'pending', refund: null, buyer: { phone: buyer.phone } },
    ]);

    uic.faults.clear();
    await server.passTime(6 * HOUR);
    expect((await latest()).status).toBe('success');
    expect(await added()).toBe(500_00);
    expect(await stuck()).toBe(0);
  });

  it("is credited once when the operator's reply is lost", async () => {
    uic.faults.loseNextReply('credit');
    await paidRecharge(buyer, payments);
    await server.runJobs();
    expect((await latest()).status).toBe('pending');
    await server.passTime(MINUTE);
    expect((await latest()).status).toBe('success');
    expect(await added()).toBe(500_00);
  });

  it('goes to the card that it was bought for, whose number is then forgotten', async () => {
    await paidRecharge(buyer, payments);
    await buyer.post('/uic', { number: '700000000002' });
    await server.runJobs();

    expect(await latest()).toMatchObject({ status: 'success', last4: '9012' });
    expect([await added(), await added('700000000002')]).toEqual([500_00, 0]);
    const held = `select last4 from uics where user_id = $1 and sealed_number is not null
      union all select 'copy' from recharges where user_id = $1 and sealed_number is not null`;
    expect(await server.sql(held, [buyer.id])).toEqual([{ last4: '0002' }]);
  });

  it.each([
    { refuses: false, status: 'success', credit: 500_00, refunds: [], notices: 1 },
    { refuses: true, status: 'failed', credit: 0, refunds: [500_00], notices: 3 },
  ])('ends as $status once when the job and staff ask together', async (expected) => {
    uic.refusesCredits = expected.refuses;
    const recharge = await paidRecharge(buyer, payments);
    const ask = () => retry(recharge);
    await server.raceAt(atBuyer(), [ask, server.runJobs, ask]);
    await server.passTime(HOUR);

    expect((await latest()).status).toBe(expected.status);
    expect(await added()).toBe(expected.credit);
    expect(server.paidOutOn(recharge)).toEqual(expected.refunds);
    expect(await server.noticesAbout(recharge)).toHaveLength(expected.notices);
  });

  it('holds no lock while the operator hangs', async () => {
    const recharge = await paidRecharge(buyer, payments);
    const hung = uic.faults.hangNext('credit');
    const asking = retry(recharge);
    await hung.reached;
    expect((await openRecharge(buyer)).status).toBe('pending');
    hung.release();
    expect((await asking).status).toBe('success');
  });

  it('keeps its account until it ends, and then outlives it without the card', async () => {
    const { id } = await paidRecharge(buyer, payments);
    const deleteBuyer = () => server.sql('delete from users where id = $1', [buyer.id]);
    expect(await hasPendingRecharge(server.shop.db, buyer.id)).toBe(true);
    await expect(deleteBuyer()).rejects.toThrow('recharges_pending_has_buyer');

    await server.runJobs();
    expect(await hasPendingRecharge(server.shop.db, buyer.id)).toBe(false);
    await deleteBuyer();
    const [kept] = (await staff.get('/staff/recharges?show=all')).items;
    expect(kept).toMatchObject({ id, amountPaise: 500_00, buyer: null, last4: null });
  });
});

it("pages a buyer's own recharges, newest first", async () => {
  const [first, second] = [await openRecharge(buyer), await openRecharge(buyer)];
  const page = await buyer.get('/uic/recharges?limit=1');
  expect(page.items).toMatchObject([{ id: second.id }]);
  expect(await buyer.get(`/uic/recharges?cursor=${page.nextCursor}`)).toMatchObject({
    items: [{ id: first.id }],
    nextCursor: null,
  });
});
