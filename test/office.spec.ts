import { buffer } from 'node:stream/consumers';
import { DAY } from '@halbeej/core/values/time';
import { expect, test } from './support/journey';
import { advanceOrder, placeOrder } from './support/orders';
import { newPerson } from './support/people';
import { aProduct, newProduct } from './support/products';
import { aShop, saveShopDetails } from './support/shopDetails';

test.use({ shop: 'empty' });

test('the guide leads staff through details, a zone and a courier', async ({ app, page }) => {
  const staff = await app.signIn('staff');
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.open('/staff');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await app.checkScreen('dashboard-empty');

  await press('Enter the shop’s details');
  await field('Legal name').fill(aShop.legalName);
  await field('Address').fill(aShop.address);
  await field('Support number').fill('1800 123 0000');
  await field('GSTIN').fill('09AAACH1235A1ZB');
  await press('Save');
  await expect(page.getByText('Enter the 15-character GSTIN')).toBeVisible();
  await app.checkScreen('settings-error');
  await field('GSTIN').fill(aShop.gstin);
  await press('Save');
  await expect(field('Support number')).toHaveValue(aShop.supportPhone);
  await goBack();

  await press('Choose where you deliver');
  await press('Add a zone');
  await field('Zone name').fill('Sitapur');
  await field('Days to deliver').fill('2');
  await field('PINs starting with').fill('261, 26x');
  await press('Save');
  await expect(page.getByText('“26x” is not the start of a PIN')).toBeVisible();
  await app.checkScreen('zone-sheet');
  await field('PINs starting with').fill('261, २६२');
  await press('Save');
  await expect(page.getByText('261, 262')).toBeVisible();
  await goBack();

  await press('Add a courier');
  await press('Add a person');
  await field('Mobile number').fill('98765 43210');
  await press('Save');
  await expect(page.getByText('+91 98765 43210')).toBeVisible();
  await press('(you)');
  await press('Remove from team');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('alert').filter({ hasText: /staff/i })).toBeVisible();
  await press('Cancel');
  await press('Close');
  await goBack();

  await expect(page.getByText('3 of 4 done')).toBeVisible();
  expect(await staff.get('/shop')).toMatchObject({ gstin: aShop.gstin });
});

test('once there are zones, a product says when it would reach a PIN', async ({
  app,
  page,
  server,
}) => {
  const staff = await newPerson(server, 'staff');
  await staff.post('/staff/zones', { name: 'Sitapur', prefixes: ['261'], days: 2 });
  await app.open(`/product/${(await newProduct(server)).id}`);
  const pin = page.getByRole('textbox', { name: 'Your PIN code' });
  await pin.fill('800001');
  await expect(page.getByText('We do not deliver to 800001 yet.')).toBeVisible();
  await page.getByRole('button', { name: 'Change PIN code' }).click();
  await pin.fill('२६१ ००१');
  await expect(page.getByText('Arrives at 261001 by')).toBeVisible();
  await app.checkScreen('product-delivery-date');
});

test('two people editing the settings lose nothing', async ({ app, page }) => {
  const staff = await app.signIn('staff');
  await app.open('/staff/settings');
  await page.getByRole('textbox', { name: 'Pesticide licence' }).fill('UP/P/19');
  await saveShopDetails(staff);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Load their changes and keep mine' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await staff.get('/shop')).toMatchObject({
    legalName: aShop.legalName,
    licences: { ...aShop.licences, pesticides: 'UP/P/19' },
  });
});

test("staff take a courier's cash, then free a waiting invoice and save it", async ({
  app,
  page,
  server,
}) => {
  const staff = await app.signIn('staff');
  const [buyer, courier] = [await newPerson(server), await newPerson(server, 'courier', 'Raju')];
  const order = await placeOrder(buyer, [await newProduct(server, { hsn: '1001', gstRatePct: 0 })]);
  await staff.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
  await advanceOrder(buyer, staff, order, 'delivered');

  await app.open('/staff');
  await expect(page.getByRole('group', { name: 'Sales today: ₹199' })).toBeVisible();
  await page.getByRole('button', { name: 'Receive cash from Raju' }).click();
  await page.getByRole('button', { name: 'Yes, received' }).click();
  await expect(page.getByText('Cash with couriers')).toBeHidden();

  await page.getByRole('button', { name: 'Invoices waiting for details' }).click();
  await expect(page.getByText('Needs the legal name, address and GSTIN')).toBeVisible();
  await app.checkScreen('invoices-waiting');
  await saveShopDetails(staff);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /Invoice INV/ }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^INV-\d{4}-000001\.pdf$/);
  expect(String(await buffer(await download.createReadStream()))).toMatch(/^%PDF[^]*%%EOF\s*$/);
});

test('staff find who changed a product’s stock, and why', async ({ app, page, server }) => {
  const staff = await app.signIn('staff');
  await newProduct(server);
  const urea = await staff.post('/staff/products', aProduct({ name: { en: 'Urea' } }));
  await staff.post(`/staff/products/${urea.id}/stock`, { change: -4, reason: 'damaged' });

  await app.open('/staff/history');
  await page.getByRole('button', { name: 'Choose a product' }).click();
  await page.getByRole('searchbox').fill('urea');
  await page.getByRole('button', { name: /Urea.*Annapurna/ }).click();
  await expect(page.getByText('Wheat seed')).toHaveCount(0);
  await expect(page.getByText('Stock: 100 to 96')).toBeVisible();
  await expect(page.getByText('Damaged or expired')).toBeVisible();
  await expect(page.getByText(staff.name)).toHaveCount(2);
  await app.checkScreen('history-product');
  await page.getByRole('checkbox', { name: 'Prices' }).click();
  await expect(page.getByText('No changes here yet')).toBeVisible();
});

test('a week of trade reads in Hindi on a phone and in English at a desk', async ({
  app,
  anotherPhone,
  server,
}) => {
  test.slow();
  server.clock.advance(-7 * DAY);
  const [owner, buyer] = [await newPerson(server, 'staff', 'Meena Rao'), await newPerson(server)];
  const courier = await newPerson(server, 'courier', 'Raju');
  await saveShopDetails(owner);
  await owner.post('/staff/zones', { name: 'Sitapur', prefixes: ['261', '262'], days: 2 });
  const seed = await newProduct(server, {
    pricePaise: 60_000,
    stock: 36,
    hsn: '1001',
    gstRatePct: 0,
  });
  for (const qty of [3, 5, 2, 8, 4, 1, 6]) {
    server.clock.advance(DAY);
    const order = await placeOrder(buyer, [{ ...seed, qty }]);
    await owner.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
    await advanceOrder(buyer, owner, order, qty % 2 ? 'delivered' : 'placed');
  }

  const desk = await anotherPhone({ viewport: { width: 1280, height: 800 } });
  await app.setLanguage('hi');
  const sights = {
    settings: 'GSTIN',
    zones: '261, 262',
    team: 'Raju',
    history: 'Meena Rao',
    invoices: 'INV/',
    dashboard: '₹3,600',
  };
  for (const [place, device] of Object.entries({ phone: app, desk })) {
    await device.signIn('staff');
    for (const [name, sight] of Object.entries(sights)) {
      await device.open(name === 'dashboard' ? '/staff' : `/staff/${name}`);
      await expect(device.page.getByText(sight).filter({ visible: true }).first()).toBeVisible();
      await device.checkScreen(`${name}-${place}`);
    }
    await device.page.getByRole('checkbox', { name: '30' }).click();
    await device.page.getByRole('button', { name: /Earlier bar|इससे पहले/ }).click();
    await expect(device.page.getByText(/^₹600 · 1 /)).toBeVisible();
    await expect(device.page.getByText('₹17,400').last()).toBeVisible();
    await device.checkScreen(`sales-${place}`);
  }
});
