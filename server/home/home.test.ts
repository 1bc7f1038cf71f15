import { HOUR } from '@halbeej/core/values/time';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newOffer } from '../../test/support/offers';
import { advanceOrder, placeOrder } from '../../test/support/orders';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();
const { guest, clock } = server;
const staff = await newPerson(server, 'staff');
const wheat = await newProduct(server, { suitableCrops: ['wheat'] });
const onion = await newProduct(server, { suitableCrops: ['onion'] });

test("a buyer's Home has their crops first, what they bought, and the order nearest the door", async () => {
  const buyer = await newPerson(server);
  await buyer.put('/me/farm', { crops: ['mango', 'onion'], district: 'Nashik' });
  await placeOrder(buyer, [onion]);
  const order = await advanceOrder(
    buyer,
    staff,
    await placeOrder(buyer, [wheat]),
    'out_for_delivery',
  );

  expect(await buyer.get('/home')).toMatchObject({
    district: 'Nashik',
    crops: ['onion', 'wheat'],
    recommended: [{ id: onion.id, reason: { kind: 'crop', crop: 'onion' } }, { id: wheat.id }],
    buyAgain: [{ id: wheat.id }, { id: onion.id }],
    orderOnItsWay: { id: order.id, status: 'out_for_delivery', etaDate: order.etaDate },
  });
  expect(await guest.get('/home')).toMatchObject({
    crops: ['wheat', 'onion'],
    buyAgain: [],
    orderOnItsWay: null,
  });
});

test('Home is a 304 until something on it changes', async () => {
  clock.stopAt('2027-03-10T16:00:00Z');
  await newOffer(server, { productIds: [wheat.id], isDealOfDay: true });
  const { headers, body } = await guest.try.get('/home');
  expect(body).toMatchObject({ banners: [{ isDealOfDay: true }], deals: [{ id: wheat.id }] });
  const askAgain = () =>
    server.app.inject({ url: '/home', headers: { 'if-none-match': headers.etag } });

  clock.advance(2 * HOUR);
  expect((await askAgain()).statusCode).toBe(304);
  clock.advance(HOUR);
  expect((await askAgain()).json()).toMatchObject({ banners: [], deals: [] });
});
