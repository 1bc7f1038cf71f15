import { DAY } from '@halbeej/core/values/time';
import { describe, expect, it } from 'vitest';
import { advanceOrder, placeOrder, placePaidOrder, startPaying } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { anAddress, newPerson, newPhone } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await payingShop();
const { staff, payments } = server;
const buyer = await newPerson(server);
const seed = await newProduct(server);

const move = ({ id }: { id: string }, status: string, more = {}) =>
  staff.try.post(`/staff/orders/${id}/status`, { status, ...more });

async function listed(query: Record<string, string>) {
  const { items } = await staff.get(`/staff/orders?${new URLSearchParams(query)}`);
  return items.map((order: { id: string }) => order.id);
}

describe('the order board', () => {
  it('counts the work at each step, lists it oldest first, and flags what is overdue', async () => {
    const [first, second] = [await placeOrder(buyer, [seed]), await placeOrder(buyer, [seed])];
    await advanceOrder(buyer, staff, await placeOrder(buyer, [seed]), 'delivered');
    server.clock.advance(5 * DAY);
    const fresh = await advanceOrder(buyer, staff, await placeOrder(buyer, [seed]), 'shipped');
    expect(await listed({ status: 'overdue' })).toEqual([]);

    server.clock.advance(DAY);
    expect(await staff.get('/staff/orders/counts')).toEqual({
      placed: 2,
      confirmed: 0,
      shipped: 1,
      out_for_delivery: 0,
      overdue: 2,
    });
    expect(await listed({ status: 'overdue' })).toEqual([first.id, second.id]);
    expect(await listed({ status: 'placed', cursor: first.id })).toEqual([second.id]);
    expect(await listed({ limit: '1' })).toEqual([fresh.id]);
  });

  it("finds an order by its number, its buyer's phone or its address's phone, as people type them", async () => {
    const caller = await newPerson(server);
    const order = await placeOrder(caller, [seed], { address: { phone: '+919700011122' } });
    for (const query of [
      order.number,
      ` ${order.number.toLowerCase()}`,
      order.number.slice(2),
      caller.phone,
      '097000 11122',
    ]) {
      expect(await listed({ query })).toEqual([order.id]);
    }
    for (const query of ['%', "'", '9'.repeat(60), '9600000000'])
      expect(await listed({ query })).toEqual([]);
  });

  it('moves many orders with a result for each, and records who did', async () => {
    const [good, gone] = [await placeOrder(buyer, [seed]), await placeOrder(buyer, [seed])];
    await buyer.post(`/orders/${gone.id}/cancel`);

    const { results } = await staff.post('/staff/orders/status', {
      ids: [gone.id, seed.id, good.id, good.id],
      status: 'confirmed',
    });

    expect(results).toEqual([
      { id: gone.id, refusal: 'order_moved' },
      { id: seed.id, refusal: 'not_found' },
      { id: good.id, refusal: null },
    ]);
    expect((await staff.get(`/staff/orders/${good.id}`)).events).toMatchObject([
      { status: 'placed', by: buyer.name },
      { status: 'confirmed', by: staff.name },
    ]);
  });

  it('skips no step, goes back none, and never places an unpaid order', async () => {
    const unpaid = await startPaying(await newPerson(server), [seed]);
    const placed = await placeOrder(buyer, [seed]);
    const out = await advanceOrder(
      buyer,
      staff,
      await placeOrder(buyer, [seed]),
      'out_for_delivery',
    );
    const moves = [
      [unpaid, 'placed'],
      [unpaid, 'confirmed'],
      [unpaid, 'cancelled'],
      [placed, 'shipped'],
      [placed, 'out_for_delivery'],
      [placed, 'delivered'],
      [placed, 'payment_failed'],
      [out, 'shipped'],
      [out, 'confirmed'],
    ];
    for (const [order, status] of moves) {
      expect((await move(order, status, { reason: 'duplicate' })).code).toBe('order_moved');
    }
  });

  it('cancels a parcel on the road only with a reason, which the buyer sees with their refund', async () => {
    const order = await advanceOrder(
      buyer,
      staff,
      await placePaidOrder(buyer, payments, [seed]),
      'out_for_delivery',
    );
    expect((await buyer.try.post(`/orders/${order.id}/cancel`)).code).toBe('too_late_to_cancel');
    expect((await move(order, 'cancelled', { reason: ' ' })).code).toBe('cancel_reason_needed');

    await move(order, 'cancelled', { reason: 'The bridge is under water' });
    const seen = await buyer.get(`/orders/${order.id}`);
    expect(seen).toMatchObject({ deliveryOtp: null, refunds: [{ amountPaise: order.totalPaise }] });
    expect(seen.events.at(-1)).toEqual({
      status: 'cancelled',
      reason: 'The bridge is under water',
      at: expect.any(String),
    });
  });

  it('takes lot numbers until the order is shipped', async () => {
    const order = await placeOrder(buyer, [seed]);
    const save = (lotNumber: string) =>
      staff.try.put(`/staff/orders/${order.id}/lots`, {
        lots: [{ productId: seed.id, lotNumber }],
      });
    await save(' OCT-26/114 ');
    await advanceOrder(buyer, staff, order, 'shipped');
    expect((await save('other')).code).toBe('order_moved');
    expect((await buyer.get(`/orders/${order.id}`)).items).toMatchObject([
      { lotNumber: 'OCT-26/114' },
    ]);
  });
});

describe('a phone order', () => {
  const newPlants = () =>
    newProduct(server, { category: 'tissue_culture', pricePaise: 1_800, stock: 2000 });
  const anOrder = (phone: string, productId: string, qty: number) => ({
    phone,
    address: anAddress,
    items: [{ productId, qty }],
    expectedTotalPaise: qty * 1_800,
  });

  it('sells an acre of plants to a new caller once, and remembers them for their next call', async () => {
    const [phone, plants] = [newPhone(), await newPlants()];
    const send = () =>
      staff.post('/staff/orders', anOrder(phone, plants.id, 1200), { 'idempotency-key': 'call' });

    const order = await send();
    expect(order).toMatchObject({
      status: 'placed',
      paymentMethod: 'cod',
      byPhone: true,
      totalPaise: 2_160_000,
      buyer: { phone },
      events: [{ by: staff.name }],
    });
    expect((await send()).id).toBe(order.id);
    expect(await server.stockOf(plants)).toEqual({ onHand: 800, held: 0 });
    expect(await staff.get(`/staff/callers?phone=${phone.slice(3)}`)).toMatchObject({
      name: anAddress.name,
      addresses: [anAddress],
    });
  });

  it("shows in a known farmer's app, and leaves their name and cart alone", async () => {
    const farmer = await newPerson(server, 'buyer', 'Kamla Devi');
    await farmer.put('/cart', { items: [{ productId: seed.id, qty: 1 }] });
    const { id } = await staff.post('/staff/orders', {
      ...anOrder(farmer.phone, seed.id, 1),
      expectedTotalPaise: 19_900,
    });

    expect((await farmer.get('/orders')).items).toMatchObject([{ id }]);
    expect((await farmer.get('/me')).name).toBe('Kamla Devi');
    expect((await farmer.get('/cart')).items).toHaveLength(1);
  });

  it('for more than is in stock is refused with what there is, and makes no account', async () => {
    const [phone, plants] = [newPhone(), await newPlants()];
    const { status, body } = await staff.try.post('/staff/orders', anOrder(phone, plants.id, 2001));
    expect([status, body.error.details.items]).toMatchObject([409, [{ qty: 2000 }]]);
    expect(await server.sql('select from users where phone = $1', [phone])).toEqual([]);
  });
});
