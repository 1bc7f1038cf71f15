import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { expect, test } from './support/journey';
import { newPerson } from './support/people';
import { amountOf, button, buyerWithCart, idOf, shown, toast } from './support/shopping';

const { seedAt150: seed, pesticide } = demoProducts;

test('a returning farmer goes from a product card to a cash order in four taps', async ({
  app,
  page,
  server,
}) => {
  const buyer = await buyerWithCart(app, server);
  await app.open('/categories');

  await button(page, /^Add to cart/)
    .first()
    .click();
  await page.getByRole('tab', { name: 'Cart, 1' }).click();
  await button(page, 'Checkout').click();
  await expect(shown(page, /Arrives/)).toBeVisible();
  await app.checkScreen('checkout');
  await button(page, 'Place order').click();

  await expect(shown(page, /^Expected by/)).toBeVisible();
  await app.checkScreen('order-placed');
  expect((await buyer.get('/orders')).items).toMatchObject([
    { status: 'placed', paymentMethod: 'cod' },
  ]);
  await button(page, 'Back').click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});

test('a cash order in Hindi, from the cart to the gate', async ({ app, page, server }) => {
  const buyer = await buyerWithCart(app, server, [seed, 2]);
  const staff = await newPerson(server, 'staff');
  const courier = await newPerson(server, 'courier', 'सुरेश कुमार');
  await app.setLanguage('hi');
  await app.open('/cart');

  await button(page, 'मात्रा बढ़ाएँ').click();
  await expect(amountOf(page, 'कुल')).toHaveText('₹499');
  await app.checkScreen('cart-hi');
  await button(page, 'आगे बढ़ें').click();
  await expect(page.getByRole('radio', { name: /^कैश ऑन डिलीवरी/ })).toBeChecked();
  await expect(button(page, 'ऑर्डर करें')).toBeEnabled();
  await app.checkScreen('checkout-hi');
  await button(page, 'ऑर्डर करें').click();
  await expect(shown(page, 'डिलीवरी पर देना है')).toBeVisible();

  const [{ id }] = (await buyer.get('/orders')).items;
  await staff.post('/staff/orders/courier', { ids: [id], courierId: courier.id });
  for (const status of ['confirmed', 'shipped', 'out_for_delivery']) {
    await staff.post(`/staff/orders/${id}/status`, { status });
  }
  const { deliveryOtp: otp } = await buyer.get(`/orders/${id}`);
  const code = page.getByRole('img', { name: `डिलीवरी कोड: ${[...otp].join(' ')}` });
  await expect(code).toBeVisible();
  await expect(button(page, 'सुरेश कुमार को फ़ोन करें')).toBeVisible();
  await app.checkScreen('order-code-hi');

  await app.setOffline(true);
  await app.open(`/orders/${id}`);
  await expect(code).toBeVisible();

  await staff.post(`/staff/orders/${id}/status`, { status: 'delivered', otp });
  await app.setOffline(false);
  await shown(page, 'पेमेंट हो गया').scrollIntoViewIfNeeded();
  await expect(code).toBeHidden();
  await app.checkScreen('order-delivered-hi');
});

test('stock that ran short is confirmed before anything is ordered', async ({
  app,
  page,
  server,
}) => {
  const buyer = await buyerWithCart(app, server, [seed, 5], [pesticide, 1]);
  await app.open('/checkout');
  await expect(button(page, 'Place order')).toBeEnabled();
  const leave = 'update stock_levels set on_hand = held + $2 where product_id = $1';
  await server.sql(leave, [await idOf(server, seed), 2]);
  await server.sql(leave, [await idOf(server, pesticide), 0]);

  await button(page, 'Place order').click();
  await expect(page.getByRole('dialog')).toContainText(/Only 2 left.*Sold out/);
  await app.checkScreen('checkout-changed');
  expect((await buyer.get('/orders')).items).toEqual([]);

  await button(page, 'Confirm order for ₹349').click();
  await expect(shown(page, 'Order placed. Thank you!')).toBeVisible();
  expect((await buyer.get('/orders')).items).toMatchObject([{ totalPaise: 34_900 }]);
});

test('an order whose reply was lost is found after a restart, and the next one is new', async ({
  app,
  page,
  server,
}) => {
  const buyer = await buyerWithCart(app, server, [seed, 1]);
  const { items } = await buyer.get('/cart');
  await app.open('/checkout');
  await page.route(
    `${server.origin}/orders`,
    async (route) => {
      await route.fetch();
      await app.setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Place order').click();
  await expect(shown(page, /It is safe to try again/)).toBeVisible();
  await app.checkScreen('checkout-unanswered');

  await app.open('/cart');
  await app.setOffline(false);
  await expect(toast(page, 'Your order went through')).toBeVisible();
  await expect(shown(page, 'Order details')).toBeVisible();
  expect((await buyer.get('/orders')).items).toHaveLength(1);

  await buyer.put('/cart', { items });
  await app.open('/checkout');
  await button(page, 'Place order').click();
  await expect(shown(page, 'Order placed. Thank you!')).toBeVisible();
  expect((await buyer.get('/orders')).items).toHaveLength(2);
});

test('an order that never arrived is sent again', async ({ app, page, server }) => {
  const buyer = await buyerWithCart(app, server, [seed, 1]);
  await app.open('/checkout');
  await page.route(`${server.origin}/orders`, (route) => route.abort(), { times: 1 });

  await button(page, 'Place order').click();
  await expect(shown(page, /It is safe to try again/)).toBeVisible();
  await button(page, 'Place order').dblclick();

  await expect(shown(page, 'Order placed. Thank you!')).toBeVisible();
  expect((await buyer.get('/orders')).items).toHaveLength(1);
});

test('a PIN that the shop does not serve cannot be ordered to', async ({ app, page, server }) => {
  const staff = await newPerson(server, 'staff');
  for (const { id } of (await staff.get('/staff/zones')).items)
    await staff.delete(`/staff/zones/${id}`);
  await staff.post('/staff/zones', { name: 'Punjab', prefixes: ['14'], days: 2 });
  await buyerWithCart(app, server, [seed, 1]);
  await app.open('/checkout');

  await expect(shown(page, /deliver to .*261001/)).toBeVisible();
  await expect(button(page, 'Place order')).toBeHidden();
  await shown(page, 'Change address').click();
  await expect(button(page, 'Add address')).toBeVisible();
});

test('acceptance check 11: offline, Home shows saved products and Place order is disabled', async ({
  app,
  page,
  server,
}) => {
  await buyerWithCart(app, server, [seed, 3]);
  await app.open('/checkout');
  await expect(button(page, 'Place order')).toBeEnabled();
  await app.open('/');
  const card = button(page, /^Add to cart/).first();
  await expect(card).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();

  await app.setOffline(true);
  await app.open('/');
  await expect(shown(page, /^Offline/)).toBeVisible();
  await card.click();
  await expect(toast(page, 'You are offline')).toBeVisible();

  await page.getByRole('tab', { name: 'Cart, 1' }).click();
  await expect(amountOf(page, 'Total')).toHaveText('₹499');
  await expect(button(page, 'Checkout')).toBeDisabled();
  await app.open('/checkout');
  await expect(shown(page, 'Needs internet')).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  await app.checkScreen('checkout-offline');

  await app.setOffline(false);
  await expect(button(page, 'Place order')).toBeEnabled();
});
