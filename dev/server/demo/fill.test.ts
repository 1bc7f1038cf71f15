import { Category } from '@halbeej/core/catalogue/categories';
import { orderStatuses } from '@halbeej/core/orders/status';
import { DAY } from '@halbeej/core/values/time';
import { beforeAll, expect, test } from 'vitest';
import { emptyShop } from '../../../test/support/emptyShop';
import { brokenInvariants } from '../../../test/support/invariants';
import { newPerson } from '../../../test/support/people';
import { PaymentsStandIn } from '../standIns/payments';
import { UicStandIn } from '../standIns/uic';
import { campaigns } from './campaigns';
import { fillDemoShop, keepDemoFresh } from './fill';
import { demoCoupons, demoProducts } from './landmarks';

const server = await emptyShop({ payments: new PaymentsStandIn(), uic: new UicStandIn() });
beforeAll(() => fillDemoShop(server), 180_000);

const liveOffers = async () => (await server.guest.get('/offers')).items;

test('every category is stocked, and each product has a picture of its own', async () => {
  const products = await server.sql('select category, images, name from products');
  expect(products.length).toBeGreaterThan(90);
  expect(new Set(products.map(({ category }) => category))).toEqual(new Set(Category.options));
  expect(new Set(products.map(({ images }) => images[0])).size).toBe(products.length);
  expect(products.filter(({ name }) => !name.hi)).toHaveLength(1);
});

test('the past holds orders in every status and many reviews, and its books balance', async () => {
  const statuses = await server.sql('select status from orders');
  expect(new Set(statuses.map(({ status }) => status))).toEqual(new Set(orderStatuses));
  expect((await server.sql('select from products where rating_count > 0')).length).toBeGreaterThan(
    25,
  );
  expect(await server.sql('select from order_events where at > now()')).toEqual([]);
  expect(await brokenInvariants(server.shop.pool)).toEqual([]);
});

test('the inbox runs in time order with its old news read, recharges among it', async () => {
  const inbox = await server.sql('select * from notifications order by id');
  const times = inbox.map((notice) => +new Date(notice.created_at));
  expect(times).toEqual(times.toSorted((a, b) => a - b));
  expect(inbox.filter((notice) => notice.about_kind === 'recharge')).toMatchObject([
    { title: { en: 'Your ₹1,000 recharge is done' }, is_read: true },
    { title: { en: 'Your ₹500 recharge is done' }, is_read: true },
  ]);
});

test('nobody has bought a product that journeys rely on', async () => {
  const bought = await server.sql(
    'select sku from order_lines join products on products.id = product_id where sku = any($1)',
    [Object.values(demoProducts).map(({ sku }) => sku)],
  );
  expect(bought).toEqual([]);
});

test.each([0, 1, 20, 401])('offers and deals are live on a start %i days later', async (days) => {
  server.clock.advance(days * DAY);
  await keepDemoFresh(server);
  await keepDemoFresh(server);
  expect(await liveOffers()).toHaveLength(campaigns.length + 1);
  expect((await server.guest.get('/deals')).items).toHaveLength(6);
});

test('no automatic offer covers the whole shop or a product that journeys rely on', async () => {
  const covering = await server.sql(
    `select title from offers
     left join offer_products on offer_id = offers.id
     left join products on products.id = product_id
     where coupon_code is null and (shop_wide or sku = any($1))`,
    [Object.values(demoProducts).map(({ sku }) => sku)],
  );
  expect(covering).toEqual([]);
});

test('an offer that staff ended stays ended after a restart', async () => {
  const staff = await newPerson(server, 'staff');
  const [{ id }] = await server.sql('select id from offers where coupon_code = $1', [
    demoCoupons.organic.couponCode,
  ]);
  await staff.post(`/staff/offers/${id}/end`);
  await keepDemoFresh(server);
  expect(await liveOffers()).not.toContainEqual(expect.objectContaining({ id }));
});

test('a dozen machines are for rent, each with its own picture, and none is booked far ahead', async () => {
  const { items } = await server.guest.get('/rental-listings');
  expect(new Set(items.map(({ images }) => images[0])).size).toBe(12);
  expect(new Set(items.map(({ district }) => district)).size).toBeGreaterThan(2);
  expect(await server.sql('select from suppliers where not verified')).toHaveLength(1);
  const [{ daysAhead }] = await server.sql(
    'select max(end_date) - max(created_at)::date as "daysAhead" from rentals',
  );
  expect(daysAhead).toBeLessThanOrEqual(40);
});
