import { expect, type JourneyServer, test } from './support/journey';
import { advanceOrder, placeOrder } from './support/orders';
import { newPerson } from './support/people';
import type { Phone } from './support/phone';
import { newProduct } from './support/products';
import { button, shown } from './support/shopping';
import { signInBySms } from './support/signInSteps';

test.use({ shop: 'empty' });

async function awaitingParcel(app: Phone, server: JourneyServer) {
  const buyer = await app.signIn(await newPerson(server));
  const staff = await newPerson(server, 'staff');
  const order = await placeOrder(buyer, [await newProduct(server)]);
  await advanceOrder(buyer, staff, order, 'shipped');
  return { buyer, order, sendOut: () => advanceOrder(buyer, staff, order, 'out_for_delivery') };
}

const phonesOf = (server: JourneyServer) => expect.poll(() => server.sql('table devices'));

test('acceptance check 7: a push arrives on any screen, and opens the order with its code', async ({
  app,
  page,
  server,
}) => {
  const { order, sendOut } = await awaitingParcel(app, server);
  await app.open();
  await phonesOf(server).toHaveLength(1);
  await page.getByRole('tab', { name: 'Categories' }).click();

  const { deliveryOtp } = await sendOut();
  await page.getByRole('status').getByText(`Order ${order.number} is out for delivery`).click();
  const code = `Delivery code: ${[...deliveryOtp].join(' ')}`;
  await expect(page.getByRole('img', { name: code })).toBeVisible();
});

test('the inbox counts what is new, opens its subject, and follows the language', async ({
  app,
  page,
  server,
}) => {
  const { order } = await awaitingParcel(app, server);
  await app.open('/account');
  await expect(button(page, /^Inbox/)).toContainText('3 new');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, 'Inbox, 3')).toBeVisible();
  await app.checkScreen('inbox-bell');
  await button(page, 'Inbox, 3').click();
  await expect(shown(page, 'New')).toHaveCount(3);
  await app.checkScreen('inbox');

  await shown(page, `Order ${order.number} is shipped`).click();
  await expect(page).toHaveURL(`/app/orders/${order.id}`);
  await page.goBack();
  await page.goBack();
  await expect(button(page, 'Inbox')).toBeVisible();

  await app.setLanguage('hi');
  await app.setOffline(true);
  await app.open('/inbox');
  await expect(shown(page, `ऑर्डर ${order.number} भेज दिया गया`)).toBeVisible();
  await app.checkScreen('inbox-hi');
});

test('a new buyer is not asked for permission until they show that they want pushes', async ({
  app,
  page,
  server,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  await app.open('/inbox');
  await expect(shown(page, 'No news yet')).toBeVisible();
  await app.open('/account');
  const toggle = page.getByRole('switch', { name: 'Notifications' });
  await toggle.click();
  await expect.poll(async () => (await buyer.get('/me')).notificationsOn).toBe(false);
  await phonesOf(server).toHaveLength(0);

  await toggle.click();
  await expect(toggle).toBeChecked();
  await phonesOf(server).toHaveLength(1);
});

test('with permission refused, the order still updates and Account gives a hint', async ({
  app,
  page,
  server,
}) => {
  await page.context().grantPermissions([]);
  const { order, sendOut } = await awaitingParcel(app, server);
  await app.open(`/orders/${order.id}`);
  await expect(shown(page, 'To pay on delivery')).toBeVisible();
  await sendOut();
  await expect(page.getByRole('img', { name: 'Delivery code' })).toBeVisible({ timeout: 30_000 });
  await phonesOf(server).toHaveLength(0);

  await app.open('/account');
  await shown(page, /is blocking our notifications/).scrollIntoViewIfNeeded();
  await app.checkScreen('account-notifications-refused');
});

test('a phone that signed out with no signal stops its pushes when the link returns', async ({
  app,
  page,
  server,
}) => {
  await awaitingParcel(app, server);
  await app.open('/account');
  await phonesOf(server).toHaveLength(1);
  await app.setOffline(true);
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await phonesOf(server).toHaveLength(1);

  await app.open();
  await app.setOffline(false);
  await phonesOf(server).toHaveLength(0);
});

test('a push held for one person does not reach the next on that phone', async ({
  app,
  page,
  server,
}) => {
  const { order, sendOut } = await awaitingParcel(app, server);
  await page.route('/dev/push', (route) => route.abort());
  await app.open('/account');
  await phonesOf(server).toHaveLength(1);
  const held = server.push.faults.hangNext('send');
  await sendOut();
  await held.reached.then(held.release);

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phonesOf(server).toHaveLength(0);
  const next = await newPerson(server);
  await button(page, 'Sign in').click();
  await signInBySms(page, server, next.phone);
  await phonesOf(server).toHaveLength(1);
  const poll = page.waitForResponse('/dev/push');
  await page.unroute('/dev/push');
  expect(await (await poll).text()).not.toContain(order.number);

  const { number } = await placeOrder(next, [await newProduct(server)]);
  await expect(page.getByRole('status').getByText(`Order ${number} is placed`)).toBeVisible();
});
