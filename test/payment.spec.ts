import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { expect, type JourneyServer, test } from './support/journey';
import type { Phone } from './support/phone';
import { amountOf, button, buyerWithCart, shown, toast } from './support/shopping';

/** Takes a ₹499 cart as far as the provider's sheet. */
async function openSheet(app: Phone, server: JourneyServer) {
  const { page } = app;
  const buyer = await buyerWithCart(app, server, [demoProducts.seedAt150, 3]);
  await app.open('/cart');
  await button(page, 'Checkout').click();
  await page.getByRole('radio', { name: /^UPI/ }).click();
  await button(page, 'Place order').click();
  await expect(page.getByRole('dialog')).toContainText('₹499 · UPI');

  const [{ id }] = (await buyer.get('/orders')).items;
  const { sheet } = await buyer.post(`/payments/${id}/sheet`);
  return { buyer, reference: sheet.reference, readOrder: () => buyer.get(`/orders/${id}`) };
}

test('acceptance check 6: a cancelled payment fails the order, keeps the cart and says so', async ({
  app,
  page,
  server,
}) => {
  const { buyer, readOrder } = await openSheet(app, server);
  await app.checkScreen('payment-sheet');

  await button(page, 'Cancel payment').click();
  await expect(toast(page, 'Payment cancelled')).toBeVisible();
  await expect(amountOf(page, 'Total')).toHaveText('₹499');
  await app.checkScreen('checkout-payment-failed');
  expect((await readOrder()).status).toBe('payment_failed');
  expect((await buyer.get('/cart')).items).toMatchObject([{ qty: 3 }]);

  await button(page, 'Place order').click();
  await button(page, 'Make it fail').click();
  await expect(toast(page, 'Payment failed')).toBeVisible();

  await page.getByRole('radio', { name: /^Cash on delivery/ }).click();
  await button(page, 'Place order').click();
  await expect(shown(page, 'To pay on delivery')).toBeVisible();
});

test('a paid order that is cancelled shows its refund and reference', async ({
  app,
  page,
  server,
}) => {
  const { readOrder } = await openSheet(app, server);
  await button(page, 'Pay').click();
  await expect(shown(page, 'Paid')).toBeVisible();
  expect(await page.getByText('Order placed. Thank you!').count()).toBe(1);

  await button(page, 'Cancel order').click();
  await app.checkScreen('order-cancel');
  await app.loseNextReply('/orders/*/cancel');
  await button(page, 'Yes, cancel it').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Refunded')).toBeVisible({ timeout: 30_000 });
  const [{ reference }] = (await readOrder()).refunds;
  await expect(shown(page, 'Refund of ₹499')).toBeInViewport();
  await expect(shown(page, `Reference: ${reference}`)).toBeVisible();
  await app.checkScreen('order-refunded');
});

test('a failed order opens on where the money is, also when it arrives late', async ({
  app,
  page,
  server,
}) => {
  const { reference, readOrder } = await openSheet(app, server);
  await button(page, 'Make it fail').click();
  await expect(toast(page, 'Payment failed')).toBeVisible();
  await app.open(`/orders/${(await readOrder()).id}`);
  await expect(shown(page, /all of it will come back/)).toBeInViewport();
  await app.checkScreen('order-payment-failed');

  await server.payments.capture(reference);
  await server.payments.sendWebhook(reference);
  await app.setLanguage('hi');
  await app.open(`/orders/${(await readOrder()).id}`);
  await expect(shown(page, '₹499 का रिफ़ंड')).toBeInViewport();
  await expect(shown(page, 'पैसे देर से पहुँचे')).toBeVisible();
  await app.checkScreen('order-late-payment-hi');
});

test('after a restart mid-payment the app checks, and finds the order paid', async ({
  app,
  page,
  server,
}) => {
  const { buyer, reference } = await openSheet(app, server);

  await app.open('/');
  await expect(shown(page, 'Checking your payment')).toBeVisible();
  await app.checkScreen('payment-checking');
  await server.payments.capture(reference);

  await expect(shown(page, 'Paid')).toBeVisible();
  expect((await buyer.get('/cart')).items).toEqual([]);
});

test('a buyer who paid and restarts with no signal is told not to pay again', async ({
  app,
  page,
  server,
}) => {
  const { reference } = await openSheet(app, server);
  await app.setOffline(true);
  await server.payments.capture(reference);

  await app.open('/');
  await expect(shown(page, /^Do not pay again/)).toBeVisible();
  await app.checkScreen('payment-checking-offline');

  await app.setOffline(false);
  await expect(shown(page, 'Paid')).toBeVisible({ timeout: 30_000 });
});

test('after a restart, a buyer who did not pay gets back to checkout', async ({
  app,
  page,
  server,
}) => {
  const { readOrder } = await openSheet(app, server);

  await app.setLanguage('hi');
  await app.open('/cart');
  await button(page, 'पेमेंट देखें').click();
  await expect(shown(page, 'आपका पेमेंट जाँच रहे हैं')).toBeVisible();
  await app.checkScreen('payment-checking-hi');
  await button(page, 'मैंने पेमेंट नहीं किया').click();

  await expect(button(page, 'ऑर्डर करें')).toBeEnabled();
  await expect(button(page, 'पेमेंट देखें')).toBeHidden();
  expect((await readOrder()).status).toBe('payment_failed');
});

test('a buyer on another page is told when their payment goes through', async ({
  app,
  page,
  server,
}) => {
  const { reference } = await openSheet(app, server);
  await app.open('/cart');
  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();

  await server.payments.capture(reference);
  await expect(toast(page, 'Order placed. Thank you!')).toBeVisible();
});
