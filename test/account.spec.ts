import { Readable } from 'node:stream';
import { loadPinDirectory } from '@halbeej/server/places/pinDirectory';
import { expect, test } from './support/journey';
import { anAddress } from './support/people';
import { newProduct } from './support/products';

test.use({ shop: 'empty' });

test('acceptance check 5: Hindi applies at once, and a product without Hindi shows English', async ({
  app,
  page,
  server,
}) => {
  await newProduct(server);
  await newProduct(server, { name: { en: 'Drip kit' } });
  const shown = (text: string) => page.getByText(text).filter({ visible: true }).first();
  await app.open('/');
  await expect(shown('Wheat seed')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await app.checkScreen('account-guest');
  await page.getByRole('button', { name: 'Language English' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByRole('heading', { name: 'भाषा' })).toBeVisible();
  await app.checkScreen('language-hi');

  await page.getByRole('button', { name: 'पीछे जाएँ' }).click();
  await page.getByRole('tab', { name: 'होम' }).click();
  await expect(shown('गेहूँ का बीज')).toBeVisible();
  await expect(shown('Drip kit')).toBeVisible();
  await expect(shown('Wheat seed')).toBeHidden();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'खाता' })).toBeVisible();
});

test('a farmer corrects their name, then signs out of the shared phone', async ({ app, page }) => {
  const buyer = await app.signIn('buyer');
  await app.open('/account');
  await expect(page.getByText('+91 90000 00003')).toBeVisible();
  await app.checkScreen('account');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill('रमेश यादव');
  await app.checkScreen('profile-sheet');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('रमेश यादव')).toBeVisible();
  expect((await buyer.get('/me')).name).toBe('रमेश यादव');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Welcome to HalBeej')).toBeVisible();
  await expect(page.getByText('रमेश यादव')).toHaveCount(0);
  await expect.poll(async () => (await buyer.try.get('/me')).status).toBe(401);
});

test('the farm profile is checked, guarded against leaving, and saved', async ({ app, page }) => {
  const buyer = await app.signIn('buyer');
  await buyer.put('/me/farm', { crops: ['rice'], district: 'Sitapur' });
  await app.setLanguage('hi');
  await app.open('/account');
  await expect(page.getByText(buyer.name)).toBeVisible();
  await app.checkScreen('account-hi');

  await page.getByRole('button', { name: 'मेरा खेत' }).click();
  await expect(page.getByRole('checkbox', { name: 'धान' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'गेहूँ' }).click();
  await page.getByRole('checkbox', { name: 'दोमट' }).click();
  await page.getByLabel('ज़मीन (एकड़)').fill('2,4');
  await page.getByRole('button', { name: 'सेव करें' }).click();
  await expect(page.getByText('अंकों में लिखें')).toBeVisible();
  await page.getByLabel('ज़मीन (एकड़)').fill('20,000');
  await expect(page.getByText('10000 या इससे कम लिखें।')).toBeVisible();
  await page.getByLabel('ज़मीन (एकड़)').fill('२.५');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.checkScreen('farm-hi');

  await page.getByRole('button', { name: 'पीछे जाएँ' }).click();
  await page.getByRole('button', { name: 'भरते रहें' }).click();
  await page.getByRole('button', { name: 'सेव करें' }).click();
  await expect(page.getByText('खेत की जानकारी सेव हो गई')).toBeVisible();
  expect(await buyer.get('/me/farm')).toEqual({
    userId: buyer.id,
    crops: ['rice', 'wheat'],
    soilType: 'alluvial',
    landAcres: 2.5,
    district: 'Sitapur',
  });
  await page.getByRole('button', { name: 'पीछे जाएँ' }).click();
  await expect(page.getByRole('tab', { name: 'खाता' })).toBeVisible();
});

test('a PIN code fills in the district and state and suggests the village', async ({
  app,
  page,
  server,
}) => {
  const buyer = await app.signIn('buyer');
  const offices = ['Hempur', 'Rampur'].map((office) => `261001,${office},Sitapur,Uttar Pradesh`);
  const directory = ['pincode,officename,district,statename', ...offices].join('\n');
  await loadPinDirectory(server.shop, Readable.from(Buffer.from(directory)));
  await app.open('/addresses');
  await expect(page.getByText('No address yet')).toBeVisible();
  await app.checkScreen('addresses-empty');

  await page.getByRole('button', { name: 'Add address' }).click();
  await page.getByLabel('PIN code').fill('261 001');
  await expect(page.getByLabel('District')).toHaveValue('Sitapur');
  await app.checkScreen('address-sheet');
  await page.getByRole('button', { name: 'Rampur' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();

  await expect(page.getByText('Rampur, Sitapur, Uttar Pradesh 261001')).toBeVisible();
  expect((await buyer.get('/addresses')).items).toMatchObject([
    { name: buyer.name, phone: buyer.phone, isDefault: true },
  ]);
});

test('an edit survives a stray tap and a lost signal, and an address can be removed', async ({
  app,
  page,
}) => {
  const buyer = await app.signIn('buyer');
  await buyer.post('/addresses', anAddress);
  await buyer.post('/addresses', { ...anAddress, line: 'Canal farm', district: 'सीतापुर' });
  await app.open('/addresses');
  await expect(page.getByText('Canal farm')).toBeVisible();
  await app.checkScreen('addresses');

  await page.getByRole('button', { name: 'Edit address: Canal farm' }).click();
  await page.getByLabel('Landmark').fill('Behind the school');
  await page.getByRole('switch', { name: 'Make this my default' }).click();
  await page.getByRole('button', { name: 'State: Uttar Pradesh' }).click();
  await page.getByRole('searchbox').fill('utta');
  await app.checkScreen('state-sheet');
  await page.getByRole('radio', { name: 'Uttarakhand' }).click();

  await page.mouse.click(180, 20);
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await app.checkScreen('discard-dialog');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save address' })).toBeDisabled();
  await app.checkScreen('address-sheet-offline');
  await app.setOffline(false);
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByText('Behind the school, सीतापुर, Uttarakhand')).toBeVisible();

  await page.getByRole('button', { name: 'Remove address: Rampur' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Rampur')).toBeHidden();
  expect((await buyer.get('/addresses')).items).toMatchObject([{ line: 'Canal farm' }]);
});
