import { deadlinesFrom } from '@halbeej/core/tickets/deadlines';
import { DAY, HOUR, MINUTE } from '@halbeej/core/values/time';
import { beforeEach, expect, test } from 'vitest';
import {
  advanceOrder,
  deliveredOrder,
  placeOrder,
  placePaidOrder,
} from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';
import { askToRent, newListing } from '../../test/support/rentals';

const server = await payingShop();
const { staff, payments } = server;
const seed = await newProduct(server, { pricePaise: 600_00, stock: 1000 });
beforeEach(async () => void (await server.sql('delete from tickets')));

const complaint = ({ id }, fields = {}) => ({
  about: { kind: 'order', id },
  problem: 'damaged',
  ...fields,
});
const close = ({ id }, fields = {}) =>
  staff.try.post(`/staff/tickets/${id}/close`, { text: 'Sorry.', ...fields });

async function aTicket(order = (buyer) => placePaidOrder(buyer, payments, [seed])) {
  const buyer = await newPerson(server);
  const bought = await order(buyer);
  return { buyer, order: bought, ticket: await buyer.post('/tickets', complaint(bought)) };
}

test('a buyer gets a ticket number, is told of each reply, and sees the refund arrive', async () => {
  const { buyer, order, ticket } = await aTicket();
  await advanceOrder(buyer, staff, order, 'delivered');
  expect(ticket).toMatchObject({ status: 'open', about: { number: order.number }, replies: [] });

  const reply = () => staff.post(`/staff/tickets/${ticket.id}/reply`, { text: 'We are checking.' });
  await reply();
  expect(await reply()).toMatchObject({ status: 'acknowledged', refundablePaise: 600_00 });
  await close(ticket, { refundPaise: 150_00 });
  await server.runJobs();

  expect(await buyer.get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'closed',
    replies: [{ text: 'We are checking.' }, { text: 'Sorry.' }],
    refund: { amountPaise: 150_00, status: 'processed' },
  });
  expect(server.paidOutOn(order)).toEqual([150_00]);
  expect(await server.noticesAbout(ticket)).toEqual([
    `We have your complaint ${ticket.number}`,
    `Complaint ${ticket.number} has a reply`,
    `Complaint ${ticket.number} is closed`,
  ]);
});

test('a report sent again gives the same ticket, and a different one waits for it', async () => {
  const { buyer, order, ticket } = await aTicket();
  expect((await buyer.post('/tickets', complaint(order))).id).toBe(ticket.id);
  const another = () => buyer.try.post('/tickets', complaint(order, { problem: 'late' }));
  expect((await another()).body.error).toMatchObject({
    code: 'ticket_already_open',
    details: { number: ticket.number },
  });
  await close(ticket);
  await another();
  expect((await buyer.get(`/tickets?aboutId=${order.id}`)).items).toMatchObject([
    { status: 'open' },
    { status: 'closed' },
  ]);
});

test('"something else" needs words, and nobody reports or reads for another buyer', async () => {
  const { buyer, order, ticket } = await aTicket();
  const wordless = complaint(order, { problem: 'other', text: ' ' });
  expect((await buyer.try.post('/tickets', wordless)).status).toBe(400);
  const stranger = await newPerson(server);
  expect((await stranger.try.post('/tickets', complaint(order))).status).toBe(404);
  expect((await stranger.try.get(`/tickets/${ticket.id}`)).status).toBe(404);
  expect((await stranger.get(`/tickets?aboutId=${order.id}`)).items).toEqual([]);
});

test('tickets and a cancellation together refund what was paid, and no more', async () => {
  const { buyer, order, ticket } = await aTicket();
  await close(ticket, { refundPaise: 400_00 });
  const second = await buyer.post('/tickets', complaint(order));
  expect((await close(second, { refundPaise: 200_01 })).body.error).toMatchObject({
    code: 'refund_too_large',
    details: { refundablePaise: 200_00 },
  });
  expect(await buyer.get(`/tickets/${second.id}`)).toMatchObject({ status: 'open', replies: [] });
  await buyer.post(`/orders/${order.id}/cancel`);
  expect((await close(second, { refundPaise: 1 })).code).toBe('refund_too_large');
  await server.runJobs();
  expect(server.paidOutOn(order)).toEqual([400_00, 200_00]);
});

test('two staff who close a ticket at once refund it once', async () => {
  const { buyer, order, ticket } = await aTicket();
  const closing = () => close(ticket, { refundPaise: 100_00 });
  const replies = await server.raceAt({ table: 'users', id: buyer.id }, [closing, closing]);
  expect(replies.map(({ code }) => code)).toEqual([undefined, 'ticket_closed']);
  await server.runJobs();
  expect(server.paidOutOn(order)).toEqual([100_00]);
});

test('cash is refunded only once it was collected, and is recorded with its reference', async () => {
  const refund = { refundPaise: 100_00, reference: 'UTR 4471' };
  const unpaid = await aTicket((buyer) => placeOrder(buyer, [seed]));
  expect((await close(unpaid.ticket, refund)).code).toBe('refund_too_large');

  const { ticket } = await aTicket((buyer) => deliveredOrder(buyer, staff, [seed]));
  expect((await close(ticket, { ...refund, reference: ' ' })).code).toBe('refund_reference_needed');
  expect((await close(ticket, refund)).body).toMatchObject({
    refund: { status: 'processed', reference: 'UTR 4471' },
    refundablePaise: 500_00,
  });
});

test('a rental can be reported, but its money was never the shop’s to refund', async () => {
  const buyer = await newPerson(server);
  const { id, number } = await askToRent(server, buyer, await newListing(staff), 1, 2);
  const ticket = await buyer.post('/tickets', { about: { kind: 'rental', id }, problem: 'late' });
  expect(ticket.about).toEqual({ kind: 'rental', id, number });
  expect((await close(ticket, { refundPaise: 1, reference: 'x' })).code).toBe('refund_too_large');
  expect((await close(ticket)).body).toMatchObject({ status: 'closed', refund: null });
});

test('the queue pages oldest first, and the dashboard counts each missed deadline', async () => {
  const [first, second, third] = [await aTicket(), await aTicket(), await aTicket()].map(
    ({ ticket }) => ticket,
  );
  await close(second);
  await staff.post(`/staff/tickets/${first.id}/reply`, { text: 'We are checking.' });

  const page = await staff.get('/staff/tickets?limit=1');
  const next = await staff.get(`/staff/tickets?limit=1&cursor=${page.nextCursor}`);
  expect([page, next]).toMatchObject([
    { items: [{ id: first.id }] },
    { items: [{ id: third.id }], nextCursor: null },
  ]);
  expect((await staff.get('/staff/tickets?show=closed')).items).toMatchObject([{ id: second.id }]);

  for (const [wait, late] of [
    [48 * HOUR - MINUTE, 0],
    [2 * MINUTE, 1],
    [29 * DAY, 2],
  ]) {
    server.clock.advance(wait);
    const { attention } = await staff.get('/staff/dashboard');
    expect(attention).toMatchObject({ waiting_tickets: 2, late_tickets: late });
  }
});

test.each([
  ['2027-01-31T10:00+05:30', '2027-02-28T10:00+05:30'],
  ['2027-03-01T00:30+05:30', '2027-04-01T00:30+05:30'],
])('a month from %s, by the Indian calendar, is %s', (from, to) => {
  expect(deadlinesFrom(new Date(from)).resolveBy).toEqual(new Date(to));
});
