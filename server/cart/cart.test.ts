import { describe, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();

const item = ({ id }: { id: string }, qty = 1) => ({ productId: id, qty });

const leaveInStock = ({ id }: { id: string }, units: number) =>
  server.sql('update stock_levels set on_hand = $2 where product_id = $1', [id, units]);

describe('a cart', () => {
  test('starts empty, and is kept for its buyer alone', async () => {
    const [buyer, neighbour] = [await newPerson(server), await newPerson(server)];
    const seed = await newProduct(server);

    const saved = await buyer.put('/cart', { items: [item(seed, 3)] });

    expect(saved).toMatchObject({
      items: [{ productId: seed.id, qty: 3, name: seed.name }],
      subtotalPaise: 45_000,
      discountPaise: 0,
      deliveryPaise: 4_900,
      totalPaise: 49_900,
    });
    expect(await buyer.get('/cart')).toEqual(saved);
    expect(await neighbour.get('/cart')).toMatchObject({ items: [], totalPaise: 0 });
    expect((await server.guest.try.get('/cart')).status).toBe(401);
  });

  test('of ten harvesters at ₹25,00,000 adds up', async () => {
    const buyer = await newPerson(server);
    const harvester = await newProduct(server, { pricePaise: 250_000_000 });
    expect(await buyer.put('/cart', { items: [item(harvester, 10)] })).toMatchObject({
      totalPaise: 2_500_000_000,
      cashAllowed: false,
    });
  });

  test('is cut to the stock, and says so once', async () => {
    const buyer = await newPerson(server);
    const seed = await newProduct(server, { stock: 2 });
    expect(await buyer.put('/cart', { items: [item(seed, 5)] })).toMatchObject({
      items: [{ qty: 2 }],
      adjustments: [{ requestedQty: 5, qty: 2 }],
    });
    expect(await buyer.get('/cart')).toMatchObject({ items: [{ qty: 2 }], adjustments: [] });
  });

  test('is not overwritten from a copy that is out of date', async () => {
    const buyer = await newPerson(server);
    const seed = await newProduct(server);
    const { version } = await buyer.get('/cart');
    await buyer.put('/cart', { items: [item(seed, 2)], version });

    expect((await buyer.try.put('/cart', { items: [], version })).code).toBe('stale_edit');
    expect((await buyer.get('/cart')).items).toMatchObject([{ qty: 2 }]);
  });
});

describe('what a cart refuses', () => {
  test.each([
    ['call_to_order', { category: 'tissue_culture' as const }],
    ['call_to_order', { callToOrder: true }],
    ['product_withdrawn', { active: false }],
  ])('%s for %o', async (code, fields) => {
    const buyer = await newPerson(server);
    const product = await newProduct(server, fields);
    expect(await buyer.try.put('/cart', { items: [item(product)] })).toMatchObject({
      status: 422,
      code,
    });
    expect((await buyer.get('/cart')).adjustments).toEqual([]);
  });

  test('odd quantities, a repeated product and an unknown one', async () => {
    const buyer = await newPerson(server);
    const seed = await newProduct(server);
    const statusOf = async (...items: object[]) => (await buyer.try.put('/cart', { items })).status;

    for (const qty of [0, -1, 1.5, 11]) expect(await statusOf(item(seed, qty))).toBe(400);
    expect(await statusOf(item(seed, 10), item({ id: seed.id.toUpperCase() }))).toBe(400);
    expect(await statusOf(item({ id: crypto.randomUUID() }))).toBe(404);
  });
});

test('lines that sold out or were withdrawn are shown, cost nothing and block nothing', async () => {
  const buyer = await newPerson(server);
  const [seed, urea, sprayer] = await Promise.all([
    newProduct(server),
    newProduct(server),
    newProduct(server),
  ]);
  await buyer.put('/cart', { items: [item(seed), item(urea, 2), item(sprayer)] });
  await leaveInStock(urea, 0);
  await server.sql('update products set active = false where id = $1', [sprayer.id]);

  expect(
    await buyer.put('/cart', { items: [item(seed, 4), item(urea, 2), item(sprayer)] }),
  ).toMatchObject({
    items: [item(seed, 4)],
    adjustments: [
      { ...item(urea, 0), onSale: true },
      { ...item(sprayer, 0), onSale: false },
    ],
    totalPaise: 60_000,
  });

  await leaveInStock(urea, 50);
  expect((await buyer.get('/cart')).items).toMatchObject([item(seed, 4), item(urea, 2)]);
});
