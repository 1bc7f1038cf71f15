import { expect, type JourneyServer, test } from './support/journey';
import { advanceOrder, placeOrder, wrongCode } from './support/orders';
import { newPerson } from './support/people';
import { newProduct } from './support/products';
import { courierOnRound } from './support/round';

async function aShippedParcel(server: JourneyServer) {
  const buyer = await newPerson(server);
  const staff = await newPerson(server, 'staff', 'Sunita Verma');
  const courier = await newPerson(server, 'courier', 'Balwant Gill');
  const seed = await newProduct(server, { pricePaise: 62_000 });
  const order = await placeOrder(buyer, [{ ...seed, qty: 2 }], {
    address: { landmark: 'Behind the school' },
  });
  await advanceOrder(buyer, staff, order, 'shipped');
  await staff.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
  return { buyer, staff, courier, order, read: () => buyer.get(`/orders/${order.id}`) };
}

test('acceptance check 7: the buyer sees the code, and a wrong one leaves the status unchanged', async ({
  app,
  page,
  server,
  anotherPhone,
}) => {
  const { buyer, staff, courier, order, read } = await aShippedParcel(server);
  await app.signIn(buyer);
  await app.open(`/orders/${order.id}`);
  await expect(page.getByText('Balwant Gill')).toBeVisible();

  const desk = await anotherPhone();
  await desk.signIn(staff);
  await desk.open(`/staff/order/${order.id}`);
  await desk.page.getByRole('button', { name: /^Send out: / }).click();
  await expect(desk.page.getByRole('button', { name: /^Enter code: / })).toBeVisible();

  const { deliveryOtp } = await read();
  const shownCode = page.getByRole('img', { name: `Delivery code: ${[...deliveryOtp].join(' ')}` });
  await expect(shownCode).toBeVisible({ timeout: 30_000 });

  const van = await anotherPhone();
  await van.signIn(courier);
  await van.open('/courier');
  await expect(van.page.getByText('Collect ₹1,240')).toBeVisible();
  await van.page.getByRole('button', { name: 'Enter code' }).click();
  await van.page.getByRole('textbox').fill(wrongCode(deliveryOtp));
  await van.page.getByRole('button', { name: 'Mark delivered' }).click();
  await expect(van.page.getByText('Tries left: 4')).toBeVisible();
  await van.checkScreen('courier-wrong-code');
  expect((await read()).status).toBe('out_for_delivery');

  await van.page.getByRole('textbox').fill(deliveryOtp);
  await van.page.getByRole('button', { name: 'Mark delivered' }).click();
  await expect(van.page.getByText('Nothing to deliver')).toBeVisible();
  await expect(van.page.getByText('₹1,240')).toHaveCount(3);
  await van.checkScreen('courier-done');
  await expect(page.getByText(/^Delivered on/)).toBeVisible({ timeout: 30_000 });
});

test('a courier finds the address with no signal, and later records that nobody was home', async ({
  app,
  page,
  server,
}) => {
  const { courier, read } = await aShippedParcel(server);
  await app.signIn(courier);
  await app.open('/courier');
  await page.getByRole('button', { name: 'Start delivery' }).click();
  await expect(page.getByRole('button', { name: 'Enter code' })).toBeVisible();

  await page.waitForFunction(() =>
    JSON.stringify([localStorage, sessionStorage]).includes('Behind the school'),
  );
  await app.setOffline(true);
  await app.open('/courier');
  await expect(page.getByText('Behind the school')).toBeVisible();
  await app.checkScreen('courier-offline');

  await app.setOffline(false);
  await page.getByRole('button', { name: 'Could not deliver' }).click();
  await page.getByRole('checkbox', { name: 'Nobody at home' }).click();
  await app.checkScreen('courier-failed');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Start delivery' })).toBeVisible();
  expect((await read()).events.at(-1)).toMatchObject({ status: 'shipped', reason: 'nobody_home' });
});

test('staff unlock an order by sending the buyer a new code', async ({ app, page, server }) => {
  const { buyer, staff, courier, order, read } = await aShippedParcel(server);
  const { deliveryOtp } = await advanceOrder(buyer, staff, order, 'out_for_delivery');
  for (let miss = 0; miss < 5; miss++) {
    await courier.try.post(`/courier/parcels/${order.id}/deliver`, { otp: wrongCode(deliveryOtp) });
  }

  await app.signIn(staff);
  await app.open(`/staff/order/${order.id}`);
  await page.getByRole('button', { name: /^Enter code: / }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Send a new code' }).click();
  await expect(sheet.getByText('5 tries left')).toBeVisible();
  await sheet.getByRole('textbox').fill((await read()).deliveryOtp);
  await sheet.getByRole('button', { name: 'Mark delivered' }).click();
  await expect(page.getByText(/^Delivered on/)).toBeVisible();
});

for (const language of ['en', 'hi'] as const) {
  test(`a courier's parcels are grouped by village (${language})`, async ({
    app,
    page,
    server,
  }) => {
    await app.signIn(await courierOnRound(server));
    await app.setLanguage(language);
    await app.open('/courier');
    await expect(page.getByRole('heading', { name: 'Biswan' })).toHaveCount(1);
    await app.checkScreen(`courier-${language}`);
  });
}
