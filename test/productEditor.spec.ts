import { expect, test } from './support/journey';
import { newProduct } from './support/products';
import { button, shown } from './support/shopping';
import { fill, upload } from './support/staffSteps';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const chip = (page, name) => page.getByRole('dialog').getByRole('checkbox', { name });

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('staff add a product, mend its errors at the fields, and add a second pack', async ({
  app,
  page,
  server,
}) => {
  await newProduct(server, { sku: 'TAKEN' });
  const staff = await app.signIn('staff');
  await app.open('/staff/products');
  await button(page, /Add a product/).click();
  await chip(page, 'Pesticides').click();
  await chip(page, 'Cotton').click();
  await chip(page, 'Green label').click();
  await button(page, 'Add a specification').click();
  await upload(page, 'Add picture', 'mobile/assets/images/logo.png');
  await fill(page, {
    'Name (English)': 'Karanj oil',
    'Name (Hindi)': 'करंज का तेल',
    Brand: 'Balram',
    'Pack size': '1 L',
    SKU: 'taken',
    Price: '2,4',
    MRP: '1,250',
    'HSN code': '3808',
    'GST rate (%)': '18',
    'Opening stock': '25',
    'Feature (English)': 'Form',
    'Dose per acre': '500',
  });
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an amount in rupees')).toBeVisible();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await app.checkScreen('product-editor-errors');

  await fill(page, { Price: '19.99', 'Value (English)': 'Liquid' });
  await button(page, 'Save').click();
  await expect(box(page, 'SKU')).toBeFocused();
  await expect(page.getByText('Another product has this SKU.')).toBeVisible();
  await fill(page, { SKU: 'K1' });
  await save(page);

  await button(page, 'Add a pack size: Karanj oil').click();
  await expect(box(page, 'Pack size')).toBeInViewport();
  await fill(page, { 'Pack size': '5 L', Price: '90', MRP: '90' });
  await save(page);
  const [, { id }] = (await staff.get('/staff/products?query=karanj')).items;
  expect(await staff.get(`/products/${id}`)).toMatchObject({
    pricePaise: 1999,
    mrpPaise: 125_000,
    stock: 25,
    toxicity: 'green',
    suitableCrops: ['cotton'],
    images: [expect.any(String)],
    specs: [{ value: { en: 'Liquid' } }],
    dosePerAcre: { amount: 500 },
    otherPacks: [{ packSize: '5 L' }],
  });
  await app.checkScreen('staff-products');
});

test("a stale edit is refused, and then saved on top of a colleague's", async ({
  app,
  page,
  server,
}) => {
  const seed = await newProduct(server);
  const staff = await app.signIn('staff');
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open(`/staff/products?edit=${seed.id}`);
  await fill(page, { Price: '140' });
  await app.checkScreen('product-editor-desk');
  await staff.put(`/staff/products/${seed.id}`, { ...seed, brand: 'Balram', version: 1 });

  await button(page, 'Save').click();
  await button(page, 'Bring in their changes').click();
  await expect(box(page, 'Brand')).toHaveValue('Balram');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await save(page);
  expect(await staff.get(`/products/${seed.id}`)).toMatchObject({
    brand: 'Balram',
    pricePaise: 14_000,
  });
  await app.checkScreen('staff-products-desk');
});

test('low stock is counted without undoing a sale, and the history says why', async ({
  app,
  page,
  server,
}) => {
  const { id } = await newProduct(server, { name: { en: 'Oat seed', hi: 'जई का बीज' }, stock: 4 });
  const staff = await app.signIn('staff');
  await app.setLanguage('hi');
  await app.open('/staff/products?flag=low_stock');
  await expect(shown(page, 'जई का बीज')).toBeVisible();
  await app.checkScreen('staff-products-hi');
  await button(page, 'स्टॉक बदलें: जई का बीज').click();
  await chip(page, 'स्टॉक की गिनती').click();
  await fill(page, { 'गिनती में कितने नग': '९' });
  await app.checkScreen('stock-hi');

  await staff.post(`/staff/products/${id}/stock`, { change: -1, reason: 'sold_at_counter' });
  await button(page, 'सेव करें').click();
  await expect(page.getByText('गिनती के बीच स्टॉक बदल गया')).toBeVisible();
  await fill(page, { 'गिनती में कितने नग': '8' });
  await button(page, 'सेव करें').click();
  await expect(button(page, /जई का बीज.*स्टॉक में 8/)).toBeVisible();
  await button(page, 'पुराने बदलाव: जई का बीज').click();
  await expect(shown(page, /स्टॉक की गिनती/)).toBeVisible();

  await app.open(`/staff/products?edit=${id}`);
  await expect(box(page, 'ब्रांड')).toHaveValue('Annapurna');
  await app.checkScreen('product-editor-hi');
});
