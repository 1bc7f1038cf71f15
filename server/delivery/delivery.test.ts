import { DAY, MINUTE } from '@halbeej/core/values/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceOrder, placeOrder, placePaidOrder, wrongCode } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson, type Person } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await payingShop();
const { staff, payments } = server;
const seed = await newProduct(server);

let buyer: Person;
let courier: Person;
beforeEach(async () => {
  buyer = await newPerson(server);
  courier = await newPerson(server, 'courier', 'Imran Khan');
});

async function onTheRoad(placed?: { id: string }) {
  const { id } = await advanceOrder(
    buyer,
    staff,
    placed ?? (await placeOrder(buyer, [seed])),
    'shipped',
  );
  await staff.post('/staff/orders/courier', { ids: [id], courierId: courier.id });
  await courier.post(`/courier/parcels/${id}/start`);
  return read({ id });
}

const read = ({ id }: { id: string }) => buyer.get(`/orders/${id}`);
const enter = ({ id }: { id: string }, otp: string) =>
  courier.try.post(`/courier/parcels/${id}/deliver`, { otp });
const miss = async (order: { id: string }) =>
  (await enter(order, wrongCode((await read(order)).deliveryOtp))).body.error.details.triesLeft;

describe('the delivery code', () => {
  it('goes to the buyer in the app and by SMS, and never to staff or the courier', async () => {
    const order = await onTheRoad();
    await server.runJobs();
    expect(order).toMatchObject({
      deliveryOtp: expect.stringMatching(/^\d{4}$/),
      courier: { name: 'Imran Khan', phone: courier.phone },
    });
    expect(server.sms.sentTo(buyer.phone)).toMatchObject([
      { variables: { code: order.deliveryOtp, order: order.number } },
    ]);

    const seenAtWork = JSON.stringify([
      await staff.get(`/staff/orders/${order.id}`),
      await staff.get('/staff/orders'),
      await courier.get('/courier/parcels'),
      await staff.post(`/staff/orders/${order.id}/code`),
    ]);
    expect(seenAtWork).toContain(order.number);
    expect(seenAtWork).not.toMatch(/otp|"\d{4}"/i);
  });

  it('is texted again when the gateway was busy', async () => {
    await onTheRoad();
    server.sms.outcome = 'try_later';
    await server.runJobs();
    server.sms.outcome = 'accepted';
    await server.passTime(MINUTE);
    await server.passTime(DAY);
    expect(server.sms.sentTo(buyer.phone)).toHaveLength(1);
  });

  it('is the only way to delivered, and may be typed in Devanagari', async () => {
    const order = await onTheRoad();
    const path = `/staff/orders/${order.id}/status`;
    expect((await staff.try.post(path, { status: 'delivered' })).code).toBe('delivery_code_needed');
    expect(await miss(order)).toBe(4);
    expect((await read(order)).status).toBe('out_for_delivery');

    const otp = [...order.deliveryOtp].map((digit) => '०१२३४५६७८९'[digit]).join(' ');
    await staff.post(path, { status: 'delivered', otp });
    expect(await read(order)).toMatchObject({
      status: 'delivered',
      paymentState: 'paid',
      deliveryOtp: null,
      courier: null,
    });
  });

  it('locks after five misses, however often it was resent, until staff issue a new one', async () => {
    const order = await onTheRoad();
    expect([await miss(order), await miss(order)]).toEqual([4, 3]);
    await staff.post(`/staff/orders/${order.id}/code`);
    expect([await miss(order), await miss(order), await miss(order)]).toEqual([2, 1, 0]);

    await courier.post(`/courier/parcels/${order.id}/fail`, { reason: 'nobody_home' });
    await courier.post(`/courier/parcels/${order.id}/start`);
    const locked = (await read(order)).deliveryOtp;
    expect(await enter(order, locked)).toMatchObject({ status: 429, code: 'delivery_code_locked' });

    await staff.post(`/staff/orders/${order.id}/code`);
    expect((await enter(order, locked)).code).toBe('delivery_code_wrong');
    expect((await enter(order, (await read(order)).deliveryOtp)).status).toBe(200);
  });

  it('allows only five guesses that are sent together', async () => {
    const order = await onTheRoad();
    const guesses = Array.from(
      { length: 7 },
      () => () => enter(order, wrongCode(order.deliveryOtp)),
    );
    const replies = await server.raceAt({ table: 'users', id: buyer.id }, guesses);
    expect(replies.filter((reply) => reply.code === 'delivery_code_wrong')).toHaveLength(5);
  });
});

describe('a courier', () => {
  it('sees and handles only their own parcels', async () => {
    const order = await onTheRoad();
    const other = await newPerson(server, 'courier');
    expect((await other.get('/courier/parcels')).items).toEqual([]);
    const handover = { otp: order.deliveryOtp };
    expect((await other.try.post(`/courier/parcels/${order.id}/deliver`, handover)).status).toBe(
      404,
    );
    expect((await buyer.try.post(`/courier/parcels/${order.id}/deliver`, handover)).status).toBe(
      403,
    );
    expect((await courier.try.post(`/staff/orders/${order.id}/code`)).status).toBe(403);
    expect((await courier.try.get('/staff/orders')).status).toBe(403);
  });

  it('who finds nobody at home sends the order back to shipped, and the buyer is told why', async () => {
    const order = await onTheRoad();
    await courier.post(`/courier/parcels/${order.id}/fail`, { reason: 'nobody_home' });
    const { events, deliveryOtp } = await read(order);
    expect([events.at(-1), deliveryOtp]).toMatchObject([
      { status: 'shipped', reason: 'nobody_home' },
      null,
    ]);
    expect((await server.noticesAbout(order)).at(-1)).toBe(
      `We could not deliver order ${order.number}`,
    );
    expect((await enter(order, order.deliveryOtp)).code).toBe('order_moved');

    const parcels = async () => (await courier.get('/courier/parcels')).items;
    expect(await parcels()).toMatchObject([{ failedBecause: 'nobody_home' }]);
    await courier.post(`/courier/parcels/${order.id}/start`);
    expect(await parcels()).toMatchObject([{ failedBecause: null }]);
  });

  it("sees today's deliveries, and until tomorrow night what was cancelled in the van", async () => {
    server.clock.stopAt('2027-03-08T06:00:00Z');
    const [delivered, cancelled] = [await onTheRoad(), await onTheRoad()];
    const neverShipped = await placeOrder(buyer, [seed]);
    await staff.post('/staff/orders/courier', { ids: [neverShipped.id], courierId: courier.id });
    await enter(delivered, delivered.deliveryOtp);
    for (const { id } of [cancelled, neverShipped]) {
      await staff.post(`/staff/orders/${id}/status`, { status: 'cancelled', reason: 'duplicate' });
    }

    const ended = async (who = courier) => (await who.get('/courier/parcels')).ended;
    const { id, number, addressSnapshot } = delivered;
    expect(await ended()).toEqual([
      expect.objectContaining({ id: cancelled.id, status: 'cancelled' }),
      { id, number, name: addressSnapshot.name, status: 'delivered', collectPaise: 19_900 },
    ]);
    expect(await ended(await newPerson(server, 'courier'))).toEqual([]);
    server.clock.advance(DAY);
    expect(await ended()).toMatchObject([{ id: cancelled.id }]);
    server.clock.advance(DAY);
    expect(await ended()).toEqual([]);
  });

  it('holds the cash of cash orders until staff have counted all of it in', async () => {
    server.clock.stopAt('2027-03-10T06:00:00Z');
    const paid = await onTheRoad(await placePaidOrder(buyer, payments, [seed]));
    const [first, second] = [await onTheRoad(), await onTheRoad()];
    const round = () => courier.get('/courier/parcels');
    expect((await round()).items).toMatchObject([
      { collectPaise: 0 },
      { collectPaise: 19_900 },
      { collectPaise: 19_900 },
    ]);

    await enter(paid, paid.deliveryOtp);
    await enter(first, first.deliveryOtp);
    expect((await staff.get('/staff/couriers')).items).toContainEqual(
      expect.objectContaining({ id: courier.id, openParcels: 1, cashInHandPaise: 19_900 }),
    );
    server.clock.advance(DAY);
    await enter(second, second.deliveryOtp);
    expect(await round()).toMatchObject({
      items: [],
      collectedTodayPaise: 19_900,
      cashInHandPaise: 39_800,
    });

    const handIn = (amountPaise: number) =>
      staff.try.post(`/staff/couriers/${courier.id}/cash`, { amountPaise });
    expect((await handIn(19_900)).code).toBe('cash_changed');
    expect((await handIn(39_800)).status).toBe(200);
    expect(await round()).toMatchObject({ collectedTodayPaise: 19_900, cashInHandPaise: 0 });
  });

  it('has their open parcels found on the board by their number', async () => {
    const [delivered, open] = [await onTheRoad(), await onTheRoad()];
    await enter(delivered, delivered.deliveryOtp);
    const { items } = await staff.get(`/staff/orders?query=${courier.phone.slice(3)}`);
    expect(items).toMatchObject([{ id: open.id }]);
  });

  it('who loses the role stays listed while they hold cash, and gets no more parcels', async () => {
    const order = await onTheRoad();
    await enter(order, order.deliveryOtp);
    await server.sql(`update users set role = 'buyer' where id = $1`, [courier.id]);

    expect((await staff.get('/staff/couriers')).items).toContainEqual(
      expect.objectContaining({ id: courier.id, isActive: false, cashInHandPaise: 19_900 }),
    );
    const { id } = await placeOrder(buyer, [seed]);
    const { results } = await staff.post('/staff/orders/courier', {
      ids: [id],
      courierId: courier.id,
    });
    expect(results).toEqual([{ id, refusal: 'not_a_courier' }]);
  });
});
