import { unitDiscount } from '@halbeej/core/catalogue/price';
import { NewProduct } from '@halbeej/core/catalogue/productInput';
import { DAY, HOUR } from '@halbeej/core/values/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { anOffer, newOffer } from '../../test/support/offers';
import { newPerson } from '../../test/support/people';
import { aProduct, newProduct } from '../../test/support/products';
import { createProduct } from '../catalogue/editing';
import { dropPastPrices } from './reprice';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');
const { guest, clock, shop } = server;

const shown = async ({ id }: { id: string }) => (await guest.get(`/products/${id}`)).salePricePaise;
const inDays = (days: number) => new Date(+shop.now() + days * DAY).toISOString();

test('a deal of the day holds until midnight IST and not a second longer', async () => {
  clock.stopAt('2027-03-10T04:00:00Z');
  const { id } = await newProduct(server);
  const deal = await staff.post(
    '/staff/offers',
    anOffer(server, { productIds: [id], isDealOfDay: true, discountPct: 20 }),
  );
  expect(deal).toMatchObject({ endsAt: '2027-03-10T18:30:00.000Z', productIds: [id] });

  clock.stopAt('2027-03-10T18:29:59Z');
  expect((await guest.get('/deals')).items).toMatchObject([{ id, salePricePaise: 12_000 }]);
  expect((await guest.get('/offers')).items).toMatchObject([{ id: deal.id }]);

  clock.stopAt('2027-03-10T18:30:00Z');
  expect((await guest.get('/deals')).items).toEqual([]);
  expect((await guest.get(`/offers/${deal.id}/products`)).items).toMatchObject([
    { id, salePricePaise: 15_000, dealEndsAt: null },
  ]);
});

test('at every start and end of overlapping offers, the best single one sets the price', async () => {
  const origin = Date.parse('2027-04-01T00:00:00Z');
  const at = (hour: number) => new Date(origin + hour * HOUR).toISOString();
  const aPlan = fc.record({
    discountPct: fc.integer({ min: 1, max: 90 }),
    start: fc.integer({ min: -2, max: 3 }),
    hours: fc.integer({ min: 1, max: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 5000 }),
      fc.array(aPlan, { minLength: 1, maxLength: 4 }),
      async (pricePaise, plans) => {
        clock.stopAt(at(0));
        const product = await newProduct(server, { pricePaise });
        const offers = [];
        for (const { discountPct, start, hours } of plans) {
          const period = { startsAt: at(start), endsAt: at(start + hours) };
          offers.push(await newOffer(server, { productIds: [product.id], discountPct, ...period }));
        }
        const turns = offers.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt].map(Date.parse));
        for (const moment of turns
          .flatMap((turn) => [turn - 1, turn])
          .filter((time) => time >= origin)) {
          const now = new Date(moment).toISOString();
          clock.stopAt(now);
          const live = offers.filter(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
          const best = Math.max(0, ...live.map(({ discountPct }) => discountPct));
          expect(await shown(product)).toBe(pricePaise - unitDiscount(pricePaise, best));
        }
      },
    ),
    { numRuns: 25, examples: [[1999, [{ discountPct: 50, start: 0, hours: 1 }]]] },
  );
});

test('a coupon is listed but changes no shelf price, and its code is taken in any case', async () => {
  const product = await newProduct(server);
  const coupon = (couponCode: string) =>
    staff.try.post('/staff/offers', anOffer(server, { productIds: [product.id], couponCode }));
  await coupon(' rabi 10 ');
  expect((await guest.get('/offers')).items[0].couponCode).toBe('RABI10');
  expect(await shown(product)).toBe(15_000);
  expect((await coupon('Rabi10')).code).toBe('coupon_taken');
});

test('an offer needs products that exist, or the shop-wide switch', async () => {
  const refusal = async (fields: object) =>
    (await staff.try.post('/staff/offers', anOffer(server, fields))).code;
  expect(await refusal({ productIds: [] })).toBe('malformed');
  expect(await refusal({ productIds: [staff.id] })).toBe('unknown_product');
  expect(await refusal({ shopWide: true, isDealOfDay: true, couponCode: 'X' })).toBe(
    'deal_with_coupon',
  );
});

test('editing an offer reprices the products that leave and join it, and ending it restores them', async () => {
  const [leaves, joins] = [await newProduct(server), await newProduct(server)];
  const offer = await staff.post('/staff/offers', anOffer(server, { productIds: [leaves.id] }));
  const path = `/staff/offers/${offer.id}`;

  await staff.put(path, { ...offer, productIds: [joins.id], discountPct: 50 });
  expect([await shown(leaves), await shown(joins)]).toEqual([15_000, 7500]);
  const found = await guest.get('/products?query=wheat&minPricePaise=7500&maxPricePaise=7500');
  expect(found.items).toMatchObject([{ id: joins.id }]);
  expect((await staff.try.put(path, offer)).code).toBe('stale_edit');

  await staff.post(`${path}/end`);
  expect(await shown(joins)).toBe(15_000);
  expect((await staff.get('/staff/offers?phase=ended')).items[0]).toMatchObject({
    id: offer.id,
    productCount: 1,
  });
});

test('buyers cannot read an offer before it starts, or one that was called off', async () => {
  const productIds = [(await newProduct(server)).id];
  const { id } = await newOffer(server, { productIds, startsAt: inDays(1) });
  expect((await guest.try.get(`/offers/${id}`)).status).toBe(404);
  await staff.post(`/staff/offers/${id}/end`);
  clock.advance(2 * DAY);
  expect((await guest.try.get(`/offers/${id}/products`)).status).toBe(404);
});

test('a product saved while a shop-wide offer is being made gets the offer', async () => {
  const waitingForLock = () =>
    server.sql(
      `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
    );
  const { id, sale } = await shop.transaction(async (tx) => {
    const id = await createProduct(tx, { id: null, at: shop.now() }, NewProduct.parse(aProduct()));
    const sale = newOffer(server, { shopWide: true });
    await expect.poll(waitingForLock, { timeout: 10_000 }).toHaveLength(1);
    return { id, sale };
  });
  const offer = await sale;
  expect([await shown({ id }), await shown(await newProduct(server))]).toEqual([13_500, 13_500]);
  await staff.post(`/staff/offers/${offer.id}/end`);
});

test('clearing away past prices keeps those to come', async () => {
  const product = await newProduct(server);
  await newOffer(server, { productIds: [product.id], endsAt: inDays(1) });
  await newOffer(server, { productIds: [product.id], startsAt: inDays(3), discountPct: 20 });
  clock.advance(2 * DAY);
  await dropPastPrices(shop);

  expect(
    await server.sql('select from shelf_prices where valid_until <= $1', [shop.now()]),
  ).toEqual([]);
  expect(await shown(product)).toBe(15_000);
  clock.advance(2 * DAY);
  expect(await shown(product)).toBe(12_000);
});
