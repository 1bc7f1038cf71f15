import { DAY, HOUR } from '@halbeej/core/values/time';
import { expect, test } from './support/journey';
import { newOffer } from './support/offers';
import { advanceOrder, placeOrder } from './support/orders';
import { newPerson } from './support/people';
import { newProduct } from './support/products';

test.use({ shop: 'empty' });

test('hours later with no signal, an order seen only on Home opens with its delivery code', async ({
  app,
  page,
  server,
}) => {
  const [buyer, staff] = [await newPerson(server), await newPerson(server, 'staff')];
  const order = await placeOrder(buyer, [await newProduct(server)]);
  const { deliveryOtp } = await advanceOrder(buyer, staff, order, 'out_for_delivery');
  await app.signIn(buyer);
  await app.open();
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('deliveryOtp'));

  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3 * HOUR);
  await app.open(`/orders/${order.id}`);
  await expect(page.getByText('Saved 3 hours ago')).toBeVisible();
  await expect(page.getByText(deliveryOtp, { exact: true })).toBeVisible();
  await app.checkScreen('order-offline-en');

  await advanceOrder(buyer, staff, order, 'delivered');
  await app.setOffline(false);
  await expect(page.getByText('Offline')).toBeHidden();
  await expect(page.getByText(deliveryOtp, { exact: true })).toBeHidden();
});

test('with no signal, a delivery code that was replaced is not shown', async ({
  app,
  page,
  server,
}) => {
  const [buyer, staff] = [await newPerson(server), await newPerson(server, 'staff')];
  const order = await placeOrder(buyer, [await newProduct(server)]);
  const first = await advanceOrder(buyer, staff, order, 'out_for_delivery');
  await app.signIn(buyer);
  await app.open(`/orders/${order.id}`);
  await expect(page.getByText(first.deliveryOtp, { exact: true })).toBeVisible();

  await app.open('/account');
  await staff.post(`/staff/orders/${order.id}/code`);
  const { deliveryOtp } = await buyer.get(`/orders/${order.id}`);
  await app.open('/orders');
  await expect(page.getByText(`Delivery code: ${deliveryOtp}`)).toBeVisible();
  await app.setOffline(true);
  await page.getByText(`Delivery code: ${deliveryOtp}`).click();
  await expect(page.getByText(deliveryOtp, { exact: true })).toBeVisible();
});

test('with no signal, the saved cart drops the price of a deal that has ended', async ({
  app,
  page,
  server,
}) => {
  const { id } = await newProduct(server);
  await newOffer(server, { productIds: [id], isDealOfDay: true, discountPct: 20 });
  server.clock.stopAt(server.clock.now());
  const buyer = await app.signIn(await newPerson(server));
  await buyer.put('/cart', { items: [{ productId: id, qty: 1 }] });
  await app.open('/cart');
  await expect(page.getByRole('main')).toContainText('₹169');

  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await app.open('/cart');
  await expect(page.getByRole('main')).toContainText('₹199');
  await expect(page.getByRole('main')).not.toContainText(/₹120|₹169/);
});

test('a later visit draws Home before any reply, which is then a 304', async ({
  app,
  page,
  server,
}) => {
  await newProduct(server);
  await app.open();
  await expect(page.getByText('Shop by category')).toBeVisible();

  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('/home', (route) => released.then(() => route.continue()));
  await app.open();
  await expect(page.getByText('Shop by category')).toBeVisible();
  const reply = page.waitForResponse('/home');
  release();
  expect((await reply).status()).toBe(304);
});
