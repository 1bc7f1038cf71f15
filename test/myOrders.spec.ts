import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { expect, type JourneyServer, test } from './support/journey';
import { advanceOrder, deliveredOrder, placeOrder } from './support/orders';
import { newPerson } from './support/people';
import type { Phone } from './support/phone';
import { button, idOf, shown } from './support/shopping';

/** A buyer with one order delivered and another at the gate. */
async function buyerWithOrders(app: Phone, server: JourneyServer) {
  const [buyer, staff] = [await newPerson(server), await newPerson(server, 'staff')];
  const { wheatSeed, pesticide, seedAt150 } = demoProducts;
  const goods = await Promise.all(
    [wheatSeed, pesticide, seedAt150].map(async (product) => ({ id: await idOf(server, product) })),
  );
  await deliveredOrder(buyer, staff, goods);
  const order = await placeOrder(buyer, goods.slice(2));
  await app.signIn(buyer);
  return advanceOrder(buyer, staff, order, 'out_for_delivery');
}

test('a delivered order offers a review of each line, and cannot be cancelled', async ({
  app,
  page,
  server,
}) => {
  await buyerWithOrders(app, server);
  await app.open('/orders');
  const card = button(page, /Delivered on/);
  await expect(card).toContainText('and 1 more item');
  await expect(button(page, /Out for delivery/)).toContainText('Arriving soon');
  await app.checkScreen('orders');

  await card.click();
  await expect(button(page, /^Write review/)).toHaveCount(3);
  await expect(button(page, 'Cancel order')).toBeHidden();
  await app.checkScreen('order-delivered');
});

test('an order that was only seen in the list opens offline, with its code', async ({
  app,
  page,
  server,
}) => {
  const { deliveryOtp } = await buyerWithOrders(app, server);
  await app.setLanguage('hi');
  await app.open('/orders');
  await expect(shown(page, `डिलीवरी कोड: ${deliveryOtp}`)).toBeVisible();
  await app.checkScreen('orders-hi');

  await app.setOffline(true);
  await button(page, /डिलीवरी के लिए निकला/).click();
  await expect(page.getByRole('img', { name: [...deliveryOtp].join(' ') })).toBeVisible();
});
