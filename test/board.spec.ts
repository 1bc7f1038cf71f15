import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { expect, test } from './support/journey';
import { placeOrder, placePaidOrder } from './support/orders';
import { anAddress, newPerson } from './support/people';
import { newProduct } from './support/products';
import { courierOnRound } from './support/round';

const atADesk = { viewport: { width: 1280, height: 800 } };

test('staff confirm a batch of orders, and are told which one its buyer had cancelled', async ({
  app,
  page,
  server,
}) => {
  const [buyer, seed] = [await newPerson(server), await newProduct(server)];
  const [kept, cancelled] = [await placeOrder(buyer, [seed]), await placeOrder(buyer, [seed])];
  await newPerson(server, 'courier', 'Balwant Gill');
  const staff = await app.signIn('staff');
  await app.open('/staff/orders');
  await expect(page.getByRole('button', { name: /^Confirm: / }).first()).toBeVisible();
  await app.checkScreen('board');

  await page.getByRole('searchbox').fill(buyer.phone.slice(3));
  await expect(page.getByRole('checkbox', { name: 'All' })).toBeChecked();
  await page.getByRole('checkbox', { name: `Select ${kept.number}` }).click();
  await page.getByRole('button', { name: 'Select all 2' }).click();
  await app.checkScreen('board-selected');
  await page.getByRole('button', { name: 'Assign courier' }).click();
  await page.getByRole('radio', { name: 'Balwant Gill' }).click();
  await app.checkScreen('board-assign');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Balwant Gill' })).toHaveCount(2);

  await page.route('**/staff/orders/status', async (route) => {
    await buyer.post(`/orders/${cancelled.id}/cancel`);
    await route.continue();
  });
  await page.getByRole('button', { name: 'Confirm (2)' }).click();
  await expect(page.getByRole('heading', { name: '1 of 2 updated' })).toBeVisible();
  await expect(page.getByText(`${cancelled.number}: This order has changed`)).toBeVisible();
  await app.checkScreen('board-results');
  expect(await staff.get(`/staff/orders/${kept.id}`)).toMatchObject({
    status: 'confirmed',
    courier: { name: 'Balwant Gill' },
  });
});

test('staff pack and ship a paid order, then cancel it with a reason', async ({
  app,
  page,
  server,
}) => {
  const buyer = await newPerson(server);
  const order = await placePaidOrder(buyer, server.payments, [await newProduct(server)]);
  const staff = await app.signIn('staff');
  await app.open(`/staff/order/${order.id}`);

  await page.getByRole('button', { name: 'Lot numbers' }).click();
  await page.getByRole('textbox', { name: 'Wheat seed' }).fill('OCT-26/114');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Lot OCT-26/114')).toBeVisible();
  await page.getByRole('button', { name: /^Confirm: / }).click();
  await expect(page.getByText(`· ${staff.name}`)).toBeVisible();
  await page.getByRole('button', { name: /^Ship: / }).click();
  await expect(page.getByRole('button', { name: /^Send out: / })).toBeVisible();

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('checkbox', { name: 'Another reason' }).click();
  await page.getByRole('textbox', { name: 'What the buyer will read' }).fill('The road is flooded');
  await expect(page.getByText('₹199 goes back to the buyer')).toBeVisible();
  await app.checkScreen('staff-order-cancel');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByText(`The road is flooded · ${staff.name}`)).toBeVisible();
  expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountPaise: 19_900 }],
  });
});

test('a farmer who calls for tissue culture plants gets a real, tracked order', async ({
  app,
  page,
  server,
}) => {
  const farmer = await newPerson(server);
  await farmer.post('/addresses', anAddress);
  const plants = demoProducts.tissueCulture;
  await app.signIn('staff');
  await app.open('/staff/orders');
  await page.getByRole('button', { name: 'Phone order' }).click();

  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page.getByText('Add at least one product.')).toBeVisible();
  await page.getByRole('button', { name: 'Add a product' }).click();
  const choice = page
    .getByRole('button', { name: plants.name.en })
    .filter({ hasText: `· ${plants.packSize}` });
  await expect(choice).toBeVisible();
  await app.checkScreen('phone-order-picker');
  await choice.click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('12');
  await expect(page.getByText('Subtotal')).toBeVisible();
  await page.getByRole('textbox', { name: "Caller's mobile number" }).fill(farmer.phone.slice(3));
  await page.getByRole('radio', { name: anAddress.line }).click();
  await app.checkScreen('phone-order');
  await page.setViewportSize(atADesk.viewport);
  await page.getByRole('heading', { name: 'Items' }).scrollIntoViewIfNeeded();
  await app.checkScreen('phone-order-desk');
  await page.getByRole('button', { name: 'Place order' }).click();

  await expect(page.getByText('Taken over the phone')).toBeVisible();
  expect((await farmer.get('/orders')).items).toMatchObject([
    {
      status: 'placed',
      paymentMethod: 'cod',
      addressSnapshot: anAddress,
      items: [{ name: plants.name, qty: 12 }],
    },
  ]);
});

test('staff pay by hand a refund that the bank keeps refusing', async ({ app, page, server }) => {
  const buyer = await newPerson(server);
  const order = await placePaidOrder(buyer, server.payments, [await newProduct(server)]);
  server.payments.refundOutcome = 'failed';
  await buyer.post(`/orders/${order.id}/cancel`);
  const refund = async () => (await buyer.get(`/orders/${order.id}`)).refunds[0];
  await expect.poll(refund).toMatchObject({ status: 'failed' });

  await app.signIn('staff');
  await app.open('/staff/refunds');
  await expect(page.getByText(order.number)).toBeVisible();
  await app.checkScreen('refunds');
  await page.getByRole('button', { name: 'Send again' }).last().click();
  await expect(page.getByText('Refused again.')).toBeVisible();
  await page.getByRole('button', { name: 'Paid by hand' }).last().click();
  await page.getByRole('textbox', { name: 'receipt number' }).fill('UTR 4471');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(order.number)).toBeHidden();
  expect(await refund()).toMatchObject({ status: 'processed', reference: 'UTR 4471' });
});

for (const { name, language, options } of [
  { name: 'hi', language: 'hi', options: {} },
  { name: 'desk', language: 'en', options: atADesk },
] as const) {
  test(`a link to the board opens that step, and a card opens its order (${name})`, async ({
    anotherPhone,
    server,
  }) => {
    await courierOnRound(server);
    const phone = await anotherPhone(options);
    const { page } = phone;
    const staff = await phone.signIn('staff');
    await phone.setLanguage(language);
    const [order] = (await staff.get('/staff/orders?status=out_for_delivery')).items;

    await phone.open('/staff/orders?status=out_for_delivery');
    await expect(page.getByText(order.number)).toBeVisible();
    await phone.checkScreen(`board-${name}`);
    await page.getByText(order.number).click();
    await expect(page.getByText(order.addressSnapshot.pin)).toBeVisible();
    await phone.checkScreen(`staff-order-${name}`);

    await phone.open('/staff/phone-order');
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await phone.checkScreen(`phone-order-blank-${name}`);
    await phone.open('/staff/refunds');
    await page.waitForLoadState('networkidle');
    await phone.checkScreen(`refunds-${name}`);
  });
}

test('a list with more orders to load does not offer to select them all', async ({
  app,
  page,
  server,
}) => {
  const [buyer, seed] = [await newPerson(server), await newProduct(server, { stock: 21 })];
  for (let count = 0; count < 21; count++) await placeOrder(buyer, [seed]);
  await app.signIn('staff');
  await app.open(`/staff/orders?phone=${buyer.phone.slice(3)}`);

  await page
    .getByRole('checkbox', { name: /^Select HB/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Select first 20' }).click();
  await expect(page.getByRole('button', { name: 'Confirm (20)' })).toBeVisible();
});
