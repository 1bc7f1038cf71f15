import { describe, expect, it } from 'vitest';
import { newOffer } from '../../test/support/offers';
import { anAddress, newPerson } from '../../test/support/people';
import { placeOrder, placePaidOrder, readyToOrder } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newProduct } from '../../test/support/products';
import { startTestServer } from '../../test/support/server';

const server = await payingShop();
const { payments, staff } = server;
const key = { 'idempotency-key': 'first-try' };

describe('a cash order', () => {
  it('is placed at once, takes its units and empties the cart', async () => {
    server.clock.stopAt('2027-03-09T19:00:00Z');
    const [buyer, seed] = [await newPerson(server), await newProduct(server)];

    const order = await placeOrder(buyer, [{ ...seed, qty: 3 }]);

    expect(order).toMatchObject({
      number: expect.stringMatching(/^HB\d{6}$/),
      status: 'placed',
      paymentState: 'due_on_delivery',
      items: [{ productId: seed.id, name: seed.name, qty: 3, pricePaise: 15_000 }],
      subtotalPaise: 45_000,
      deliveryPaise: 4_900,
      totalPaise: 49_900,
      deliveryOtp: null,
      // Half past midnight on 10 March in India, plus five days.
      etaDate: '2027-03-15',
      events: [{ status: 'placed', at: '2027-03-09T19:00:00.000Z' }],
    });
    expect(order.addressSnapshot).toEqual({ ...anAddress, landmark: null });
    expect(await server.stockOf(seed)).toEqual({ onHand: 97, held: 0 });
    expect((await buyer.get('/cart')).items).toEqual([]);
    expect(await server.noticesAbout(order)).toEqual([`Order ${order.number} is placed`]);
  });

  it('may come to ₹5,000 and not a paisa more', async () => {
    const buyer = await newPerson(server);
    const over = await newProduct(server, { pricePaise: 500_001 });
    const refused = await buyer.try.post('/orders', await readyToOrder(buyer, [over]));
    expect(refused).toMatchObject({ status: 422, code: 'over_cash_limit' });
    expect((await buyer.get('/cart')).items).toHaveLength(1);

    const atLimit = await newProduct(server, { pricePaise: 500_000 });
    expect((await placeOrder(buyer, [atLimit])).status).toBe('placed');
  });
});

describe('checkout', () => {
  it('charges ten harvesters to the rupee', async () => {
    const harvester = await newProduct(server, { pricePaise: 250_000_000 });
    const order = await placePaidOrder(await newPerson(server), payments, [
      { ...harvester, qty: 10 },
    ]);
    expect(order).toMatchObject({ status: 'placed', totalPaise: 2_500_000_000 });
  });

  it('asks the buyer to confirm fewer units, then sells those', async () => {
    const [buyer, seed] = [await newPerson(server), await newProduct(server, { stock: 5 })];
    const body = await readyToOrder(buyer, [{ ...seed, qty: 4 }]);
    await placeOrder(await newPerson(server), [{ ...seed, qty: 3 }]);

    const { status, body: refusal } = await buyer.try.post('/orders', body, key);
    expect(status).toBe(409);
    expect(refusal.error.details).toMatchObject({ items: [{ qty: 2 }], totalPaise: 34_900 });
    expect((await buyer.get('/orders')).items).toEqual([]);

    const order = await buyer.post('/orders', { ...body, expectedTotalPaise: 34_900 }, key);
    expect(order).toMatchObject({ status: 'placed', items: [{ qty: 2 }] });
  });

  it('gives a deal until midnight in India, and never charges more unasked after it', async () => {
    server.clock.stopAt('2027-03-10T18:29:59Z');
    const urea = await newProduct(server, { pricePaise: 100_000 });
    const period = { startsAt: '2027-03-09T18:30:00Z', endsAt: '2027-03-10T18:30:00Z' };
    await newOffer(server, {
      productIds: [urea.id],
      discountPct: 20,
      isDealOfDay: true,
      ...period,
    });
    const late = await newPerson(server);
    const lateBody = await readyToOrder(late, [urea]);

    expect((await placeOrder(await newPerson(server), [urea])).totalPaise).toBe(80_000);
    server.clock.advance(1000);
    const { status, body } = await late.try.post('/orders', lateBody);
    expect([status, body.error.details.totalPaise]).toEqual([409, 100_000]);
  });

  it('uses up a one-time coupon, and cancelling gives it back', async () => {
    const [buyer, urea] = [
      await newPerson(server),
      await newProduct(server, { pricePaise: 100_000 }),
    ];
    const coupon = { couponCode: 'ONCE' };
    await newOffer(server, { productIds: [urea.id], discountPct: 10, usesPerBuyer: 1, ...coupon });
    const first = await placeOrder(buyer, [urea], coupon);
    await expect(placeOrder(buyer, [urea], coupon)).rejects.toThrow('coupon_used_up');

    await buyer.post(`/orders/${first.id}/cancel`);
    expect(await placeOrder(buyer, [urea], coupon)).toMatchObject({
      ...coupon,
      totalPaise: 90_000,
    });
  });

  it("dates an order by its PIN's zone, and refuses a PIN outside them all", async ({
    onTestFinished,
  }) => {
    server.clock.stopAt('2027-03-10T06:00:00Z');
    const zone = await staff.post('/staff/zones', { name: 'Sitapur', prefixes: ['261'], days: 2 });
    onTestFinished(() => staff.delete(`/staff/zones/${zone.id}`));
    const [buyer, seed] = [await newPerson(server), await newProduct(server)];

    expect((await placeOrder(buyer, [seed])).etaDate).toBe('2027-03-12');
    const faraway = await readyToOrder(buyer, [seed], { address: { pin: '600001' } });
    expect((await buyer.try.post('/orders', faraway)).code).toBe('address_not_served');
    expect((await buyer.get('/cart')).items).toHaveLength(1);
  });

  it("refuses an empty cart and someone else's address", async () => {
    const [buyer, other] = [await newPerson(server), await newPerson(server)];
    const empty = await readyToOrder(buyer, []);
    expect((await buyer.try.post('/orders', empty)).code).toBe('cart_empty');
    const body = await readyToOrder(other, [await newProduct(server)]);
    expect((await other.try.post('/orders', { ...body, addressId: empty.addressId })).status).toBe(
      404,
    );
  });

  it('takes only cash when the shop has no payment provider', async ({ onTestFinished }) => {
    const cashShop = await startTestServer(server.databaseUrl, { payments: undefined });
    onTestFinished(() => cashShop.close());
    const buyer = await newPerson(cashShop);
    const body = await readyToOrder(buyer, [await newProduct(server)]);
    expect((await buyer.try.post('/orders', { ...body, paymentMethod: 'online' })).code).toBe(
      'cash_only',
    );
    expect((await buyer.post('/orders', body)).status).toBe('placed');
  });
});

describe.each(['cod', 'online'] as const)('sending a %s order again', (paymentMethod) => {
  it('gives the same order and takes its units once, even while the first is running', async () => {
    const [buyer, seed] = [await newPerson(server), await newProduct(server)];
    const body = await readyToOrder(buyer, [seed], { paymentMethod });
    const send = () => buyer.post('/orders', body, key);

    const [first, twin] = await server.raceAt({ table: 'users', id: buyer.id }, [send, send]);

    expect([twin, await send()]).toEqual([first, first]);
    const { onHand, held } = await server.stockOf(seed);
    expect(onHand - held).toBe(99);
  });

  it('is refused if the key comes with a different order', async () => {
    const buyer = await newPerson(server);
    const body = await readyToOrder(buyer, [await newProduct(server)], { paymentMethod });
    const { id, status } = await buyer.post('/orders', body, key);
    const again = await buyer.try.post('/orders', { ...body, expectedTotalPaise: 1 }, key);
    expect(again.code).toBe('idempotency_key_reused');
    expect((await buyer.get('/orders')).items).toMatchObject([{ id, status }]);
  });
});

describe('my orders', () => {
  it('come newest first, a page at a time, and to nobody else', async () => {
    const [buyer, other, seed] = [
      await newPerson(server),
      await newPerson(server),
      await newProduct(server),
    ];
    const ids = [];
    for (let count = 0; count < 3; count++) ids.unshift((await placeOrder(buyer, [seed])).id);

    const first = await buyer.get('/orders?limit=2');
    const second = await buyer.get(`/orders?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map((order) => order.id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
    for (const stranger of [other, staff]) {
      expect((await stranger.try.get(`/orders/${ids[0]}`)).status).toBe(404);
      expect((await stranger.try.post(`/orders/${ids[0]}/cancel`)).status).toBe(404);
    }
  });
});
