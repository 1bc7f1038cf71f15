import type { ProductCard } from '@halbeej/core/catalogue/card';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { inLanguage } from '@halbeej/core/values/language';
import { formatRupees } from '@halbeej/core/values/money';
import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import { expect, type JourneyServer, test } from './support/journey';
import { newPerson } from './support/people';
import { newProduct } from './support/products';
import { scrollTo } from './support/scrollTo';

async function pageOf(server: JourneyServer, { sku }: { sku?: string | null }) {
  const [{ id }] = await server.sql('select id from products where sku = $1', [sku]);
  return `/product/${id}`;
}

test('acceptance check 4: tissue culture is ordered by a call, with no cart button', async ({
  app,
  page,
  server,
}) => {
  const { supportPhone } = await server.guest.get('/shop');
  await app.open(await pageOf(server, demoProducts.tissueCulture));
  await expect(page.getByText('We take this order on')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to cart' })).toHaveCount(0);
  await app.checkScreen('product-call');

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const dialled: string[] = [];
  browser.on('Page.frameRequestedNavigation', ({ url }) => dialled.push(url));
  await page.getByRole('button', { name: 'Call to order' }).click();
  await expect.poll(() => dialled).toEqual([`tel:${supportPhone}`]);
});

test('a pesticide shows its label in colour and words, in Hindi', async ({ app, page, server }) => {
  const { activeIngredient, maker } = demoProducts.pesticide;
  await app.setLanguage('hi');
  await app.open(await pageOf(server, demoProducts.pesticide));
  const label = page.getByText(/निशान: .* ज़हरीला/);
  await expect(label).toBeVisible();
  await expect(page.getByRole('main')).toContainText(activeIngredient!.hi!);
  await expect(page.getByText(maker)).toBeVisible();
  await app.checkScreen('product-hi');
  await scrollTo(label);
  await app.checkScreen('product-label-hi');
  await scrollTo(page.getByRole('region', { name: 'इसके बारे में' }));
  await app.checkScreen('product-facts-hi');
});

test('a product opens from its card before the server answers', async ({ app, page, server }) => {
  const [deal] = (await server.guest.get('/deals')).items;
  await page.route(`**/products/${deal.id}`, () => {});
  await app.open('/deals');
  await page.getByRole('link', { name: `${deal.name.en} ${deal.packSize}` }).click();

  await expect(page.getByRole('heading', { name: deal.name.en })).toBeVisible();
  await expect(page.getByRole('main')).toContainText(formatRupees(deal.salePricePaise));
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeEnabled();
  await app.checkScreen('product');
});

test.describe(() => {
  test.use({ shop: 'empty' });

  test("the land calculator fills the cart with the cheapest packs for the farm's acres", async ({
    app,
    page,
    server,
  }) => {
    const wheat = { familyKey: 'wheat', dosePerAcre: { amount: 40_000, unit: 'g' } } as const;
    const small = await newProduct(server, { ...wheat, packSize: '10 kg', pricePaise: 50_000 });
    const large = await newProduct(server, { ...wheat, packSize: '40 kg', pricePaise: 160_000 });
    await newProduct(server, { ...wheat, packSize: '20 kg', pricePaise: 70_000, stock: 0 });
    const buyer = await app.signIn(await newPerson(server));
    await buyer.put('/me/farm', { landAcres: 2.5 });
    await app.open(`/product/${small.id}`);

    const calculator = page.getByRole('region', { name: 'How much for my land?' });
    const acres = calculator.getByRole('textbox');
    await expect(acres).toHaveValue('2.5');
    await expect(calculator).toContainText(/100 kg.*2 × 40 kg.*2 × 10 kg.*₹4,200/);
    await scrollTo(page.getByRole('region', { name: 'Pack size' }));
    await app.checkScreen('product-land');

    await acres.fill('2,5');
    await expect(calculator.getByRole('alert')).toBeVisible();
    await acres.fill('20');
    await expect(calculator).toContainText('you can order up to 500 kg');
    await acres.fill('१.२५');
    await calculator.getByRole('button', { name: 'Add these packs' }).click();
    await expect(calculator.getByRole('button')).toHaveAccessibleName('Added. Go to cart');
    await expect
      .poll(async () => (await buyer.get('/cart')).items)
      .toMatchObject([
        { productId: small.id, qty: 1 },
        { productId: large.id, qty: 1 },
      ]);

    const sack = page.getByRole('radio', { name: '40 kg ₹1,600 ₹40/kg' });
    await sack.click();
    await expect(sack).toBeChecked();
    await expect(page).toHaveURL(new RegExp(large.id));
    await expect(acres).toHaveValue(/^(१.२५|1.25)$/);
  });

  test('a withdrawn product says so', async ({ app, page, server }) => {
    const { id } = await newProduct(server, { active: false });
    await app.open(`/product/${id}`);
    await expect(page.getByText('This product is no longer sold')).toBeVisible();
    await page.getByRole('button', { name: 'Browse categories' }).click();
    await expect(page.getByRole('link', { name: 'Fertilizers' })).toBeVisible();
  });
});

test("recycled cards keep their own product's picture, quantity and language", async ({
  app,
  page,
  server,
}) => {
  const { items } = await server.guest.get('/products?category=seeds');
  await app.signIn(await newPerson(server));
  await app.open('/categories');
  const row = page.getByRole('region', { name: /^(Seeds|बीज)$/ });
  await row.getByRole('button', { name: 'Add to cart' }).first().click();
  await row.getByRole('button', { name: 'Increase quantity' }).click();

  const drawnCards = () =>
    row.getByRole('link').evaluateAll((links) =>
      links.map((link) => ({
        label: link.textContent!.split(' · ')[0],
        picture: new URL([...link.querySelectorAll('img')].at(-1)!.src).pathname,
        qty: link.parentElement!.querySelector('[role=group] [aria-live]')?.textContent ?? null,
      })),
    );
  async function slideTo(index: number, language: 'en' | 'hi') {
    const cards = items.map((item: ProductCard) => ({
      label: `${inLanguage(item.name, language)}${packSizeIn(item.packSize, language)}`,
      picture: `${item.image}/thumb`,
      qty: item === items[0] ? '2' : null,
    }));
    await row.hover();
    await expect(async () => {
      await page.mouse.wheel(index === 0 ? -5000 : 5000, 0);
      const drawn = await drawnCards();
      expect(drawn).toContainEqual(cards.at(index));
      expect(cards).toEqual(expect.arrayContaining(drawn));
      expect(drawn.length).toBeLessThan(items.length);
    }).toPass({ timeout: 10_000 });
  }

  await slideTo(-1, 'en');
  await page.getByRole('button', { name: /हिन्दी/ }).click();
  await slideTo(-1, 'hi');
  await slideTo(0, 'hi');
});

test("without a farm profile, the area typed for one product is the next one's too", async ({
  app,
  page,
}) => {
  const acres = page.getByRole('textbox', { name: 'Land (acres)' });
  await app.open('/search?query=wheat%20seed');
  await page.getByRole('link', { name: 'HD 2967' }).first().click();
  await acres.fill('4');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('link', { name: 'DBW 187' }).first().click();
  await expect(acres).toHaveValue('4');
});

test('a list under an open product fetches nothing, and keeps its place', async ({ app, page }) => {
  await app.open('/category/seeds');
  const cards = page.locator('main [role=link]');
  await cards.nth(4).scrollIntoViewIfNeeded();
  const drawn = await cards.count();
  const name = (await cards.nth(4).textContent())!;
  const pagesAsked: string[] = [];
  page.on('request', (asked) => asked.url().includes('cursor=') && pagesAsked.push(asked.url()));

  await cards.nth(4).click();
  await expect(page.getByText('Specifications')).toBeVisible();
  expect(await page.locator('main').first().locator('[role=link]').count()).toBeLessThan(drawn + 5);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(cards.filter({ hasText: name })).toBeInViewport();
  expect(pagesAsked).toEqual([]);
});
