import { daysBetween, istDate } from '@halbeej/core/values/time';
import { beforeEach, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson } from '../../test/support/people';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');
beforeEach(() => server.sql('delete from zones').then(() => undefined));

const addZone = (name: string, prefixes: string[], days: number) =>
  staff.post('/staff/zones', { name, prefixes, days });

async function daysTo(pin: string) {
  const { etaDate } = await server.guest.get(`/delivery-estimate?pin=${encodeURIComponent(pin)}`);
  return etaDate && daysBetween(istDate(server.shop.now()), etaDate);
}

test('with no zones, every PIN is five days away', async () => {
  expect(await daysTo('791122')).toBe(5);
  expect(await server.guest.get('/delivery-estimate')).toMatchObject({ zoned: false });
});

test('the longest prefix wins, and a PIN outside every zone is not served', async () => {
  await addZone('North', ['2'], 6);
  await addZone('Across the river', ['261145'], 9);
  await addZone('Sitapur', ['२६१'], 0);
  expect(await Promise.all(['226001', '261 001', '261145', '800001'].map(daysTo))).toEqual([
    6,
    0,
    9,
    null,
  ]);
  expect(await server.guest.get('/delivery-estimate')).toEqual({ zoned: true, etaDate: null });
});

test('a prefix belongs to one zone, even when two are added at once', async () => {
  const replies = await Promise.all(
    ['One', 'Two'].map((name) =>
      staff.try.post('/staff/zones', { name, prefixes: ['261'], days: 2 }),
    ),
  );
  const { items } = await staff.get('/staff/zones');
  expect(items).toHaveLength(1);
  expect(replies.find(({ code }) => code)?.body.error).toMatchObject({
    code: 'prefix_taken',
    details: { prefix: '261', zone: items[0].name },
  });
});

test('editing replaces the prefixes, and an edit of a stale copy is refused', async () => {
  const zone = await addZone('Sitapur', ['261'], 2);
  await staff.put(`/staff/zones/${zone.id}`, { ...zone, prefixes: ['262', '262'], days: 3 });
  expect((await staff.try.put(`/staff/zones/${zone.id}`, zone)).code).toBe('stale_edit');
  expect([await daysTo('261001'), await daysTo('262001')]).toEqual([null, 3]);
});

test('removing the last zone serves every PIN again', async () => {
  const { id } = await addZone('Sitapur', ['261'], 2);
  await staff.delete(`/staff/zones/${id}`);
  expect(await daysTo('800001')).toBe(5);
  expect((await staff.try.delete(`/staff/zones/${id}`)).status).toBe(404);
});

test.each(['', '0', '2610011', '26*', '261-263'])('refuses the prefix "%s"', async (prefix) => {
  const reply = await staff.try.post('/staff/zones', { name: 'Odd', prefixes: [prefix], days: 2 });
  expect(reply.status).toBe(400);
});
