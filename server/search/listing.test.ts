import { NewProduct } from '@halbeej/core/catalogue/productInput';
import { Sort } from '@halbeej/core/search/api';
import { searchCards } from '@halbeej/core/search/searchCards';
import { HOUR } from '@halbeej/core/values/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newOffer } from '../../test/support/offers';
import { aProduct } from '../../test/support/products';
import { createProducts } from '../catalogue/editing';
import { LONGEST_WALK } from './shelfQuery';

const server = await emptyShop();
const { shop, guest } = server;

function stock(length: number, fieldsOf: (n: number) => object) {
  const inputs = Array.from({ length }, (_, n) => NewProduct.parse(aProduct(fieldsOf(n))));
  return shop.transaction((tx) => createProducts(tx, { id: null, at: shop.now() }, inputs));
}

async function everyPage(search: object) {
  const cards = [];
  let cursor = null;
  do {
    const page = await guest.get(
      `/products?${new URLSearchParams({ limit: 100, ...search, ...(cursor && { cursor }) })}`,
    );
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

const idsOf = (cards: { id: string }[]) => cards.map(({ id }) => id);

test('any search, in pages of any size, gives what the app would find offline', async () => {
  const names = ['Wheat', 'Gehu', 'गेहूँ', 'Tomato', 'Tomato seed', 'Seedling tray', 'Wheatgrass'];
  const ids = await stock(84, (n) => ({
    name: { en: names[n % 7] },
    category: ['seeds', 'fertilizers', 'pesticides'][n % 3],
    brand: n % 4 ? 'Annapurna' : 'Dharti',
    suitableCrops: n % 5 ? [] : ['wheat'],
    pricePaise: 1000 * (1 + (n % 11)),
  }));
  await server.sql(
    `update products set rating_count = 3, rating_sum = 3 + price_paise / 1000 where id = any($1)`,
    [ids.slice(0, 40)],
  );
  await newOffer(server, { productIds: ids.slice(0, 50), discountPct: 50 });
  const all = await everyPage({});
  expect(idsOf(all)).toEqual(ids.toReversed());

  const price = fc.nat(22).map((n) => n * 500);
  const anySearch = fc.record(
    {
      query: fc.constantFrom('wheat', 'gehu beej', 'seed', 'tomoto', 'se', 'gehu ki dawai'),
      category: fc.constantFrom('seeds', 'pesticides'),
      brand: fc.constantFrom('Annapurna', 'dharti'),
      crop: fc.constant('wheat'),
      minPricePaise: price,
      maxPricePaise: price,
      minRating: fc.constantFrom(1, 2.7, 4),
      sort: fc.constantFrom(...Sort.options),
    },
    { noNullPrototype: true },
  );
  const someOf = anySearch.chain((search) =>
    fc.subarray(Object.entries(search), { maxLength: 4 }).map(Object.fromEntries),
  );
  await fc.assert(
    fc.asyncProperty(someOf, fc.integer({ min: 2, max: 25 }), async (search, limit) => {
      expect(idsOf(await everyPage({ ...search, limit }))).toEqual(
        idsOf(searchCards(all, search).items),
      );
    }),
    { numRuns: 150 },
  );
});

test('500 products of one price, rating and age each appear once under every sort', async () => {
  const ids = await stock(500, () => ({ category: 'tissue_culture', name: { en: 'Banana' } }));
  for (const sort of Sort.options) {
    const inOrder = sort === 'price_asc' ? ids : ids.toReversed();
    expect(idsOf(await everyPage({ sort, category: 'tissue_culture' }))).toEqual(inOrder);
    expect(idsOf(await everyPage({ sort, query: 'kela', limit: 70 }))).toEqual(inOrder);
  }
});

test('the price sort and filter follow an offer as it starts and ends', async () => {
  const [cheap, dear] = await stock(2, (n) => ({ brand: 'Mela', pricePaise: [600, 1000][n] }));
  const inHours = (hours: number) => new Date(+shop.now() + hours * HOUR).toISOString();
  await newOffer(server, {
    productIds: [dear],
    discountPct: 50,
    startsAt: inHours(1),
    endsAt: inHours(2),
  });
  const upTo700 = async () =>
    idsOf(await everyPage({ brand: 'Mela', sort: 'price_asc', maxPricePaise: 700 }));

  expect(await upTo700()).toEqual([cheap]);
  server.clock.advance(HOUR);
  expect(await upTo700()).toEqual([dear, cheap]);
  server.clock.advance(HOUR);
  expect(await upTo700()).toEqual([cheap]);
});

test('matches that lie behind thousands of other products are all found', async () => {
  const machine = (en: string, pricePaise: number) => ({
    category: 'machinery',
    name: { en },
    pricePaise,
  });
  const dear = await stock(600, (n) => machine('Harvester', 900_000 + n));
  await stock(LONGEST_WALK, () => machine('Sickle', 200));
  const [toy] = await stock(1, () => machine('Toy harvester', 100));

  expect(idsOf(await everyPage({ query: 'harvester', sort: 'price_asc' }))).toEqual([toy, ...dear]);
  expect(idsOf(await everyPage({ minPricePaise: 900_000 }))).toEqual(dear.toReversed());
});

test('a made-up cursor is refused, and one from another sort breaks nothing', async () => {
  expect((await guest.try.get('/products?cursor=abc')).status).toBe(400);
  for (const from of Sort.options) {
    const { nextCursor } = await guest.get(`/products?limit=1&sort=${from}`);
    for (const sort of Sort.options) {
      expect((await guest.try.get(`/products?sort=${sort}&cursor=${nextCursor}`)).status).toBe(200);
    }
  }
});
