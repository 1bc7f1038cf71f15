import { DAY, HOUR } from '@halbeej/core/values/time';
import { PushStandIn } from '@halbeej/dev-server/standIns/push';
import { UicStandIn } from '@halbeej/dev-server/standIns/uic';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/support/client';
import {
  advanceOrder,
  deliveredOrder,
  placeOrder,
  placePaidOrder,
  readyToOrder,
  startPaying,
} from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { anAddress, newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { openRecharge, paidRecharge } from '../../test/support/recharges';
import { askToRent, moveRental, newListing } from '../../test/support/rentals';
import { saveShopDetails } from '../../test/support/shopDetails';
import { TEXT_DELIVERY_CODE } from '../delivery/code';
import { SEND_PUSH } from '../notifications/push';

const push = new PushStandIn();
const server = await payingShop({ uic: new UicStandIn(), push });
const { staff, payments, guest } = server;
await saveShopDetails(staff);
const seed = await newProduct(server, {
  pricePaise: 600_00,
  stock: 1000,
  hsn: '3105',
  gstRatePct: 5,
});

const report = (buyer, { id }, text) =>
  buyer.post('/tickets', { about: { kind: 'order', id }, problem: 'other', text });

/** The tables, in any schema, where some row holds one of these texts. */
async function tablesHolding(texts) {
  const tables = await server.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const holding = [];
  for (const { name } of tables) {
    const rows = await server.sql(`select from ${name} as row where row::text ilike any($1)`, [
      patterns,
    ]);
    if (rows.length > 0) holding.push(name.replace('public.', ''));
  }
  return holding;
}

test('no table holds a deleted buyer’s details, the tax records stand, and the number starts afresh', async () => {
  const buyer = await newPerson(server, 'buyer', 'Zorawar चौहान');
  const digits = buyer.phone.slice(3);
  const card = '731942860517';
  const address = {
    ...anAddress,
    name: buyer.name,
    phone: '+919733355577',
    line: 'Peepalwali Gali',
    landmark: 'Old Stepwell',
  };
  const device = 'token-of-a-phone';
  const details = [
    device,
    'Zorawar',
    'चौहान',
    digits,
    '9733355577',
    'Peepalwali',
    'Stepwell',
    card,
  ];
  const gossip = `Zorawar, ${digits}`;

  const { id: addressId } = await buyer.post('/addresses', address);
  await buyer.put('/me/farm', { crops: ['wheat'], district: 'Sitapur' });
  await buyer.put('/me/device', { token: device });
  await buyer.post('/uic', { number: card });
  await paidRecharge(buyer, payments);
  await server.runJobs();

  const delivered = await deliveredOrder(buyer, staff, [seed]);
  await buyer.post('/reviews', {
    productId: seed.id,
    orderId: delivered.id,
    stars: 5,
    text: gossip,
  });
  const ticket = await report(buyer, delivered, gossip);
  await staff.post(`/staff/tickets/${ticket.id}/close`, {
    text: gossip,
    refundPaise: 100_00,
    reference: `${digits}@upi`,
  });
  const calledOff = await placeOrder(buyer, [seed]);
  await staff.post(`/staff/orders/${calledOff.id}/status`, { status: 'cancelled', reason: gossip });
  await placePaidOrder(buyer, payments, [seed]);
  await buyer.post('/orders', await readyToOrder(buyer, [seed]), { 'idempotency-key': 'first' });
  await buyer.put('/cart', { items: [{ productId: seed.id, qty: 1 }] });

  const listing = await newListing(staff);
  const { id: refusedId, startDate, endDate } = await askToRent(server, buyer, listing, 1, 2);
  await staff.post(`/staff/rentals/${refusedId}/status`, { status: 'rejected', note: gossip });
  const rental = await buyer.post('/rentals', {
    listingId: listing.id,
    startDate,
    endDate,
    addressId,
  });
  await moveRental(staff, rental, 'confirmed');
  await staff.post('/staff/team', { phone: buyer.phone, role: 'courier' });

  const books = async () => {
    const { number, totalPaise, refunds, status, addressSnapshot } = await staff.get(
      `/staff/orders/${delivered.id}`,
    );
    const documents = await server.sql(
      'select * from tax_documents where order_id = $1 order by id',
      [delivered.id],
    );
    return {
      number,
      totalPaise,
      status,
      documents,
      state: addressSnapshot.state,
      refunded: refunds[0].amountPaise,
    };
  };
  const before = await books();
  expect(await tablesHolding(details)).toEqual([
    'addresses',
    'devices',
    'notifications',
    'order_events',
    'orders',
    'refunds',
    'rental_events',
    'rentals',
    'reviews',
    'ticket_replies',
    'tickets',
    'users',
  ]);

  const queued = await server.sql('select task_identifier as task from graphile_worker.jobs');
  expect(queued).toEqual(
    expect.arrayContaining([{ task: SEND_PUSH }, { task: TEXT_DELIVERY_CODE }]),
  );
  push.collect(device);

  expect(await buyer.delete('/me')).toMatchObject({ id: buyer.id, phone: buyer.phone });
  expect(await tablesHolding(details)).toEqual([]);
  expect(
    await server.sql(
      'select from uics union all select from recharges where sealed_number is not null',
    ),
  ).toEqual([]);
  // That a role was granted stays in the history, under an id that now leads nowhere.
  expect(await tablesHolding([buyer.id])).toEqual(['changes']);
  await server.passTime(DAY);
  expect(await tablesHolding(details)).toEqual([]);
  expect([...push.collect(device), ...server.sms.sentTo(buyer.phone)]).toEqual([]);
  for (const list of ['orders', 'rentals', 'recharges', 'refunds', 'history', 'dashboard']) {
    expect(JSON.stringify(await staff.get(`/staff/${list}`)), list).not.toContain(digits);
  }
  expect(
    await server.sql('select last_error from graphile_worker.jobs where attempts > 0'),
  ).toEqual([]);

  expect(await books()).toEqual(before);
  expect(before.documents.map(({ kind }) => kind)).toEqual(['invoice', 'credit_note']);
  for (const { id } of before.documents) {
    expect(String(await staff.get(`/invoices/${id}/pdf`))).toMatch(/^%PDF/);
  }
  expect((await guest.get(`/products/${seed.id}`)).ratingCount).toBe(0);
  expect((await buyer.try.get('/me')).status).toBe(401);

  await guest.post('/auth/otp/request', { phone: buyer.phone });
  const { code } = server.sms.sentTo(buyer.phone)[0].variables;
  const { token, needsName } = await guest.post('/auth/otp/verify', { phone: buyer.phone, code });
  const newcomer = apiClient(server.app, token);
  expect(needsName).toBe(true);
  expect((await newcomer.get('/uic')).last4).toBeNull();
  for (const list of [
    'orders',
    'addresses',
    'cart',
    'rentals',
    'tickets',
    'notifications',
    'uic/recharges',
  ]) {
    expect((await newcomer.get(`/${list}`)).items, list).toEqual([]);
  }
});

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
  expect(await tablesHolding([courier.id, courier.phone])).toEqual([]);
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
