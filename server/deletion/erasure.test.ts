import { DAY } from '@halbeej/core/values/time';
import { PushStandIn } from '@halbeej/dev-server/standIns/push';
import { UicStandIn } from '@halbeej/dev-server/standIns/uic';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/support/client';
import {
  deliveredOrder,
  placeOrder,
  placePaidOrder,
  readyToOrder,
} from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { anAddress, newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { paidRecharge } from '../../test/support/recharges';
import { askToRent, moveRental, newListing } from '../../test/support/rentals';
import { saveShopDetails } from '../../test/support/shopDetails';
import { tablesHolding } from '../../test/support/tablesHolding';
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
  expect(await tablesHolding(server, details)).toEqual([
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
  expect(await tablesHolding(server, details)).toEqual([]);
  expect(
    await server.sql(
      'select from uics union all select from recharges where sealed_number is not null',
    ),
  ).toEqual([]);
  // That a role was granted stays in the history, under an id that now leads nowhere.
  expect(await tablesHolding(server, [buyer.id])).toEqual(['changes']);
  await server.passTime(DAY);
  expect(await tablesHolding(server, details)).toEqual([]);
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
