import { nextIstMidnight, SECOND } from '@halbeej/core/values/time';
import { demoCoupons } from '@halbeej/dev-server/demo/landmarks';
import { expect, test } from './support/journey';
import { newOffer } from './support/offers';
import { placeOrder } from './support/orders';
import { newPerson } from './support/people';
import { newProduct } from './support/products';
import { scrollTo } from './support/scrollTo';

test('a guest goes from Home to the deals, an offer, a crop and a category', async ({
  app,
  page,
}) => {
  const region = (name: string) => page.getByRole('region', { name });
  const back = () => page.getByRole('button', { name: 'Back' }).click();
  const aProduct = page.getByRole('link', { name: /₹/ }).first();

  await app.open();
  await expect(region('Deals of the day')).toContainText(/\d\d:\d\d:\d\d left/);
  await app.checkScreen('home');
  await page.getByRole('button', { name: 'See all: Deals of the day' }).click();
  await expect(aProduct).toHaveAccessibleName(/% off/);
  await app.checkScreen('deals');
  await back();

  await scrollTo(page.getByRole('link', { name: /All offers/ }));
  await app.checkScreen('home-recommended');
  await page.getByRole('link', { name: /All offers/ }).click();
  const coupon = page.getByRole('link', { name: demoCoupons.organic.couponCode });
  await expect(page.getByRole('heading', { name: 'Offers' })).toBeVisible();
  await scrollTo(coupon);
  await app.checkScreen('offers');
  await coupon.click();
  await expect(page.getByText('Apply this coupon in your cart')).toBeVisible();
  await expect(aProduct).toBeVisible();
  await app.checkScreen('offer');
  await back();
  await back();

  await scrollTo(region('Shop by crop'));
  await app.checkScreen('home-crops');
  await region('Shop by crop').getByRole('link', { name: 'Wheat' }).click();
  await expect(page.getByRole('heading', { name: 'Wheat' })).toBeVisible();
  await expect(aProduct).toBeVisible();
  await back();

  await page.getByRole('tab', { name: /Categories/ }).click();
  await expect(region('Seeds')).toBeVisible();
  await app.checkScreen('categories');
  await page.getByRole('link', { name: 'Farm machinery' }).click();
  await expect(page.getByRole('heading', { name: 'Farm machinery' })).toBeVisible();
  await expect(aProduct).toBeVisible();
  await app.checkScreen('category');
});

test("a buyer's Home, in Hindi, shows the order on its way and offers it again", async ({
  app,
  page,
  server,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  await buyer.put('/me/farm', { crops: ['mustard'], district: 'सीतापुर' });
  const { items } = await buyer.get('/products?category=fertilizers&sort=price_asc&limit=2');
  const order = await placeOrder(buyer, items);
  await app.setLanguage('hi');
  await app.open();

  await expect(page.getByRole('link', { name: order.number })).toContainText('तक पहुँचेगा');
  await expect(page.getByText('सीतापुर')).toBeVisible();
  await app.checkScreen('home-hi');
  await scrollTo(page.getByRole('link', { name: /सभी ऑफ़र/ }));
  await app.checkScreen('home-recommended-hi');
  await scrollTo(page.getByRole('region', { name: 'फ़सल के हिसाब से' }));
  await expect(page.getByRole('region', { name: 'फिर से खरीदें' })).toContainText(items[0].name.hi);
  await app.checkScreen('home-buy-again-hi');
});

test('acceptance check 12: wheat on alluvial soil comes first in Recommended', async ({
  app,
  page,
  server,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  await app.open();
  const invitation = page.getByRole('link', { name: /What do you grow/ });
  await scrollTo(invitation);
  await invitation.click();
  await page.getByRole('checkbox', { name: 'Wheat' }).click();
  await page.getByRole('checkbox', { name: 'Alluvial' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/saved/i)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const row = page.getByRole('region', { name: 'Recommended for you' });
  await expect(row).toContainText('For your wheat');
  const [first] = (await buyer.get('/recommendations')).items;
  const { suitableCrops, suitableSoils } = await buyer.get(`/products/${first.id}`);
  expect([...suitableCrops, ...suitableSoils]).toEqual(
    expect.arrayContaining(['wheat', 'alluvial']),
  );
  const card = row.getByRole('link', { name: `${first.name.en} ${first.packSize}` });
  await expect.poll(async () => (await card.boundingBox())?.x).toBeLessThan(20);
  await expect(invitation).toBeHidden();
});

test('at midnight, with no signal, the deals go and their prices lapse', async ({
  app,
  page,
  server,
}) => {
  const { id } = await newProduct(server, { name: { en: 'Barley seed' } });
  await newOffer(server, { productIds: [id], isDealOfDay: true, discountPct: 20 });
  server.clock.stopAt(new Date(+nextIstMidnight(server.clock.now()) - 59 * SECOND));
  await page.clock.install({ time: '2020-06-01' });
  await app.open();
  const deals = page.getByRole('region', { name: 'Deals of the day' });
  await expect(deals).toContainText(/00:00:\d\d left/);
  await deals.getByRole('link', { name: /Barley seed.*₹120/ }).click();
  await expect(page.getByRole('region', { name: 'Specifications' })).toBeVisible();
  await expect(page.getByRole('main')).toContainText('₹120');

  await app.setOffline(true);
  await page.clock.fastForward(60 * SECOND);
  await expect(page.getByRole('main')).not.toContainText(/₹120|Deal of the day/);
  await expect(page.getByRole('main')).toContainText('₹150');

  await page.getByRole('button', { name: 'Back' }).click();
  const recommended = page.getByRole('region', { name: 'Recommended for you' });
  await scrollTo(recommended);
  await expect(recommended.getByRole('link').first()).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('main')).not.toContainText(/Deals? of the day|Until midnight/);
  await app.checkScreen('home-offline');
});

test.describe('a new shop', () => {
  test.use({ shop: 'empty' });

  test('says that its shelves are being filled', async ({ app, page }) => {
    await app.open();
    await expect(page.getByText('The shelves are being filled')).toBeVisible();
    await app.checkScreen('home-empty');
  });
});

test("signing out leaves a guest's Home, with nothing of what was bought", async ({
  app,
  page,
}) => {
  await app.signIn('buyer');
  await app.open();
  await scrollTo(page.getByRole('region', { name: 'Recommended for you' }));
  const personal = page.getByText(/^(For your |Buy again)/);
  await expect(personal.first()).toBeVisible();
  await page.getByRole('tab', { name: /Account/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(personal).toHaveCount(0);

  await page.getByRole('tab', { name: /Home/ }).click();
  await expect(page.getByRole('link', { name: 'Seeds', exact: true })).toBeInViewport({
    ratio: 0.9,
  });
  await app.checkScreen('home-signed-out');
});
