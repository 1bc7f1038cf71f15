import { expect, type JourneyServer, test } from './support/journey';
import { advanceOrder, placeOrder } from './support/orders';
import { newPerson } from './support/people';
import type { Phone } from './support/phone';
import { newProduct } from './support/products';
import { button, shown } from './support/shopping';
import { signInBySms } from './support/signInSteps';

test.use({ shop: 'empty' });

async function loadVan(server: JourneyServer, ...names: string[]) {
  const staff = await newPerson(server, 'staff');
  const courier = await newPerson(server, 'courier', 'Balwant Gill');
  const seed = await newProduct(server, { pricePaise: 62_000 });
  const parcels = [];
  for (const name of names) {
    const buyer = await newPerson(server, 'buyer', name);
    const order = await placeOrder(buyer, [seed], { address: { name } });
    await advanceOrder(buyer, staff, order, 'shipped');
    await staff.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
    const code = async () => (await buyer.get(`/orders/${order.id}`)).deliveryOtp;
    parcels.push({ ...order, code });
  }
  return { staff, courier, parcels };
}

async function typeCode({ page }: Phone, code: string) {
  await button(page, 'कोड डालें').first().click();
  await page.getByRole('textbox').fill(code);
}

test('a courier signs in to their parcels, and sets out with all at once', async ({
  app,
  page,
  server,
}) => {
  const { courier } = await loadVan(server, 'Kamla Devi', 'Mohan Lal');
  await app.open('/account');
  await button(page, 'Sign in').click();
  await signInBySms(page, server, courier.phone);
  await expect(shown(page, 'Kamla Devi')).toBeVisible();
  await app.checkScreen('courier-morning');

  await button(page, 'Set out with 2 parcels').click();
  await button(page, 'Yes, set out').click();
  await expect(button(page, 'Enter code')).toHaveCount(2);

  await app.open();
  await expect(button(page, 'Enter code')).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a courier whose reply was lost is told that the parcel is delivered', async ({
  app,
  page,
  server,
}) => {
  const { courier, parcels } = await loadVan(server, 'कमला देवी');
  const [{ id, number, code }] = parcels;
  await courier.post(`/courier/parcels/${id}/start`);
  await app.signIn(courier);
  await app.setLanguage('hi');
  await app.open('/courier');

  await typeCode(app, await code());
  await app.loseNextReply(`/courier/parcels/${id}/deliver`);
  await button(page, 'डिलीवरी पूरी करें').click();
  await expect(page.getByRole('heading', { name: `ऑर्डर ${number} पहुँच गया।` })).toBeVisible();
  await button(page, 'ठीक है').click();
  await expect(shown(page, 'आज पहुँचाए')).toBeVisible();
  await app.checkScreen('courier-evening-hi');
});

test('a courier at the door is told not to hand over a cancelled parcel', async ({
  app,
  page,
  server,
}) => {
  const { staff, courier, parcels } = await loadVan(server, 'कमला देवी', 'मोहन लाल');
  const [{ id, code }, missed] = parcels;
  for (const parcel of parcels) await courier.post(`/courier/parcels/${parcel.id}/start`);
  await courier.post(`/courier/parcels/${missed.id}/fail`, { reason: 'nobody_home' });
  await app.signIn(courier);
  await app.setLanguage('hi');
  await app.open('/courier');

  await typeCode(app, await code());
  await page.route(`/courier/parcels/${id}/deliver`, async (route) => {
    await staff.post(`/staff/orders/${id}/status`, { status: 'cancelled', reason: 'buyer_asked' });
    await route.continue();
  });
  await button(page, 'डिलीवरी पूरी करें').click();
  await expect(page.getByText('न सामान दें, न कैश लें।')).toBeVisible();
  await app.checkScreen('courier-cancelled-hi');
  await button(page, 'ठीक है').click();
  await expect(shown(page, /^कमला देवी का ऑर्डर .* लौटा दें।$/)).toBeVisible();
  await expect(shown(page, /^पिछली बार: /)).toBeVisible();
  await app.checkScreen('courier-bring-back-hi');
});
