import { expect, test } from './support/journey';
import { placeOrder } from './support/orders';
import { newPerson } from './support/people';
import { aShop } from './support/shopDetails';
import { button, shown, toast } from './support/shopping';
import { choose, csvFile, downloaded, fill, upload } from './support/staffSteps';

test.use({ shop: 'empty' });

const catalogue = `Code,Item,Group,Company,Packing,Rate,Qty
U45,Urea,Fertilizers,Balram,45 kg,Rs. 300/-,40`;

test('an empty shop is set up in the app, and delivers and invoices its first order', async ({
  app,
  page,
  server,
  anotherPhone,
}) => {
  test.slow();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const save = () => button(page, 'Save').last().click();
  const visit = async (name: string, work: () => Promise<void>) => {
    await openTab('More');
    await button(page, name).click();
    await work();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Back').click();
  };
  await app.signIn('staff');
  await app.open();
  await expect(shown(page, 'Get your shop ready')).toBeVisible();

  await visit('Shop settings', async () => {
    await fill(page, {
      'Legal name': aShop.legalName,
      Address: aShop.address,
      GSTIN: aShop.gstin,
      'Support number': aShop.supportPhone,
    });
    await save();
    await expect(toast(page, 'Saved')).toBeVisible();
  });
  await visit('Team', async () => {
    await button(page, /^Add a person/).click();
    await fill(page, { 'Mobile number': '98765 43210', Name: 'Raju' });
    await save();
  });
  await visit('Import products', async () => {
    await upload(page, 'Choose a file', csvFile(catalogue));
    await button(page, 'Preview').click();
    await button(page, 'Import 1 row').click();
    await expect(shown(page, 'The import is saved.')).toBeVisible();
  });
  await openTab('Products');
  await button(page, /^Urea/).click();
  await upload(page, 'Add picture', 'mobile/assets/images/logo.png');
  await expect(button(page, 'Remove picture 1')).toBeVisible();
  await save();
  await visit('Offers', async () => {
    await button(page, /^Add an offer/).click();
    await fill(page, { 'Title (English)': 'Opening week', 'Discount (%)': '10' });
    await page.getByRole('switch', { name: 'The whole shop' }).click();
    await save();
  });
  await visit('Suppliers', async () => {
    await button(page, /^Add a supplier/).click();
    await fill(page, { Name: 'Kisan Hire', 'Mobile number': '98111 22233', District: 'Sitapur' });
    await page.getByRole('switch', { name: /^Verified/ }).click();
    await save();
  });
  await visit('Rental listings', async () => {
    await button(page, /^Add a listing/).click();
    await choose(page, 'Supplier', 'Kisan Hire');
    await choose(page, 'Equipment type', 'Tractor');
    await fill(page, { 'Title (English)': 'Red tractor', 'Daily rate': '800', Deposit: '2,000' });
    await save();
  });

  const farmer = await newPerson(server);
  expect((await farmer.get('/rental-listings')).items).toMatchObject([{ dailyRatePaise: 800_00 }]);
  const [urea] = (await farmer.get('/products')).items;
  expect(urea).toMatchObject({ salePricePaise: 270_00, image: expect.stringContaining('/media/') });
  const { id, number } = await placeOrder(farmer, [{ ...urea, qty: 2 }]);

  await openTab('Orders');
  await shown(page, number).click();
  await button(page, 'Assign courier').click();
  await page.getByRole('radio', { name: 'Raju' }).click();
  await save();
  await button(page, `Confirm: ${number}`).click();
  await button(page, `Ship: ${number}`).click();
  await button(page, 'See what is missing').click();
  await button(page, /^Urea.*Needs a GST rate/).click();
  await expect(page.getByRole('textbox', { name: 'HSN code' })).toBeInViewport();
  await fill(page, { 'HSN code': '3102', 'GST rate (%)': '5' });
  await save();
  expect(String(await downloaded(page, /^Invoice INV/))).toMatch(/^%PDF/);
  await button(page, 'Back').click();
  await expect(button(page, `Send out: ${number}`)).toBeVisible();
  await button(page, 'Back').click();

  await openTab('More');
  await button(page, 'Team').click();
  await button(page, /^Raju/).click();
  await button(page, 'See their parcels').click();
  await expect(button(page, `Send out: ${number}`)).toBeVisible();

  const van = await anotherPhone();
  await van.signIn({ phone: '+919876543210' });
  await van.open();
  await button(van.page, 'Start delivery').click();
  await button(van.page, 'Enter code').click();
  await van.page.getByRole('textbox').fill((await farmer.get(`/orders/${id}`)).deliveryOtp);
  await button(van.page, 'Mark delivered').click();
  await expect(shown(van.page, 'Delivered today')).toBeVisible();

  await visit('Export', async () => {
    expect(String(await downloaded(page, 'Export the orders'))).toMatch(
      /delivered.*Urea.*,3102,2,5,514.28,12.86,12.86,0,540\n/,
    );
  });
  await openTab('Home');
  await expect(page.getByRole('group', { name: 'Sales today: ₹540' })).toBeVisible();
  await expect(button(page, 'Receive cash from Raju')).toBeVisible();
  await button(page, 'Back to the shop').click();
  await expect(page.getByRole('tab', { name: 'Cart' })).toBeVisible();
});
