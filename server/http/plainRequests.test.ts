import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { placeOrder } from '../../test/support/orders';
import { anAddress, newPerson } from '../../test/support/people';
import { aProduct, newProduct } from '../../test/support/products';

const server = await emptyShop();
const buyer = await newPerson(server);
const staff = await newPerson(server, 'staff');
const seed = await newProduct(server, { suitableCrops: ['wheat'] });

const idsAt = async (path) => (await server.guest.get(path)).items.map(({ id }) => id);

test.for(['application/json', 'application/x-www-form-urlencoded'])(
  'a client that says %s and sends nothing can cancel and delete',
  async (type) => {
    const headers = { 'content-type': type };
    const order = await placeOrder(buyer, [seed]);
    const address = await buyer.post('/addresses', anAddress);

    expect(await buyer.post(`/orders/${order.id}/cancel`, undefined, headers)).toMatchObject({
      status: 'cancelled',
    });
    expect(await buyer.delete(`/addresses/${address.id}`, undefined, headers)).toEqual({});
    expect((await buyer.try.post('/addresses', undefined, headers)).code).toBe('malformed');
  },
);

test('null in an optional field is the same as leaving it out', async () => {
  const blanks = { description: null, images: null, specs: null, active: null };
  expect(await staff.post('/staff/products', aProduct(blanks))).toMatchObject({
    description: { en: '' },
    images: [],
    specs: [],
    active: true,
  });
  expect(await buyer.patch('/me', { name: 'Sita Devi', language: null })).toMatchObject({
    name: 'Sita Devi',
    language: 'en',
  });
});

test('crops, soils, states and categories may be given by name, in any letter case', async () => {
  const farm = { crops: ['WHEAT', 'Pigeon pea', 'paddy', 'wheat'], soilType: 'Alluvial' };
  expect(await buyer.put('/me/farm', farm)).toMatchObject({
    crops: ['wheat', 'pigeon_pea', 'rice'],
    soilType: 'alluvial',
  });
  expect(await buyer.post('/addresses', { ...anAddress, state: 'jammu & kashmir' })).toMatchObject({
    state: 'Jammu and Kashmir',
  });
  expect(await idsAt('/products?category=Seeds&crop=Wheat')).toEqual([seed.id]);
});

test('a refusal names only the fields that could not be understood', async () => {
  const { body } = await staff.try.post(
    '/staff/products',
    aProduct({ brand: null, images: null, suitableCrops: ['Wheat', 'Punjab', null] }),
  );
  expect(body.error.details.fields.map(({ path }) => path)).toEqual([
    'brand',
    'suitableCrops.1',
    'suitableCrops.2',
  ]);
});

test('a blank filter filters nothing', async () => {
  expect(await idsAt('/products?maxPricePaise=')).toContain(seed.id);
  expect(await idsAt('/products?category=&sort=&cursor=&limit=')).toContain(seed.id);
});

test('an offer may run from long ago until far ahead', async () => {
  const { id } = await newProduct(server);
  await staff.post('/staff/offers', {
    title: { en: 'Always' },
    productIds: [id],
    discountPct: 10,
    startsAt: '1970-01-01T00:00:00Z',
    endsAt: '2999-12-31T23:59:59Z',
  });
  expect((await server.guest.get(`/products/${id}`)).salePricePaise).toBe(13_500);
});

test('recommendations are paged like every other list', async () => {
  await Promise.all([newProduct(server), newProduct(server)]);
  const all = await idsAt('/recommendations');
  const { items, nextCursor } = await server.guest.get('/recommendations?limit=2');
  expect(items.map(({ id }) => id)).toEqual(all.slice(0, 2));
  expect(await idsAt(`/recommendations?cursor=${nextCursor}`)).toEqual(all.slice(2));
});
