import type { Page } from '@playwright/test';
import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { expect, test } from './support/journey';
import { newPerson } from './support/people';

const { wheatSeed, withoutHindi, seedAt150 } = demoProducts;

const card = (page: Page, name: string) => page.getByRole('link', { name }).first();
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function choose(page: Page, group: string, choice: string) {
  await button(page, new RegExp(`^${group}`)).click();
  await page.getByRole('checkbox', { name: choice }).click();
}

test('a farmer searches in Roman Hindi, then sorts, filters and unfilters', async ({
  app,
  page,
  server,
}) => {
  await app.open('/');
  await button(page, /^Search seed/).click();
  const asked: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/products') asked.push(searchParams.get('query'));
  });
  const field = page.getByRole('searchbox', { name: 'Search products' });
  await expect(field).toBeFocused();
  await field.fill('g');
  await expect(page.getByText('Type one more letter')).toBeVisible();
  await field.fill('gehu beej');
  await expect(card(page, wheatSeed.name.en)).toBeVisible();
  expect(asked).toEqual(['gehu beej']);

  await button(page, 'Sort and filter').click();
  await page.getByRole('checkbox', { name: 'Price: low to high' }).click();
  await choose(page, 'Category', 'Seeds');
  await app.checkScreen('search-panel-en');
  await choose(page, 'Brand', wheatSeed.brand);
  await button(page, /^Price/).click();
  await page.getByLabel('Lowest price').fill('9oo');
  await button(page, 'Apply').click();
  await expect(page.getByText('Enter an amount in rupees')).toBeVisible();
  await page.getByLabel('Lowest price').fill('900');
  await app.checkScreen('search-panel-price-en');
  await button(page, 'Apply').click();

  const { items } = await server.guest.get(
    `/products?query=wheat&category=seeds&brand=${wheatSeed.brand}&minPricePaise=90000&sort=price_asc`,
  );
  await expect(page.getByText(`${items.length} products`, { exact: true })).toBeVisible();
  await expect(card(page, '₹')).toContainText(items[0].name.en);
  await expect(card(page, '₹520')).toBeHidden();
  await app.checkScreen('search-filtered-en');

  await button(page, 'Remove filter: ₹900 or more').click();
  await expect(card(page, '₹520')).toBeVisible();
});

test('in Hindi, a slip is corrected and a product without Hindi text is found', async ({
  app,
  page,
}) => {
  await app.setLanguage('hi');
  await app.open('/search?category=seeds&panel=open');
  await page.getByRole('checkbox', { name: 'महँगा पहले' }).click();
  await app.checkScreen('search-panel-hi');
  await choose(page, 'फ़सल', 'गेहूँ');
  await button(page, 'सामान दिखाएँ').click();

  const field = page.getByRole('searchbox', { name: 'सामान खोजें' });
  await field.fill('गेंहू ८७५९');
  await expect(card(page, withoutHindi.name.en)).toBeVisible();
  await expect(page.getByText('1 सामान मिला')).toBeVisible();

  await field.fill('tomayo');
  await expect(page.getByText('कोई सामान नहीं मिला')).toBeVisible();
  await app.checkScreen('search-empty-hi');
  await button(page, 'फ़िल्टर हटाएँ: गेहूँ').click();
  await expect(page.getByText('“tomayo” नहीं मिला। “tomato” दिखा रहे हैं।')).toBeVisible();
  await expect(card(page, seedAt150.name.hi)).toBeVisible();
  await app.checkScreen('search-corrected-hi');
});

test('a search that finds nothing leads to the categories', async ({ app, page }) => {
  await app.open('/search?query=xqzvkj');
  await expect(page.getByText('No products found')).toBeVisible();
  await button(page, /categories/i).click();
  await expect(page).toHaveURL(/\/categories$/);
});

test('recent searches outlast a restart, but not a sign-out', async ({ app, page }) => {
  await app.signIn('buyer');
  await app.open('/search');
  const field = page.getByRole('searchbox');
  await field.fill('sarson');
  await field.press('Enter');
  await field.fill('hd 2967');
  await card(page, wheatSeed.name.en).click();
  await expect(page).toHaveURL(/\/product\//);
  await page.goBack();
  await field.fill('');
  const forgetting = button(page, /from recent searches/);
  await expect(forgetting).toHaveCount(2);
  await app.checkScreen('search-start-en');

  await app.open('/search');
  await button(page, 'Remove sarson from').click();
  await expect(forgetting).toHaveCount(1);
  await page.getByRole('button', { name: 'hd 2967', exact: true }).click();
  await expect(card(page, wheatSeed.name.en)).toBeVisible();

  await app.open('/account');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await app.open('/search');
  await expect(page.getByText('Type it the way you say it')).toBeVisible();
  await expect(forgetting).toHaveCount(0);
});

test('offline, the products saved on the phone are searched in any script', async ({
  app,
  page,
}) => {
  await app.setLanguage('hi');
  await app.open('/category/tissue_culture');
  await expect(card(page, 'अनार')).toBeVisible();
  await app.setOffline(true);
  await button(page, /ब्रांड खोजें/).click();
  await button(page, /^फ़िल्टर हटाएँ/).click();
  await app.checkScreen('search-start-hi');

  await page.getByRole('searchbox').fill('anaar ke paudhe');
  await expect(page.getByText('सिर्फ़ इस फ़ोन में सेव सामान')).toBeVisible();
  await expect(card(page, 'अनार')).toBeVisible();
  await expect(card(page, 'केल')).toBeHidden();
  await app.checkScreen('search-offline-hi');

  await page.getByRole('searchbox').fill('यूरिया');
  await expect(page.getByText('कोई सामान नहीं मिला')).toBeVisible();
  await app.setOffline(false);
  await expect(card(page, 'यूरिया')).toBeVisible();
});

test('on a slow link, saved matches show until the server answers', async ({ app, page }) => {
  await app.open('/category/tissue_culture');
  await expect(card(page, 'Potato plants')).toBeVisible();
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/\/products\?.*query=/, (route) => answered.then(() => route.continue()));
  await button(page, /^Search seed/).click();

  await page.getByRole('searchbox').fill('aloo');
  const notice = page.getByText('Only the products saved on this phone');
  await expect(notice).toBeVisible();
  await expect(card(page, 'Potato plants')).toBeVisible();
  answer();
  await expect(notice).toBeHidden();
  await expect(card(page, 'Potato plants')).toBeVisible();
});

test('a packet added from the results is one tap from the cart', async ({ app, page, server }) => {
  await app.signIn(await newPerson(server));
  await app.open('/');
  await button(page, /^Search seed/).click();
  await page.getByRole('searchbox').fill('gehu beej');
  await button(page, /^Add to cart/)
    .first()
    .click();
  await app.checkScreen('search-added');

  await button(page, 'Cart, 1').click();
  await expect(button(page, 'Checkout')).toBeVisible();
});
