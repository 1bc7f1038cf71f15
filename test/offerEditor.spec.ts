import { istDate, nextIstMidnight, plusDays } from '@halbeej/core/values/time';
import { expect, test } from './support/journey';
import { newOffer } from './support/offers';
import { newProduct } from './support/products';
import { button } from './support/shopping';

const box = (page, name) => page.getByRole('textbox', { name });

// Days are Indian days wherever the desk is.
test.use({ timezoneId: 'America/Los_Angeles' });

test('staff see final prices, run an offer through its last day, and end it', async ({
  app,
  page,
  server,
}) => {
  const oats = await newProduct(server, { name: { en: 'Fodder oats' } });
  const rye = await newProduct(server, { name: { en: 'Fodder rye' } });
  await newOffer(server, { productIds: [rye.id], discountPct: 30 });
  const staff = await app.signIn('staff');
  const lastDay = plusDays(istDate(server.shop.now()), 3);
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open('/staff/offers');
  await button(page, /Add an offer/).click();
  await box(page, 'Title (English)').fill('Fodder week');
  await box(page, 'Discount (%)').fill('10');
  await page.getByLabel('Last day').fill(lastDay);
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a product, or switch on the whole shop.')).toBeVisible();

  await button(page, 'Choose products').click();
  await page.getByRole('checkbox', { name: 'Fodder oats' }).click();
  await page.getByRole('checkbox', { name: 'Fodder rye' }).click();
  await app.checkScreen('offer-products-desk');
  await button(page, 'Done (2 chosen)').click();
  await expect(page.getByText('₹135', { exact: true })).toBeVisible();
  await expect(page.getByText('Another offer gives 30% off')).toBeVisible();
  await button(page, 'Add picture').scrollIntoViewIfNeeded();
  await app.checkScreen('offer-editor-desk');
  await button(page, 'Save').click();
  await expect(button(page, 'End now: Fodder week')).toBeVisible();
  await app.checkScreen('staff-offers-desk');
  expect(await staff.get(`/products/${oats.id}`)).toMatchObject({
    salePricePaise: 13_500,
    offerEndsAt: `${lastDay}T18:30:00.000Z`,
  });

  await button(page, 'End now: Fodder week').click();
  await button(page, 'End now').click();
  await button(page, /Fodder week.*Ended/).click();
  await box(page, 'Title (English)').fill('Fodder days');
  await button(page, 'Save').click();
  await expect(button(page, /Fodder days.*Ended/)).toBeVisible();
  expect((await staff.get(`/products/${oats.id}`)).salePricePaise).toBe(15_000);
});

test('a shop-wide coupon becomes a deal that ends at midnight', async ({ app, page, server }) => {
  const staff = await app.signIn('staff');
  const newest = async () => (await staff.get('/staff/offers')).items[0];
  await app.setLanguage('hi');
  await app.open('/staff/offers');
  await button(page, /नया ऑफ़र जोड़ें/).click();
  await box(page, 'नाम').first().fill('Mela');
  await box(page, 'छूट (%)').fill('5');
  await box(page, 'कूपन कोड').fill('mela 5');
  await box(page, 'एक ग्राहक कितनी बार').fill('2');
  await app.checkScreen('offer-editor-hi');
  await page.getByRole('switch', { name: 'पूरी दुकान' }).click();
  await button(page, 'सेव करें').click();
  await expect.poll(newest).toMatchObject({ couponCode: 'MELA5', usesPerBuyer: 2, shopWide: true });
  await expect(button(page, /^Mela/)).toBeVisible();
  await app.checkScreen('staff-offers-hi');

  await button(page, /^Mela/).click();
  await page.getByRole('switch', { name: 'आज की डील' }).click();
  await button(page, 'सेव करें').click();
  await expect.poll(newest).toMatchObject({
    couponCode: null,
    isDealOfDay: true,
    endsAt: nextIstMidnight(server.shop.now()).toISOString(),
  });
});
