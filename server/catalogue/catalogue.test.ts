import { NewProduct } from '@halbeej/core/catalogue/productInput';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newOffer } from '../../test/support/offers';
import { placeOrder } from '../../test/support/orders';
import { newPerson } from '../../test/support/people';
import { aProduct, newProduct } from '../../test/support/products';
import { createProducts } from './editing';

const server = await emptyShop();
const { guest, shop } = server;
const staff = await newPerson(server, 'staff');

const add = (fields?: Parameters<typeof aProduct>[0]) =>
  staff.post('/staff/products', aProduct(fields));
const listed = async (query: string) =>
  (await staff.get(`/staff/products?${query}`)).items.map((item: { id: string }) => item.id);

test('a guest sees the label, the maker and the other packs that are on sale', async () => {
  const family = { category: 'pesticides', familyKey: 'neem' } as const;
  const label = {
    maker: 'Hariyali Agro, Indore',
    toxicity: 'green',
    activeIngredient: { en: 'Azadirachtin 0.15%' },
    dosePerAcre: { amount: 400, unit: 'ml' },
  } as const;
  const small = await add({ ...family, ...label, specs: [{ key: 'Form', value: 'Liquid' }] });
  const large = await add({ ...family, packSize: '1 L', pricePaise: 50_000 });
  const withdrawn = await add({ ...family, active: false });
  const { endsAt } = await newOffer(server, { productIds: [large.id] });

  expect(await guest.get(`/products/${small.id}`)).toMatchObject({
    ...label,
    specs: [{ key: { en: 'Form' }, value: { en: 'Liquid' } }],
    stock: 100,
    ratingAvg: null,
    otherPacks: [{ id: large.id, packSize: '1 L', salePricePaise: 45_000, offerEndsAt: endsAt }],
  });
  expect((await guest.try.get(`/products/${withdrawn.id}`)).status).toBe(404);
  expect((await guest.get('/home')).newArrivals).toMatchObject([
    { id: large.id },
    { id: small.id },
  ]);
  expect((await staff.get('/home')).recommended).toMatchObject([
    { id: large.id },
    { id: small.id },
  ]);
});

test('tissue culture is always ordered by phone', async () => {
  expect((await add({ category: 'tissue_culture', callToOrder: false })).callToOrder).toBe(true);
});

test('a price above the MRP, a taken SKU and a picture never uploaded are refused', async () => {
  await add({ sku: 'wh-1' });
  const refusal = async (fields: object) =>
    (await staff.try.post('/staff/products', aProduct(fields))).code;
  expect(await refusal({ pricePaise: 200, mrpPaise: 100 })).toBe('malformed');
  expect(await refusal({ sku: 'WH-1' })).toBe('sku_taken');
  expect(await refusal({ images: ['/media/0123456789abcdef'] })).toBe('unknown_picture');
  expect([await refusal({ sku: '' }), await refusal({ sku: ' ' })]).toEqual([undefined, undefined]);
});

test('of two edits made on the same copy, one is saved and recorded and the other refused', async () => {
  const product = await add();
  const edit = () =>
    staff.try.put(`/staff/products/${product.id}`, { ...product, pricePaise: 14_000 });
  const replies = await Promise.all([edit(), edit()]);

  expect(replies.map(({ code }) => code).sort()).toEqual(['stale_edit', undefined]);
  expect((await guest.get(`/products/${product.id}`)).salePricePaise).toBe(14_000);
  expect(
    await server.sql(
      'select kind, before, after, author_id from changes where subject_id = $1 order by id',
      [product.id],
    ),
  ).toEqual([
    { kind: 'stock', before: '0', after: '100', author_id: staff.id },
    { kind: 'price', before: '15000', after: '14000', author_id: staff.id },
  ]);
});

test('saving a Hindi name keeps the units sold meanwhile, and a stale count is refused', async () => {
  const opened = await add({ stock: 10, name: { en: 'Gram seed' } });
  const path = `/staff/products/${opened.id}`;
  await placeOrder(await newPerson(server), [{ id: opened.id, qty: 3 }]);

  const name = { en: 'Gram seed', hi: 'चने का बीज' };
  expect(await staff.put(path, { ...opened, name })).toMatchObject({ name, stock: 7 });

  const count = { change: 2, reason: 'counted', expectedOnHand: opened.onHand };
  expect(await staff.try.post(`${path}/stock`, count)).toMatchObject({
    status: 409,
    code: 'stock_moved',
  });
  expect((await staff.post(`${path}/stock`, { change: 5, reason: 'received' })).stock).toBe(12);
});

test('a delivery of stock that is sent twice under one key is added once', async () => {
  const { id } = await newProduct(server, { stock: 5 });
  const path = `/staff/products/${id}/stock`;
  const receive = () =>
    staff.post(path, { change: 20, reason: 'received' }, { 'idempotency-key': 'truck-1' });
  await receive();
  expect((await receive()).onHand).toBe(25);
  expect((await staff.try.post(path, { change: -26, reason: 'damaged' })).code).toBe(
    'stock_out_of_range',
  );
});

test('staff find products by words, SKU and what needs attention', async () => {
  const complete = { brand: 'Dharti', hsn: '3102', gstRatePct: 5 };
  const low = await add({
    ...complete,
    stock: 3,
    sku: 'UR-45',
    name: { en: 'Urea 46%', hi: 'यूरिया' },
  });
  const english = await add({ ...complete, name: { en: 'Zinc sulphate', hi: '' } });
  const untaxed = await add({ brand: 'Dharti' });
  const hidden = await add({ brand: 'Dharti', active: false, stock: 0 });

  expect(await listed('query=urea+dharti')).toEqual([low.id]);
  expect(await listed('query=ur-45')).toEqual([low.id]);
  expect(await listed('query=%25')).toEqual([low.id]);
  expect(await listed(`query=${encodeURIComponent('यूरिया')}`)).toEqual([low.id]);
  expect(await listed('query=dharti&flag=low_stock')).toEqual([low.id]);
  expect(await listed('query=dharti&flag=missing_hindi')).toEqual([english.id]);
  expect(await listed('query=dharti&flag=no_gst')).toEqual([untaxed.id]);
  expect(await listed('query=dharti&flag=inactive')).toEqual([hidden.id]);
  expect(await listed(`query=dharti&limit=2&cursor=${untaxed.id}`)).toEqual([english.id, low.id]);
});

test('products added in bulk each get their own price and stock', async () => {
  const inputs = Array.from({ length: 1001 }, (_, row) =>
    NewProduct.parse(aProduct({ pricePaise: 100 + row, stock: row })),
  );
  const ids = await shop.transaction((tx) =>
    createProducts(tx, { id: null, at: shop.now() }, inputs),
  );
  for (const row of [0, 999, 1000]) {
    expect(await guest.get(`/products/${ids[row]}`)).toMatchObject({
      salePricePaise: 100 + row,
      stock: row,
    });
  }
});
