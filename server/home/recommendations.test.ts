import { DAY } from '@halbeej/core/values/time';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newOffer } from '../../test/support/offers';
import { deliveredOrder, placeOrder } from '../../test/support/orders';
import { newPerson, type Person } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();
const { guest, clock } = server;
const staff = await newPerson(server, 'staff');

afterEach(() => server.sql('truncate products, offers, orders cascade'));

async function recommended(person: Pick<Person, 'get'>): Promise<string[][]> {
  const { items } = await person.get('/recommendations');
  return items.map(({ id, reason }: { id: string; reason: { kind: string } }) => [id, reason.kind]);
}

async function rate(rated: { id: string; stars: number }[]) {
  const critic = await newPerson(server);
  const { id: orderId } = await deliveredOrder(critic, staff, rated);
  for (const { id, stars } of rated)
    await critic.post('/reviews', { productId: id, orderId, stars });
}

test('a guest gets the deals, then the newest whatever their rating, and nothing sold out', async () => {
  clock.stopAt(clock.now());
  const [deal, rated, newest] = [
    await newProduct(server),
    await newProduct(server),
    await newProduct(server),
  ];
  await newProduct(server, { stock: 0 });
  await newOffer(server, { productIds: [deal.id], isDealOfDay: true });
  await rate([{ id: rated.id, stars: 5 }]);
  expect(await recommended(guest)).toEqual([
    [deal.id, 'deal'],
    [newest.id, 'new'],
    [rated.id, 'new'],
  ]);
});

test('buying counts in orders that were not cancelled, and a category for 90 days', async () => {
  const twice = await newProduct(server, { category: 'fertilizers' });
  const manyUnits = await newProduct(server, { category: 'seeds' });
  const cancelled = await newProduct(server, { category: 'pesticides' });
  const buyer = await newPerson(server);
  await placeOrder(buyer, [twice, { ...manyUnits, qty: 5 }]);
  await placeOrder(buyer, [twice]);
  await buyer.post(`/orders/${(await placeOrder(buyer, [cancelled, manyUnits])).id}/cancel`);

  clock.advance(89 * DAY);
  expect(await recommended(buyer)).toEqual([
    [twice.id, 'bought_often'],
    [manyUnits.id, 'category'],
    [cancelled.id, 'new'],
  ]);
  clock.advance(2 * DAY);
  expect(await recommended(buyer)).toEqual([
    [twice.id, 'bought_often'],
    [cancelled.id, 'new'],
    [manyUnits.id, 'new'],
  ]);
});

test('the top ten are those that scoring every product would give', async () => {
  clock.stopAt(clock.now());
  const someCrops = fc.subarray(['wheat', 'rice', 'maize', 'onion'] as const, { maxLength: 2 });
  const aPlan = fc.record({
    category: fc.constantFrom('seeds', 'fertilizers'),
    suitableCrops: someCrops,
    suitableSoils: fc.subarray(['alluvial', 'black', 'red'] as const, { maxLength: 1 }),
    stock: fc.constantFrom(0, 500, 500, 500),
    stars: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 2, 4, 5),
    isDeal: fc.constantFrom(true, ...Array<boolean>(15).fill(false)),
  });
  const products = [];
  for (const plan of fc.sample(fc.noBias(aPlan), 160)) {
    products.push({ ...plan, ...(await newProduct(server, { ...plan, pricePaise: 100 })) });
  }
  const inStock = products.filter(({ stock }) => stock > 0).reverse();
  await rate(inStock.filter(({ stars }) => stars > 0));
  const productIds = products.filter(({ isDeal }) => isDeal).map(({ id }) => id);
  await newOffer(server, { productIds, isDealOfDay: true });

  const aSoil = fc.constantFrom('alluvial', 'black', 'clay', null);
  const someOrders = fc.array(fc.subarray(inStock.slice(-4), { minLength: 1, maxLength: 2 }), {
    maxLength: 2,
  });
  await fc.assert(
    fc.asyncProperty(someCrops, aSoil, someOrders, async (crops, soilType, orders) => {
      const buyer = await newPerson(server);
      await buyer.put('/me/farm', { crops, soilType });
      for (const goods of orders) await placeOrder(buyer, goods);

      const bought = orders.flat();
      const scored = inStock.map((product) => {
        const match =
          3 * +crops.some((crop) => product.suitableCrops.includes(crop)) +
          2 * +product.suitableSoils.some((soil) => soil === soilType);
        const score =
          match +
          2 * +bought.some(({ category }) => category === product.category) +
          3 * +(bought.filter(({ id }) => id === product.id).length >= 2) +
          +product.isDeal;
        return { id: product.id, score, match, rating: score > 0 ? product.stars : 0 };
      });
      scored.sort((a, b) => b.score - a.score || b.match - a.match || b.rating - a.rating);
      expect((await recommended(buyer)).map(([id]) => id)).toEqual(
        scored.slice(0, 10).map(({ id }) => id),
      );
    }),
    { numRuns: 30 },
  );
});
