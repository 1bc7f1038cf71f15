import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { anAddress, newPerson } from '../../test/support/people';
import { askToRent, newListing, newSupplier } from '../../test/support/rentals';

const server = await emptyShop();
const { guest } = server;
const staff = await newPerson(server, 'staff', 'Anita');
const unverified = await newSupplier(staff, { name: 'Balaji', verified: false });

for (const [en, district, fields] of [
  ['A', 'Sitapur'],
  ['B', 'Hardoi', { equipmentType: 'pump' }],
  ['C', 'SITAPUR', { equipmentType: 'pump' }],
  ['D', 'Karnal'],
  ['E', 'Sitapur'],
  ['Hidden', 'Nashik', { active: false }],
  ['Unverified', 'Lucknow', { supplierId: unverified.id }],
]) {
  await newListing(staff, { title: { en }, district, ...fields });
}

async function titles(client, path: string, cursor?: string) {
  const { items, nextCursor } = await client.get(cursor ? `${path}&cursor=${cursor}` : path);
  const page = items.map(({ title }) => title.en).join('');
  return nextCursor ? page + (await titles(client, path, nextCursor)) : page;
}

test('farmers see and filter only the open listings of verified suppliers', async () => {
  expect(await titles(guest, '/rental-listings?limit=2')).toBe('EDCBA');
  expect(await titles(guest, '/rental-listings?district=sitapur')).toBe('ECA');
  expect(await titles(guest, '/rental-listings?district=Sitapur&equipmentType=pump')).toBe('C');
  expect(await titles(guest, '/rental-listings?district=Lucknow')).toBe('');
  expect(await guest.get('/rental-filters')).toEqual({
    equipmentTypes: ['tractor', 'pump'],
    districts: ['Hardoi', 'Karnal', 'Sitapur'],
  });
});

test.each([1, 2, 3, 4, 20])(
  "the farmer's own district comes first, %i to a page",
  async (limit) => {
    const farmer = await newPerson(server);
    await farmer.post('/addresses', { ...anAddress, district: 'Hardoi' });
    expect(await titles(farmer, `/rental-listings?limit=${limit}`)).toBe('BEDCA');
    await farmer.put('/me/farm', { district: 'सीतापुर' });
    expect(await titles(farmer, `/rental-listings?limit=${limit}`)).toBe('ECADB');
  },
);

test('staff find hidden listings and unverified suppliers too', async () => {
  expect(await titles(staff, '/staff/rental-listings?search=nashik')).toBe('Hidden');
  expect(await titles(staff, '/staff/rental-listings?search=bala')).toBe('Unverified');
  expect((await staff.get('/staff/suppliers?search=bala')).items).toEqual([unverified]);
});

test('staff search by words in any order, and by a phone number as the app shows it', async () => {
  expect(await titles(staff, '/staff/rental-listings?search=Lucknow, unverified')).toBe(
    'Unverified',
  );
  const supplier = await newSupplier(staff, { phone: '+919415012345' });
  expect((await staff.get('/staff/suppliers?search=94150 12345')).items).toEqual([supplier]);
});

test('the history says who changed a daily rate', async () => {
  const listing = await newListing(staff, { active: false });
  await staff.put(`/staff/rental-listings/${listing.id}`, { ...listing, dailyRatePaise: 90_000 });
  expect((await staff.get('/staff/history?kind=price')).items).toMatchObject([
    { kind: 'daily_rate', subject: listing.title, before: '80000', after: '90000', by: 'Anita' },
  ]);
});

test('an edit made from an old copy is refused', async () => {
  const supplier = await newSupplier(staff);
  const listing = await newListing(staff, { supplierId: supplier.id, active: false });
  for (const [list, record] of [
    ['suppliers', supplier],
    ['rental-listings', listing],
  ]) {
    const path = `/staff/${list}/${record.id}`;
    await staff.put(path, { ...record, district: 'Agra' });
    expect((await staff.try.put(path, record)).code).toBe('stale_edit');
    expect(await staff.get(path)).toEqual({ ...record, district: 'Agra', version: 2 });
  }
});

test('a machine with rentals stays with its supplier', async () => {
  const [listing] = (await staff.get('/staff/rental-listings?search=karnal')).items;
  await askToRent(server, await newPerson(server), listing);
  const moved = await staff.try.put(`/staff/rental-listings/${listing.id}`, {
    ...listing,
    supplierId: unverified.id,
  });
  expect(moved.code).toBe('listing_has_rentals');
});
