import { Sort } from '@halbeej/core/search/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson } from '../../test/support/people';
import { aProduct, newProduct } from '../../test/support/products';
import { startTestServer } from '../../test/support/server';
import { NewProduct } from '@halbeej/core/catalogue/productInput';
import { createProduct } from '../catalogue/editing';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');

const shelf = {
  wheat: { name: { en: 'Wheat seed HD-2967', hi: 'गेहूँ का बीज HD-2967' } },
  durum: { name: { en: 'Durum wheat HI 8759' }, brand: "O'Neil & Sons\\" },
  onion: { name: { en: 'Nasik Red', hi: 'नासिक लाल प्या\u095b' } },
  tomato: { name: { en: 'Tomato Lalima' } },
  gourd: { name: { en: 'Bitter gourd' } },
  paddy: { name: { en: 'Basmati paddy' } },
  coriander: { name: { en: 'Dhaniya' } },
  urea: { category: 'fertilizers', name: { en: 'Urea' }, suitableCrops: ['wheat'] },
  npk: { category: 'fertilizers', name: { en: 'NPK 19:19:19' } },
  otherNpk: { category: 'fertilizers', name: { en: 'NPK 12:32:16' }, packSize: '19 kg' },
  nutrients: { category: 'fertilizers', name: { en: 'Hydroponic A & B' } },
  weedkiller: {
    category: 'pesticides',
    name: { en: '2,4-D 58% SL' },
    suitableCrops: ['wheat'],
    specs: [
      { key: { en: 'Controls' }, value: { en: 'Bathua and wild mustard' } },
      { key: { en: 'Do not mix with' }, value: { en: 'Clodinafop' } },
    ],
  },
  rakshak: {
    category: 'pesticides',
    name: { en: 'Rakshak' },
    activeIngredient: { en: 'Carbendazim 50% WP' },
  },
  tractor: {
    category: 'machinery',
    name: { en: 'Mini tractor' },
    packSize: '1 पीस',
    brand: 'Balwan',
  },
  tiller: { category: 'machinery', name: { en: 'Power tiller' }, brand: 'BALWAN' },
  filler: { category: 'machinery', name: { en: 'Bag filler' }, pricePaise: 100 },
};
const keyOf = new Map();
for (const [key, fields] of Object.entries(shelf)) {
  keyOf.set((await newProduct(server, fields)).id, key);
}

const url = (query: string, more = {}) => `/products?${new URLSearchParams({ query, ...more })}`;

async function found(query: string, more = {}, client = server.guest) {
  const { items } = await client.get(url(query, more));
  return items.map(({ id, name }) => keyOf.get(id) ?? name.en);
}

async function edit(id: string, change: object) {
  await staff.put(`/staff/products/${id}`, {
    ...(await staff.get(`/staff/products/${id}`)),
    ...change,
  });
}

test.each([
  ['गेहूं|गेहूँ|गेंहू|gehu|gehoon|gehu beej|wheat seeds|whe|गेह', 'durum wheat'],
  ['प्या\u095b|प्याज\u093c|प्याज|pyaz|onions', 'onion'],
  ['tamatar ke seeds|टमाटर का बीज|tamat|tomato l', 'tomato'],
  ['karela|bittergourd', 'gourd'],
  ['dhan|rice|चावल', 'paddy'],
  ['कीटनाशक|kit nashak|dawai|pesticides', 'rakshak weedkiller'],
  ['gehu ki dawai|बथुआ की दवा|2,4-D|2 4 d|24d|२,४-डी', 'weedkiller'],
  ['यूरिया|uria|gehu ke liye khad', 'urea'],
  ['ट्रैक्टर|बलवान mini', 'tractor'],
  ['19:19:19|19-19-19|npk 19 19 19|१९:१९:१९|191919', 'npk'],
  ['HD 2967|hd2967|एचडी २९६७', 'wheat'],
  ['50%|carbendazim', 'rakshak'],
  ['a & b', 'nutrients'],
])('%s find %s without a correction', async (queries, keys) => {
  for (const query of queries.split('|')) {
    expect((await found(query)).sort().join(' '), query).toBe(keys);
    expect((await server.guest.get(url(query))).corrections, query).toBeUndefined();
  }
});

test.each(['asdfgh', 'कखगघ', '%%', '__', "':*|!", 'hd 2968', 'hd 296', '12:16:32', 'urea xqzv'])(
  '%s finds nothing',
  async (query) => {
    expect(await server.guest.get(url(query))).toEqual({ items: [], nextCursor: null });
  },
);

test('a pesticide is not found by the crop that its weed is named for, or by a warning', async () => {
  expect(await found('sarson ki dawai')).toEqual([]);
  expect(await found('clodinafop')).toEqual([]);
});

test('peas are not pieces', async () => {
  expect(await found('peas')).toEqual([]);
  expect(await found('1 piece')).toEqual(['tractor']);
});

test('the reply says which word was corrected', async () => {
  const { items, corrections } = await server.guest.get(url('Tomoto seeds'));
  expect(items.map(({ id }) => keyOf.get(id))).toEqual(['tomato']);
  expect(corrections).toEqual([{ typed: 'tomoto', used: 'tomato' }]);
});

test.each([
  ['wheta fertilizer', 'urea', 'wheta'],
  ['gegu ki dawai', 'weedkiller', 'gegu'],
  ['gehu ki dawao', 'weedkiller', 'dawao'],
  ['tamatar beeh', 'tomato', 'beeh'],
])('%s finds %s, correcting only %s', async (query, key, slip) => {
  expect(await found(query)).toEqual([key]);
  const { corrections } = await server.guest.get(url(query));
  expect(new Set(corrections.map(({ typed }) => typed))).toEqual(new Set([slip]));
});

test.each(Sort.options)('a guess never joins a real match, sorted by %s', async (sort) => {
  expect(await found('tiller', { sort })).toEqual(['tiller']);
  expect(await found('tiller', { sort, maxPricePaise: 100 })).toEqual([]);
});

test('the word as typed comes first, then its meaning, its completions and its category', async () => {
  const names = ['Gobar khad', 'Bio fertilizer', 'Khadi bag'];
  const made = [];
  for (const en of names) made.push(await newProduct(server, { name: { en } }));
  expect(await found('khad')).toEqual([...names, 'nutrients', 'otherNpk', 'npk', 'urea']);
  for (const { id } of made) await edit(id, { active: false });
});

test('a zero byte or an endless query is refused, and no other text breaks a search', async () => {
  expect((await server.guest.try.get('/products?query=a%00b')).status).toBe(400);
  expect((await server.guest.try.get(url('a'.repeat(301)))).status).toBe(400);
  const text = fc.oneof(fc.string({ maxLength: 100 }), fc.string({ unit: 'grapheme' }));
  await fc.assert(
    fc.asyncProperty(text, async (typed) => {
      const brands = `/brands?${new URLSearchParams({ startsWith: typed, cursor: typed })}`;
      for (const path of [url(typed), url(`wheat ${typed}`), url('', { brand: typed }), brands]) {
        expect((await server.guest.try.get(path)).status).toBe(200);
      }
    }),
  );
});

test('a brand is listed and filtered whatever its case or punctuation', async () => {
  const first = await server.guest.get('/brands?limit=2');
  const rest = await server.guest.get(`/brands?cursor=${first.nextCursor}`);
  expect([first.items, rest.items]).toEqual([['Annapurna', 'BALWAN'], [shelf.durum.brand]]);
  expect((await server.guest.get('/brands?category=pesticides')).items).toEqual(['Annapurna']);
  expect((await server.guest.get('/brands?startsWith=ba')).items).toEqual(['BALWAN']);
  expect(await found('', { brand: 'balwan' })).toEqual(['tiller', 'tractor']);
  expect(await found('gehu', { brand: shelf.durum.brand })).toEqual(['durum']);
});

test("a staff edit is searchable at once, on another server's side too", async () => {
  const other = await startTestServer(server.databaseUrl);
  try {
    const { id } = await staff.post('/staff/products', aProduct({ name: { en: 'Marigild' } }));
    expect(await found('marigild', {}, other.guest)).toEqual(['Marigild']);

    await edit(id, { name: { en: 'Marigold' } });
    expect(await found('genda', {}, other.guest)).toEqual(['Marigold']);
    expect((await other.guest.get(url('marigild'))).corrections).toEqual([
      { typed: 'marigild', used: 'marigold' },
    ]);

    await edit(id, { active: false });
    expect(await found('marigold', {}, other.guest)).toEqual([]);
  } finally {
    await other.close();
  }
});

test('a product is saved while an unfinished import holds the same words', async () => {
  const fields = { name: { en: 'Quinoa wheat' }, brand: 'Andes' };
  const author = { id: null, at: server.shop.now() };
  const ids = await server.shop.transaction(async (tx) => [
    await createProduct(tx, author, NewProduct.parse(aProduct(fields))),
    (await newProduct(server, fields)).id,
  ]);
  for (const [withdrawn, id] of ids.entries()) {
    expect(await found('quinoa')).toHaveLength(2 - withdrawn);
    await edit(id, { active: false });
  }
  expect((await server.guest.get('/brands?startsWith=andes')).items).toEqual([]);
});
