import { expect, test } from './support/journey';
import { advanceOrder, placeOrder, placePaidOrder } from './support/orders';
import { newPerson } from './support/people';
import { newProduct } from './support/products';
import { signInBySms } from './support/signInSteps';

test('a guest on the deletion page signs in, sees what will be cancelled, and deletes the account', async ({
  app,
  page,
  server,
}) => {
  const buyer = await newPerson(server, 'buyer', 'Zorawar Singh');
  const order = await placePaidOrder(buyer, server.payments, [await newProduct(server)]);

  await app.open('/delete-account');
  await expect(page.getByRole('heading', { name: 'Delete your HalBeej account' })).toBeVisible();
  await app.checkScreen('delete-guest');
  await page.getByRole('button', { name: 'Sign in to delete it' }).click();
  await signInBySms(page, server, buyer.phone);

  await expect(
    page.getByText(`Order ${order.number} is cancelled, and ₹199 goes back`),
  ).toBeVisible();
  await app.checkScreen('delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await app.checkScreen('delete-confirm');
  await page.getByRole('button', { name: 'Yes, delete it' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toMatch(new RegExp(`Zorawar|${buyer.phone.slice(3)}`));
  expect((await buyer.try.get('/me')).status).toBe(401);
  await expect.poll(() => server.payments.paidOut).toMatchObject([{ amountPaise: 199_00 }]);
});

test('an order that ships while the page is open stops the deletion, and the page says why', async ({
  app,
  page,
  server,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  const order = await placeOrder(buyer, [await newProduct(server)]);
  await app.setLanguage('hi');
  await app.open('/delete-account');
  const deleteButton = page.getByRole('button', { name: 'मेरा खाता मिटाएँ' });
  await deleteButton.click();

  await advanceOrder(buyer, await newPerson(server, 'staff'), order, 'shipped');
  await page.getByRole('button', { name: 'हाँ, मिटा दें' }).click();
  await expect(page.getByText('कुछ काम अभी चल रहा है')).toBeVisible();
  await page.getByRole('button', { name: 'खाता रहने दें' }).click();

  await expect(page.getByText(`ऑर्डर ${order.number} रास्ते में है`)).toBeVisible();
  await expect(deleteButton).toBeDisabled();
  await app.checkScreen('delete-blocked-hi');
});
