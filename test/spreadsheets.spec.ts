import { expect, test } from './support/journey';
import { newProduct } from './support/products';
import { button, shown } from './support/shopping';
import { csvRecords } from './support/spreadsheets';
import { choose, csvFile, downloaded, upload } from './support/staffSteps';

test.use({ shop: 'empty' });

const priceList = `Gupta Traders
Code;Maal;Group;Rate
W1;;;140
P1;Garden pea;Seed;Rs. 450/-
S1;Knapsack sprayer;Tools;1,250
X1;Sickle;Tools;2,4`;

test("staff match, preview and import a dealer's file, then export the shop", async ({
  app,
  page,
  server,
}) => {
  await newProduct(server, { sku: 'W1' });
  await app.signIn('staff');
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open('/staff/import');
  await upload(page, 'Choose a file', csvFile('name,price'));
  await expect(page.getByRole('alert')).toContainText('needs a header row with products');

  await upload(page, 'Choose a file', csvFile(priceList));
  await choose(page, 'Name (English)', 'Maal');
  await choose(page, 'Tools', 'Farm machinery');
  await page.getByRole('textbox', { name: 'Brand' }).fill('Gupta');
  await app.checkScreen('import-match-desk');
  await button(page, 'Preview').click();
  await expect(shown(page, 'Row 6').locator('..')).toContainText(
    'Price “2,4”: This is not a clear amount',
  );
  await page.getByRole('checkbox', { name: 'Changed' }).click();
  await expect(shown(page, 'Price: ₹150 → ₹140')).toBeVisible();
  await app.checkScreen('import-preview-desk');

  const holder = await server.shop.pool.connect();
  try {
    await holder.query('begin; select from products for update');
    await button(page, 'Import 3 rows').click();
    await expect(page.getByRole('progressbar', { name: 'Saving: 2 of 3' })).toBeVisible();
    await app.checkScreen('import-progress-desk');
  } finally {
    holder.release(true);
  }
  await expect(page.getByRole('group', { name: 'New: 2' })).toBeVisible();
  await button(page, 'See products').click();
  await expect(shown(page, 'Knapsack sprayer')).toBeVisible();

  await app.open('/staff/export');
  expect(csvRecords(await downloaded(page, 'Export the catalogue'))).toMatchObject([
    { sku: 'W1', brand: 'Annapurna', price: '140' },
    { sku: 'P1', brand: 'Gupta', price: '450' },
    { sku: 'S1', category: 'machinery', price: '1250' },
  ]);
  expect(String(await downloaded(page, 'Export the orders'))).toContain('cgst,sgst,igst');
  await app.checkScreen('export-desk');
});

test('a refused row is explained in Hindi', async ({ app, page }) => {
  await app.signIn('staff');
  await app.setLanguage('hi');
  await app.open('/staff/import');
  await expect(button(page, 'फ़ाइल चुनें')).toBeVisible();
  await app.checkScreen('import-hi');
  await upload(
    page,
    'फ़ाइल चुनें',
    csvFile('नाम,श्रेणी,कंपनी,दाम\nमटर,बीज,बलराम,४५०\n????,बीज,बलराम,90\n????,बीज,बलराम,95'),
  );
  await expect(shown(page, 'कॉलम मिलाएँ')).toBeVisible();
  await app.checkScreen('import-match-hi');
  await button(page, 'बदलाव देखें').click();
  await expect(shown(page, 'लाइन 3').locator('..')).toContainText('अक्षर बिगड़ गए हैं');
  await expect(shown(page, 'लाइन 4 में भी')).toBeVisible();
  await app.checkScreen('import-preview-hi');
  await button(page, '1 सामान सेव करें').click();
  await expect(shown(page, 'फ़ाइल का सामान सेव हो गया।')).toBeVisible();

  await app.open('/staff/export');
  await page.getByLabel('आखिरी दिन').fill('2020-01-01');
  await button(page, 'ऑर्डर डाउनलोड करें').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await app.checkScreen('export-hi');
});
