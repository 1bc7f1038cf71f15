import { DAY, MINUTE } from '@halbeej/core/values/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { placeOrder, placePaidOrder, readyToOrder, startPaying } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson, type Person } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await payingShop();
const { payments } = server;

let buyer: Person;
let seed: { id: string };
beforeEach(async () => {
  buyer = await newPerson(server);
  seed = await newProduct(server, { stock: 10 });
});

const read = ({ id }: { id: string }) => buyer.get(`/orders/${id}`);
const report = async ({ id }: { id: string }, outcome: string) =>
  (await buyer.post(`/payments/${id}/report`, { outcome })).status;

describe('an open payment', () => {
  it('keeps the last unit for the buyer who is paying for it', async () => {
    const [last, rival] = [await newProduct(server, { stock: 1 }), await newPerson(server)];
    const rivalsOrder = await readyToOrder(rival, [last]);
    const order = await startPaying(buyer, [last]);
    expect(order).toMatchObject({ status: 'pending_payment', paymentState: 'checking' });
    expect(await server.stockOf(last)).toEqual({ onHand: 1, held: 1 });

    expect((await rival.try.post('/orders', rivalsOrder)).status).toBe(409);
    await payments.capture(order.reference);
    expect(await report(order, 'success')).toBe('paid');
    expect(await read(order)).toMatchObject({ status: 'placed', paymentState: 'paid' });
    expect(await server.stockOf(last)).toEqual({ onHand: 0, held: 0 });
  });

  it.each(['create', 'status'] as const)('holds nobody up while %s hangs', async (call) => {
    const { id } = await placeOrder(buyer, [seed], { paymentMethod: 'online' });
    const hung = payments.faults.hangNext(call);
    const paying = buyer.post(`/payments/${id}/sheet`).then(() => report({ id }, 'success'));
    await hung.reached;

    const open = `select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`;
    expect(await server.sql(open)).toEqual([]);
    expect((await placeOrder(await newPerson(server), [seed])).status).toBe('placed');
    hung.release();
    expect(await paying).toBe('pending');
  });

  it('places nothing on a success that the provider does not confirm, and fails at 15 minutes', async () => {
    const order = await startPaying(buyer, [seed]);
    expect(await report(order, 'success')).toBe('pending');
    await server.passTime(14 * MINUTE);
    expect((await read(order)).status).toBe('pending_payment');

    await server.passTime(MINUTE);
    expect(await read(order)).toMatchObject({
      status: 'payment_failed',
      paymentState: 'not_charged',
    });
    expect(await server.stockOf(seed)).toEqual({ onHand: 10, held: 0 });
  });

  it('still expires when its job was lost with a killed server', async () => {
    const order = await startPaying(buyer, [seed]);
    await server.sql(
      'select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs',
    );
    await server.passTime(16 * MINUTE);
    expect((await read(order)).status).toBe('pending_payment');

    await server.sql(`select graphile_worker.add_job('check_payment_sweep')`);
    await server.runJobs();
    expect((await read(order)).status).toBe('payment_failed');
  });

  it('is settled unaided when the app dies, and only its lines leave the cart', async () => {
    const order = await startPaying(buyer, [seed]);
    await payments.capture(order.reference);
    const urea = await newProduct(server);
    await readyToOrder(buyer, [seed, urea]);

    await server.passTime(MINUTE);
    expect((await read(order)).status).toBe('placed');
    expect((await buyer.get('/cart')).items).toMatchObject([{ productId: urea.id }]);
  });

  it('is placed once when the app, two webhooks and the expiry arrive together', async () => {
    const order = await startPaying(buyer, [seed]);
    await payments.capture(order.reference);
    const webhook = () => payments.sendWebhook(order.reference);

    const answers = await server.raceAt<unknown>({ table: 'users', id: buyer.id }, [
      () => server.passTime(15 * MINUTE),
      () => report(order, 'success'),
      webhook,
      webhook,
    ]);

    expect(answers.slice(1)).toEqual(['paid', 200, 200]);
    expect((await read(order)).events).toMatchObject([
      { status: 'pending_payment' },
      { status: 'placed' },
    ]);
    expect(await server.stockOf(seed)).toEqual({ onHand: 9, held: 0 });
    expect(await server.noticesAbout(order)).toHaveLength(1);
    expect(
      await server.sql('select from graphile_worker.jobs where last_error is not null'),
    ).toEqual([]);
  });

  it('gives out no sheet that it closed while the provider was making it', async () => {
    const order = await placeOrder(buyer, [seed], { paymentMethod: 'online' });
    const hung = payments.faults.hangNext('create');
    const opening = buyer.try.post(`/payments/${order.id}/sheet`);
    await hung.reached;
    await report(order, 'cancelled');
    hung.release();
    expect((await opening).code).toBe('payment_closed');
  });

  it('heeds neither a stranger nor an unsigned webhook', async () => {
    const { id, reference } = await startPaying(buyer, [seed]);
    await payments.capture(reference);
    const other = await newPerson(server);

    expect((await other.try.post(`/payments/${id}/sheet`)).status).toBe(404);
    expect((await other.try.post(`/payments/${id}/report`, { outcome: 'failed' })).status).toBe(
      404,
    );
    expect((await server.guest.try.post('/payments/webhook', { reference })).status).toBe(403);
    expect((await server.guest.try.post('/payments/webhook')).status).toBe(403);
    expect((await read({ id })).status).toBe('pending_payment');
  });
});

describe('a closed sheet', () => {
  it('fails the order and leaves the cart, which can then be bought for cash', async () => {
    const order = await startPaying(buyer, [{ ...seed, qty: 10 }]);
    expect(await report(order, 'cancelled')).toBe('failed');
    expect((await read(order)).status).toBe('payment_failed');

    const [{ id: addressId }] = (await buyer.get('/addresses')).items;
    const body = { addressId, paymentMethod: 'cod', expectedTotalPaise: order.totalPaise };
    expect(await buyer.post('/orders', body)).toMatchObject({
      status: 'placed',
      items: [{ qty: 10 }],
    });
  });

  it('places the order if the provider has the money all the same', async () => {
    const order = await startPaying(buyer, [seed]);
    await payments.capture(order.reference);
    expect(await report(order, 'cancelled')).toBe('paid');
  });

  it('cannot undo a payment', async () => {
    const order = await placePaidOrder(buyer, payments, [seed]);
    payments.faults.isDown = true;
    expect(await report(order, 'failed')).toBe('paid');
  });

  it('cannot undo a payment with a failure that the provider reported before it', async () => {
    const order = await startPaying(buyer, [seed]);
    await payments.fail(order.reference);
    const hung = payments.faults.hangNext('status');
    const stale = report(order, 'failed');
    await hung.reached;

    await payments.capture(order.reference);
    await payments.sendWebhook(order.reference);
    hung.release();
    expect(await stale).toBe('paid');
    expect(await read(order)).toMatchObject({ status: 'placed', refunds: [] });
  });
});

describe('a new checkout', () => {
  it('fails the unpaid order before it, and takes over its units', async () => {
    const earlier = await startPaying(buyer, [{ ...seed, qty: 10 }]);
    expect((await placeOrder(buyer, [{ ...seed, qty: 10 }])).items).toMatchObject([{ qty: 10 }]);
    expect((await read(earlier)).status).toBe('payment_failed');
  });

  it('stops the buyer from ordering again what they turn out to have paid for', async () => {
    const earlier = await startPaying(buyer, [seed]);
    await payments.capture(earlier.reference);
    const { code, body } = await buyer.try.post('/orders', await readyToOrder(buyer, [seed]));
    expect([code, body.error.details.orderId]).toEqual(['earlier_order_paid', earlier.id]);
    expect((await buyer.get('/orders')).items).toMatchObject([
      { id: earlier.id, status: 'placed' },
    ]);
  });
});

describe('money that buys nothing', () => {
  async function expectRefundedOnce(
    order: { id: string; reference: string },
    amountPaise = 19_900,
  ) {
    await server.passTime(DAY);
    expect(await read(order)).toMatchObject({
      status: 'payment_failed',
      refunds: [
        { amountPaise, status: 'processed', reason: 'late_payment', reference: expect.any(String) },
      ],
    });
    expect(server.paidOutOn(order)).toEqual([amountPaise]);
    expect((await server.noticesAbout(order)).at(-1)).toMatch(/has been refunded/);
  }

  it('goes back once when it comes at minute 16, after the buyer has reordered', async () => {
    const order = await startPaying(buyer, [seed]);
    await server.passTime(16 * MINUTE);
    await placeOrder(buyer, [seed]);
    await payments.capture(order.reference);
    const webhook = () => payments.sendWebhook(order.reference);
    await server.raceAt({ table: 'users', id: buyer.id }, [webhook, webhook]);
    await expectRefundedOnce(order);
    expect(await server.stockOf(seed)).toEqual({ onHand: 9, held: 0 });
  });

  it.each([2, 4.5])('is found with no webhook when it comes after %d days', async (days) => {
    const order = await startPaying(buyer, [seed]);
    await report(order, 'failed');
    await server.passTime(days * DAY);
    await payments.capture(order.reference);
    await expectRefundedOnce(order);
  });

  it('goes back when the provider was down as the sheet closed, and for a week after', async () => {
    const order = await startPaying(buyer, [seed]);
    await payments.capture(order.reference);
    payments.faults.isDown = true;
    expect(await report(order, 'cancelled')).toBe('failed');
    await server.passTime(7 * DAY);
    payments.faults.isDown = false;
    await expectRefundedOnce(order);
  });

  it('goes back when it is the wrong amount', async () => {
    const order = await startPaying(buyer, [seed]);
    await payments.capture(order.reference, 100);
    expect(await report(order, 'success')).toBe('late');
    await expectRefundedOnce(order, 100);
  });

  it('is no longer looked for after five days', async () => {
    await report(await startPaying(buyer, [seed]), 'failed');
    await server.passTime(5 * DAY);
    const watched = 'select from payments where user_id = $1 and next_check_at is not null';
    expect(await server.sql(watched, [buyer.id])).toEqual([]);
  });
});
