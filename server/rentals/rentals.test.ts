import { afterEach, beforeEach, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { brokenInvariants } from '../../test/support/invariants';
import { untilBlocked } from '../../test/support/locks';
import { anAddress, newPerson } from '../../test/support/people';
import { askToRent, moveRental, newListing } from '../../test/support/rentals';
import { closeRentalsOf, openRentalsOf } from './leaving';
import { rejectUnanswered } from './move';

const server = await emptyShop();
const [staff, colleague] = [
  await newPerson(server, 'staff', 'Anita'),
  await newPerson(server, 'staff'),
];
const [asha, ravi] = [await newPerson(server), await newPerson(server)];

beforeEach(() => server.clock.stopAt('2027-03-01T10:00:00+05:30'));
afterEach(async () => expect(await brokenInvariants(server.shop.pool)).toEqual([]));

const inMarch = ({ id }, first: number, last: number) => ({
  listingId: id,
  startDate: `2027-03-${first}`,
  endDate: `2027-03-${last}`,
});
const tryMove = (who, { id }, status: string) =>
  who.try.post(`/staff/rentals/${id}/status`, { status });
const lastEvent = async ({ id }) => (await staff.get(`/staff/rentals/${id}`)).events.at(-1);

/** Holds the machine until every call waits for it, so that they run together and in this order. */
async function raceFor(listing, ...calls) {
  const running = [];
  await server.shop.transaction(async (tx) => {
    await tx.execute(`select from rental_listings where id = '${listing.id}' for update`);
    for (const call of calls) await untilBlocked(server, running.push(call()));
  });
  return Promise.all(running);
}

test('a rental keeps its dates, its price and the address that it was asked with', async () => {
  const [farmer, tractor] = [await newPerson(server), await newListing(staff)];
  const address = await farmer.post('/addresses', anAddress);
  const { id } = await farmer.post('/rentals', inMarch(tractor, 10, 12));
  await farmer.delete(`/addresses/${address.id}`);
  await staff.put(`/staff/rental-listings/${tractor.id}`, { ...tractor, dailyRatePaise: 90_000 });

  expect(await farmer.get(`/rentals/${id}`)).toMatchObject({
    ...inMarch(tractor, 10, 12),
    days: 3,
    totalPaise: 440_000,
    status: 'requested',
    addressSnapshot: anAddress,
    supplier: { phone: null },
  });
  const atOldPrice = { ...inMarch(tractor, 10, 12), expectedTotalPaise: 440_000 };
  expect((await ravi.try.post('/rentals', atOldPrice)).body.error).toMatchObject({
    code: 'rental_price_changed',
    details: { totalPaise: 470_000 },
  });
});

test('at 00:30 in India it is too late to rent for that day', async () => {
  const tractor = await newListing(staff);
  server.clock.stopAt('2027-03-10T00:30:00+05:30');
  expect(await asha.try.post('/rentals', inMarch(tractor, 10, 12))).toMatchObject({
    status: 422,
    code: 'rental_too_soon',
  });
  expect(await asha.try.post('/rentals', inMarch(tractor, 12, 11))).toMatchObject({
    status: 422,
    code: 'rental_ends_before_start',
  });
  expect((await asha.post('/rentals', inMarch(tractor, 11, 12))).startDate).toBe('2027-03-11');
});

test('a request sent twice is one rental', async () => {
  const [farmer, tractor] = [await newPerson(server), await newListing(staff)];
  const send = (last: number) =>
    farmer.try.post('/rentals', inMarch(tractor, 10, last), { 'idempotency-key': 'once' });
  const [first, second] = await Promise.all([send(12), send(12)]);
  expect(second.body).toEqual(first.body);
  expect((await send(13)).code).toBe('idempotency_key_reused');
  expect((await farmer.get('/rentals')).items).toHaveLength(1);
});

test("another farmer's rental and address are not found", async () => {
  const tractor = await newListing(staff);
  const { id } = await askToRent(server, asha, tractor);
  const { id: addressId } = await asha.post('/addresses', anAddress);
  expect((await ravi.try.get(`/rentals/${id}`)).status).toBe(404);
  expect((await ravi.try.post(`/rentals/${id}/cancel`)).status).toBe(404);
  expect((await ravi.try.post('/rentals', { ...inMarch(tractor, 10, 12), addressId })).status).toBe(
    404,
  );
});

test('of two confirmations that share a day, one wins', async () => {
  const tractor = await newListing(staff);
  const hers = await asha.post('/rentals', inMarch(tractor, 10, 12));
  const his = await ravi.post('/rentals', inMarch(tractor, 12, 14));
  const later = await ravi.post('/rentals', inMarch(tractor, 13, 14));

  const replies = await raceFor(
    tractor,
    () => tryMove(staff, hers, 'confirmed'),
    () => tryMove(colleague, his, 'confirmed'),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 409]);
  expect(await lastEvent(his)).toMatchObject({ status: 'rejected', reason: 'days_taken' });
  const [{ body }] = (await ravi.get('/notifications')).items;
  expect(body.en).toMatch(/^Red tractor \(12\W+14 March\): Those days went/);
  expect(body.hi).toMatch(/^लाल ट्रैक्टर \(12.+14 मार्च\)/);

  await moveRental(staff, later, 'confirmed');
  expect((await server.guest.get(`/rental-listings/${tractor.id}`)).taken).toEqual([
    { startDate: '2027-03-10', endDate: '2027-03-12' },
    { startDate: '2027-03-13', endDate: '2027-03-14' },
  ]);
});

test('a request that arrives during a confirmation is refused, until the days are freed', async () => {
  const tractor = await newListing(staff);
  const hers = await asha.post('/rentals', inMarch(tractor, 10, 12));
  const ask = () => ravi.try.post('/rentals', inMarch(tractor, 12, 12));
  const [, late] = await raceFor(tractor, () => tryMove(staff, hers, 'confirmed'), ask);
  expect(late.code).toBe('rental_days_taken');

  await asha.post(`/rentals/${hers.id}/cancel`);
  expect((await asha.post(`/rentals/${hers.id}/cancel`)).events).toHaveLength(3);
  expect((await ask()).status).toBe(200);
});

test('the database itself refuses two bookings for a single day', async () => {
  const tractor = await newListing(staff);
  await asha.post('/rentals', inMarch(tractor, 10, 10));
  await ravi.post('/rentals', inMarch(tractor, 10, 10));
  await expect(
    server.sql(`update rentals set status = 'confirmed' where listing_id = $1`, [tractor.id]),
  ).rejects.toThrow('rentals_never_double_booked');
});

test('a rental goes out and comes back with its deposit, and the farmer hears of each step', async () => {
  const tractor = await newListing(staff);
  const rental = await askToRent(server, asha, tractor);
  const returnDeposit = () => staff.try.post(`/staff/rentals/${rental.id}/deposit-return`);
  const owed = async () => (await staff.get('/staff/rentals?queue=deposit_owed')).items;
  expect((await tryMove(staff, rental, 'in_use')).code).toBe('rental_moved');

  await moveRental(staff, rental, 'confirmed');
  const confirmed = await asha.get(`/rentals/${rental.id}`);
  expect(confirmed.supplier.phone).toBe('+919811122233');
  expect(JSON.stringify(confirmed)).not.toContain('Anita');

  const [, cancel] = await raceFor(
    tractor,
    () => tryMove(staff, rental, 'in_use'),
    () => asha.try.post(`/rentals/${rental.id}/cancel`),
  );
  expect([cancel.status, (await returnDeposit()).status]).toEqual([409, 409]);

  await moveRental(staff, rental, 'returned');
  expect(await lastEvent(rental)).toMatchObject({ status: 'returned', by: 'Anita' });
  expect(await owed()).toMatchObject([{ id: rental.id }]);
  await Promise.all([returnDeposit(), returnDeposit()]);
  expect(await owed()).toEqual([]);

  const told = await server.sql('select title from notifications where about_id = $1 order by id', [
    rental.id,
  ]);
  expect(told.map(({ title }) => title.en)).toEqual([
    'Rental confirmed',
    'Machine handed over',
    'Machine returned',
    'Deposit returned',
  ]);
});

test('the dashboard counts a machine that is overdue, and then its deposit', async () => {
  const rental = await asha.post('/rentals', inMarch(await newListing(staff), 10, 12));
  const attention = async () => (await staff.get('/staff/dashboard')).attention;
  await moveRental(staff, rental, 'confirmed', 'in_use');
  server.clock.stopAt('2027-03-12T23:59:00+05:30');
  expect(await attention()).toMatchObject({ overdue_machines: 0, owed_deposits: 0 });
  server.clock.stopAt('2027-03-13T00:00:00+05:30');
  expect(await attention()).toMatchObject({ overdue_machines: 1, owed_deposits: 0 });
  await moveRental(staff, rental, 'returned');
  expect(await attention()).toMatchObject({ overdue_machines: 0, owed_deposits: 1 });
});

test('a request still unanswered on its first day is rejected', async () => {
  const tractor = await newListing(staff);
  const due = await asha.post('/rentals', inMarch(tractor, 10, 12));
  const next = await ravi.post('/rentals', inMarch(tractor, 11, 12));
  server.clock.stopAt('2027-03-10T00:00:00+05:30');
  expect((await tryMove(staff, due, 'confirmed')).code).toBe('rental_lapsed');

  await rejectUnanswered(server.shop);
  expect(await lastEvent(due)).toMatchObject({ status: 'rejected', reason: 'unanswered' });
  expect((await lastEvent(next)).status).toBe('requested');
});

test('a supplier who loses verification vanishes, with requests rejected and bookings flagged', async () => {
  const tractor = await newListing(staff);
  const booking = await moveRental(staff, await askToRent(server, asha, tractor), 'confirmed');
  const request = await askToRent(server, ravi, tractor, 10);
  const path = `/staff/suppliers/${tractor.supplierId}`;
  const supplier = await staff.get(path);

  const [unverified, late] = await raceFor(
    tractor,
    () => staff.put(path, { ...supplier, verified: false }),
    () => ravi.try.post('/rentals', inMarch(tractor, 20, 21)),
  );
  expect([unverified.verifiedAt, late.status]).toEqual([null, 404]);
  expect((await server.guest.try.get(`/rental-listings/${tractor.id}`)).status).toBe(404);
  expect(await lastEvent(request)).toMatchObject({
    status: 'rejected',
    reason: 'supplier_unverified',
  });
  expect((await staff.get('/staff/rentals?queue=flagged')).items).toMatchObject([
    { id: booking.id, status: 'confirmed' },
  ]);
  expect((await staff.get('/staff/dashboard')).attention.flagged_rentals).toBe(1);

  await staff.put(path, { ...unverified, verified: true });
  expect((await staff.get('/staff/rentals?queue=flagged')).items).toEqual([]);
});

test('the queue pages through requests by their first day, and the dashboard counts them', async () => {
  const tractor = await newListing(staff);
  for (const first of [9, 3, 3, 6]) await askToRent(server, asha, tractor, first);
  const queue = '/staff/rentals?queue=requested';
  const { items } = await staff.get(`${queue}&limit=100`);
  const starts = items.map(({ startDate }) => startDate);
  expect(starts).toEqual(starts.toSorted());

  const first = await staff.get(`${queue}&limit=2`);
  const rest = await staff.get(`${queue}&limit=100&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toEqual(items);
  expect((await staff.get('/staff/dashboard')).attention.rental_requests).toBe(items.length);
});

test("staff find a rental by its number or the farmer's phone, as a caller says them", async () => {
  const [farmer, tractor] = [await newPerson(server), await newListing(staff)];
  const { id, number } = await askToRent(server, farmer, tractor);
  for (const search of [number, `r ${number.slice(1)}`, number.slice(1), farmer.phone.slice(3)]) {
    expect((await staff.get(`/staff/rentals?search=${search}`)).items).toMatchObject([{ id }]);
  }
  expect((await staff.get('/staff/rentals?search=nobody')).items).toEqual([]);
});

test("a leaving farmer's rentals are cancelled and blanked, but not while they have a machine", async () => {
  const [farmer, tractor] = [await newPerson(server), await newListing(staff)];
  await farmer.post('/addresses', anAddress);
  const out = await moveRental(
    staff,
    await askToRent(server, farmer, tractor),
    'confirmed',
    'in_use',
  );
  const asked = await askToRent(server, farmer, tractor, 10);
  const close = () =>
    server.shop.transaction((tx) => closeRentalsOf(tx, farmer.id, server.shop.now()));
  expect(await openRentalsOf(server.shop.db, farmer.id)).toMatchObject({
    cancellable: [{ id: asked.id }],
    hasMachineInUse: true,
  });
  expect(await close()).toBe('machine_in_use');

  await staff.post(`/staff/rentals/${out.id}/status`, { status: 'returned', note: 'From Rampur' });
  expect(await close()).toBe('closed');
  const { items } = await farmer.get('/rentals');
  expect(items.map(({ status }) => status)).toEqual(['cancelled', 'returned']);
  expect(JSON.stringify(items)).not.toContain('Rampur');
});
