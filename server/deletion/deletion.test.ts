import { HOUR } from '@halbeej/core/values/time';
import { UicStandIn } from '@halbeej/dev-server/standIns/uic';
import { expect, test } from 'vitest';
import {
  advanceOrder,
  placeOrder,
  placePaidOrder,
  readyToOrder,
  startPaying,
} from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { openRecharge } from '../../test/support/recharges';
import { askToRent, moveRental, newListing } from '../../test/support/rentals';
import { saveShopDetails } from '../../test/support/shopDetails';
import { tablesHolding } from '../../test/support/tablesHolding';

const server = await payingShop({ uic: new UicStandIn() });
const { staff, payments } = server;
await saveShopDetails(staff);
const seed = await newProduct(server, {
  pricePaise: 600_00,
  stock: 1000,
  hsn: '3105',
  gstRatePct: 5,
});

const report = (buyer, { id }, text) =>
  buyer.post('/tickets', { about: { kind: 'order', id }, problem: 'other', text });

test('deletion cancels what its preview lists, and the money still goes back', async () => {
  const buyer = await newPerson(server);
  const stock = await server.stockOf(seed);
  const earlier = await placePaidOrder(buyer, payments, [seed]);
  await buyer.post(`/orders/${earlier.id}/cancel`);
  const paid = await placePaidOrder(buyer, payments, [{ ...seed, qty: 2 }]);
  const cash = await advanceOrder(buyer, staff, await placeOrder(buyer, [seed]), 'confirmed');
  const rental = await askToRent(server, buyer, await newListing(staff), 1, 2);
  const ticket = await report(buyer, cash, 'When will it come?');

  expect(await buyer.get('/me/deletion')).toMatchObject({
    blockers: [],
    orders: [
      { number: paid.number, refundPaise: 1200_00 },
      { number: cash.number, refundPaise: 0 },
    ],
    rentals: [{ number: rental.number }],
    tickets: [{ number: ticket.number }],
    owedPaise: 600_00,
  });

  payments.faults.isDown = true;
  await buyer.delete('/me');
  await server.runJobs();
  payments.faults.clear();
  await server.passTime(HOUR);

  expect([server.paidOutOn(earlier), server.paidOutOn(paid)]).toEqual([[600_00], [1200_00]]);
  expect(await server.stockOf(seed)).toEqual(stock);
  expect((await staff.get(`/staff/orders/${cash.id}`)).status).toBe('cancelled');
  expect(await server.sql('select status from rentals where id = $1', [rental.id])).toEqual([
    { status: 'cancelled' },
  ]);
});

test('money that arrives after the account has gone is refunded', async () => {
  const buyer = await newPerson(server);
  const order = await startPaying(buyer, [seed]);
  await buyer.post(`/payments/${order.id}/report`, { outcome: 'cancelled' });
  await buyer.delete('/me');
  await payments.capture(order.reference);
  await payments.sendWebhook(order.reference);
  await server.runJobs();
  expect(server.paidOutOn(order)).toEqual([600_00]);
});

async function blockersOf(person) {
  const { status, body } = await person.try.delete('/me');
  expect(status).toBe(409);
  const { blockers } = await person.get('/me/deletion');
  expect(body.error.details).toEqual({ blockers });
  return blockers.map(({ kind }) => kind);
}

test.each(
  Object.entries({
    parcel_on_road: async (buyer) =>
      advanceOrder(buyer, staff, await placeOrder(buyer, [seed]), 'shipped'),
    payment_pending: (buyer) => startPaying(buyer, [seed]),
    async machine_in_use(buyer) {
      const rental = await askToRent(server, buyer, await newListing(staff), 1, 2);
      await moveRental(staff, rental, 'confirmed');
      server.clock.stopAt(`${rental.startDate}T09:00+05:30`);
      await moveRental(staff, rental, 'in_use');
    },
    async recharge_pending(buyer) {
      await buyer.post('/uic', { number: '123456789012' });
      await openRecharge(buyer);
    },
  }),
)('deletion is refused for %s, and cancels nothing', async (kind, begin) => {
  const buyer = await newPerson(server);
  const { id } = await placeOrder(buyer, [seed]);
  await begin(buyer);
  expect(await blockersOf(buyer)).toEqual([kind]);
  expect((await buyer.get(`/orders/${id}`)).status).toBe('placed');
});

test('a courier leaves only after delivering their parcels and handing in the cash', async () => {
  const [buyer, courier] = [await newPerson(server), await newPerson(server, 'courier')];
  const order = await advanceOrder(buyer, staff, await placeOrder(buyer, [seed]), 'shipped');
  await staff.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
  expect(await blockersOf(courier)).toEqual(['parcels_to_deliver']);
  await advanceOrder(buyer, staff, order, 'delivered');
  expect(await blockersOf(courier)).toEqual(['cash_in_hand']);
  await staff.post(`/staff/couriers/${courier.id}/cash`, { amountPaise: 600_00 });
  await courier.delete('/me');
  expect(await tablesHolding(server, [courier.id, courier.phone])).toEqual([]);
});

test('the last staff account cannot be deleted', async () => {
  await (await newPerson(server, 'staff')).delete('/me');
  expect((await staff.get('/me/deletion')).blockers).toEqual([{ kind: 'last_staff' }]);
  expect((await staff.try.delete('/me')).code).toBe('last_staff');
});

test.each([
  { first: 'ship', second: 'leave', codes: [undefined, 'deletion_blocked'], statuses: ['shipped'] },
  { first: 'leave', second: 'ship', codes: [undefined, 'order_moved'], statuses: ['cancelled'] },
  {
    first: 'order',
    second: 'leave',
    codes: [undefined, undefined],
    statuses: ['cancelled', 'cancelled'],
  },
  { first: 'leave', second: 'order', codes: [undefined, 'signed_out'], statuses: ['cancelled'] },
])(
  'no order is left without a buyer when "$first" races "$second"',
  async ({ first, second, codes, statuses }) => {
    const buyer = await newPerson(server);
    const { id } = await placeOrder(buyer, [seed]);
    const another = await readyToOrder(buyer, [seed]);
    const calls = {
      leave: () => buyer.try.delete('/me'),
      ship: () => staff.try.post(`/staff/orders/${id}/status`, { status: 'shipped' }),
      order: () => buyer.try.post('/orders', another),
    };
    await advanceOrder(buyer, staff, { id }, 'confirmed');

    const replies = await server.raceAt({ table: 'users', id: buyer.id }, [
      calls[first],
      calls[second],
    ]);
    expect(replies.map(({ code }) => code)).toEqual(codes);
    const orders = await server.sql('select status from orders where id >= $1', [id]);
    expect(orders.map(({ status }) => status)).toEqual(statuses);
  },
);
