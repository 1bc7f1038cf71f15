import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { placeOrder } from '../../test/support/orders';
import { newPerson } from '../../test/support/people';
import { aProduct, newProduct } from '../../test/support/products';
import { recordChanges } from './record';

const server = await emptyShop();
const staff = await newPerson(server, 'staff', 'Meena Verma');
const raju = await newPerson(server, 'buyer', 'Raju');

const seed = await staff.post('/staff/products', aProduct());
await staff.put(`/staff/products/${seed.id}`, { ...seed, pricePaise: 14_000, mrpPaise: 16_000 });
const order = await placeOrder(await newPerson(server), [seed]);
await staff.post(`/staff/products/${seed.id}/stock`, {
  change: -4,
  reason: 'damaged',
  note: 'Rain',
});
await staff.post(`/staff/orders/${order.id}/status`, { status: 'confirmed' });
await staff.post('/staff/team', { phone: raju.phone, role: 'courier' });

const history = async (query = '') => (await staff.get(`/staff/history?${query}`)).items;
const kinds = async (query: string) =>
  (await history(query)).map(({ kind }: { kind: string }) => kind).sort();

test('staff read who changed what, newest first', async () => {
  const by = 'Meena Verma';
  expect((await history()).slice(0, 4)).toMatchObject([
    { kind: 'role', subject: { en: 'Raju' }, before: 'buyer', after: 'courier', by },
    { kind: 'order', subject: { en: order.number }, after: 'confirmed', by },
    {
      kind: 'stock',
      subject: seed.name,
      before: '99',
      after: '95',
      reason: 'damaged',
      note: 'Rain',
      by,
    },
    { kind: 'order', after: 'placed' },
  ]);
});

test('the history narrows to a kind or a product', async () => {
  expect(await kinds('kind=price')).toEqual(['mrp', 'price']);
  expect(await kinds('kind=order')).toEqual(['order', 'order']);
  await newProduct(server);
  expect(await kinds(`productId=${seed.id}`)).toEqual(['mrp', 'price', 'stock', 'stock']);
  expect(await kinds(`productId=${seed.id}&kind=stock`)).toEqual(['stock', 'stock']);
});

test('paging shows each entry once', async () => {
  const seen = [];
  for (let from = ''; ;) {
    const { items, nextCursor } = await staff.get(`/staff/history?limit=2${from}`);
    seen.push(...items);
    if (!nextCursor) break;
    from = `&cursor=${nextCursor}`;
  }
  expect(seen).toEqual(await history());
});

test('a deleted account leaves its entries, without its name', async () => {
  await server.sql('delete from users where id = $1', [raju.id]);
  expect(await history('kind=role')).toMatchObject([{ subject: null, after: 'courier' }]);
});

test('a large import records all of its changes', async () => {
  const { id } = await newProduct(server);
  const made = Array(10_000).fill({ kind: 'mrp', subjectId: id, before: '1', after: '2' });
  await server.shop.transaction((tx) =>
    recordChanges(tx, { id: staff.id, at: server.shop.now() }, made),
  );
  const counted = `select count(*)::int from changes where subject_id = $1 and kind = 'mrp'`;
  expect(await server.sql(counted, [id])).toEqual([{ count: 10_000 }]);
});
