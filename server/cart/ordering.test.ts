import { expect, test } from 'vitest';
import { newOffer } from '../../test/support/offers';
import { placeOrder, readyToOrder, startPaying } from '../../test/support/orders';
import { payingShop } from '../../test/support/payingShop';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await payingShop();

test('the cart, the order and the charge agree on a quarter off three at ₹19.99', async () => {
  const buyer = await newPerson(server);
  const seed = await newProduct(server, { pricePaise: 1_999 });
  await newOffer(server, { productIds: [seed.id], discountPct: 25 });

  const order = await startPaying(buyer, [{ ...seed, qty: 3 }]);

  const sums = { discountPaise: 1_500, totalPaise: 9_397 };
  expect(await buyer.get('/cart')).toMatchObject(sums);
  expect(order).toMatchObject(sums);
  expect((await buyer.post(`/payments/${order.id}/sheet`)).amountPaise).toBe(9_397);
});

test('a deal holds until midnight IST, and then the new total must be confirmed', async () => {
  server.clock.stopAt('2027-03-10T18:29:59Z');
  const [early, late] = [await newPerson(server), await newPerson(server)];
  const sprayer = await newProduct(server, { pricePaise: 100_000 });
  await newOffer(server, { productIds: [sprayer.id], discountPct: 20, isDealOfDay: true });
  const body = await readyToOrder(late, [sprayer]);
  expect((await placeOrder(early, [sprayer])).totalPaise).toBe(80_000);

  server.clock.stopAt('2027-03-10T18:30:00Z');
  expect(await late.try.post('/orders', body)).toMatchObject({
    status: 409,
    body: { error: { details: { totalPaise: 100_000 } } },
  });
  const confirmed = await late.post('/orders', { ...body, expectedTotalPaise: 100_000 });
  expect(confirmed.discountPaise).toBe(0);
});

test('a coupon for one use is used up by an order, and comes back if it is cancelled', async () => {
  const [buyer, neighbour] = [await newPerson(server), await newPerson(server)];
  const seed = await newProduct(server);
  await newOffer(server, { productIds: [seed.id], couponCode: 'ONCE', usesPerBuyer: 1 });
  const cart = { items: [{ productId: seed.id, qty: 1 }], couponCode: 'ONCE' };

  const order = await placeOrder(buyer, [seed], cart);
  expect(await buyer.get('/cart')).toMatchObject({ items: [], coupon: null });
  expect((await buyer.try.put('/cart', cart)).code).toBe('coupon_used_up');
  expect((await neighbour.put('/cart', cart)).couponCode).toBe('ONCE');

  await buyer.post(`/orders/${order.id}/cancel`);
  expect((await buyer.put('/cart', cart)).couponCode).toBe('ONCE');
});

test("while a buyer pays, the last units and the coupon stay in their cart and nobody else's", async () => {
  const [buyer, neighbour] = [await newPerson(server), await newPerson(server)];
  const seed = await newProduct(server, { stock: 2 });
  await newOffer(server, { productIds: [seed.id], couponCode: 'LAST', usesPerBuyer: 1 });
  await readyToOrder(neighbour, [seed]);

  await startPaying(buyer, [{ ...seed, qty: 2 }], { couponCode: 'LAST' });

  expect(await buyer.get('/cart')).toMatchObject({ items: [{ qty: 2 }], couponCode: 'LAST' });
  expect(await neighbour.get('/cart')).toMatchObject({ items: [], adjustments: [{ qty: 0 }] });
});

test('only its buyer can find an order by the key that it was sent with', async () => {
  const [buyer, neighbour] = [await newPerson(server), await newPerson(server)];
  const body = await readyToOrder(buyer, [await newProduct(server)]);
  expect(await buyer.get('/order-attempts/a-key')).toEqual({ order: null });

  const { id } = await buyer.post('/orders', body, { 'idempotency-key': 'a-key' });

  expect(await buyer.get('/order-attempts/a-key')).toEqual({ order: { id, status: 'placed' } });
  expect(await neighbour.get('/order-attempts/a-key')).toEqual({ order: null });
});
