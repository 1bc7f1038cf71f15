import { expect, test } from './support/journey';
import { anAddress, newPerson } from './support/people';

test.use({ shop: 'empty' });

const everythingHeld = () =>
  JSON.stringify([document.body.innerHTML, localStorage, sessionStorage]);

test('signing out leaves nothing of the buyer on the phone', async ({ app, page, server }) => {
  const buyer = await app.signIn(await newPerson(server));
  await buyer.post('/addresses', anAddress);
  await app.open('/addresses');
  await expect(page.getByText(anAddress.line)).toBeVisible();
  await app.open('/account');
  expect(await page.evaluate(everythingHeld)).toContain(anAddress.line);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const traces = new RegExp([buyer.id, buyer.name, buyer.token, anAddress.line].join('|'));
  await expect.poll(() => page.evaluate(everythingHeld)).not.toMatch(traces);
  await expect.poll(async () => (await buyer.try.get('/me')).status).toBe(401);
});

test('a session that the server ended returns to the shop and says why', async ({
  app,
  page,
  server,
}) => {
  const staff = await app.signIn(await newPerson(server, 'staff'));
  await staff.post('/auth/sign-out');
  await app.open('/staff/more');

  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Categories' })).toBeVisible();
  await expect.poll(() => page.evaluate(everythingHeld)).not.toContain(staff.name);
});

test('a language chosen offline reaches the account when the link returns', async ({
  app,
  page,
  server,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  await app.setOffline(true);
  await app.open('/language');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByText('ऑफ़लाइन')).toBeVisible();

  await app.setOffline(false);
  await expect.poll(async () => (await buyer.get('/me')).language).toBe('hi');
});
