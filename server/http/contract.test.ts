import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { anAddress, newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();

test('an address and a farm profile name their owner', async () => {
  const buyer = await newPerson(server);
  const records = [
    await buyer.get('/me/farm'),
    await buyer.put('/me/farm', { crops: ['wheat'] }),
    await buyer.post('/addresses', anAddress),
  ];
  expect(records.map(({ userId }) => userId)).toEqual([buyer.id, buyer.id, buyer.id]);
});

test('each live offer lists its own products', async () => {
  const staff = await newPerson(server, 'staff');
  const [wheat, urea] = [await newProduct(server), await newProduct(server)];
  const lists = [[wheat.id, urea.id].sort(), [urea.id], []];
  for (const productIds of lists) {
    await staff.post('/staff/offers', {
      title: { en: 'Rabi' },
      productIds,
      shopWide: productIds.length === 0,
      discountPct: 10,
      startsAt: '2000-01-01T00:00:00Z',
      endsAt: '2100-01-01T00:00:00Z',
    });
  }
  const { items } = await server.guest.get('/offers');
  expect(items.map(({ productIds }) => productIds).reverse()).toEqual(lists);
});

test('the API description shows how to upload, and where a token is optional', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const { content } = paths['/staff/products/import'].post.requestBody;
  expect(content['multipart/form-data'].schema).toMatchObject({
    required: ['file'],
    properties: { file: { type: 'string' }, columns: { type: 'object' } },
  });
  expect(paths['/recommendations'].get.security).toEqual([{ bearer: [] }, {}]);
  expect(paths['/cart'].get.security).toEqual([{ bearer: [] }]);
});
