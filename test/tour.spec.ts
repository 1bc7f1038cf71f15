import { createRequire } from 'node:module';
import { demoProducts } from '@halbeej/dev-server/demo/landmarks';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/journey';
import type { Phone } from './support/phone';
import { askToRent } from './support/rentals';
import { scrollTo } from './support/scrollTo';
import { button, idOf, shown } from './support/shopping';
import { latestCode } from './support/signInSteps';

const { createI18n } = createRequire(import.meta.url)('../mobile/locales');

const NEW_PHONE = '+919812345678';
/** A text's key or placeholder, an enum, an ISO date, or a value that went missing. */
const RAW = /^[a-z]\w+(\.\w+)+$|\{\{|\b[a-z]+_[a-z]+\b|\d{4}-\d\d-\d\d|undefined|NaN/m;

/** Checks a screen once `sight` is on it and nothing is loading. */
async function look({ page, checkScreen }: Phone, name: string, sight: Locator) {
  await expect(sight.first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await checkScreen(name);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(RAW);
}

/** Hovering waits for the sheet to stop sliding. */
async function openSheet(page: Page) {
  const title = page.getByRole('dialog').getByRole('heading').first();
  await title.hover();
  return title;
}

for (const language of ['en', 'hi'] as const) {
  const { t } = createI18n(language);

  for (const width of [360, 320]) {
    test(`a guest's first order, in ${language} at ${width}`, async ({ app, page, server }) => {
      const see = (name: string, sight: Locator) =>
        look(app, `tour/${language}-${width}/${name}`, sight);
      const field = (key: string) => page.getByRole('textbox', { name: t(key), exact: true });
      await page.setViewportSize({ width, height: 740 });
      await app.setLanguage(language);

      await app.open();
      await see('home', shown(page, t('home.categories')));
      await page.getByRole('tab', { name: t('account.tabs.categories') }).click();
      await see('categories', button(page, new RegExp(t('cart.add'))));
      await app.open('/search?query=gehu');
      await see('search', button(page, new RegExp(t('cart.add'))));

      await app.open(`/product/${await idOf(server, demoProducts.wheatSeed)}`);
      await see('product', shown(page, t('catalogue.land.title')));
      await field('catalogue.land.acres').fill('4');
      await scrollTo(shown(page, t('catalogue.land.title')));
      await see('product-land', button(page, t('catalogue.land.add')));
      await button(page, t('catalogue.land.add')).click();

      await field('auth.number.label').fill(NEW_PHONE.slice(3));
      await see('sign-in', field('auth.number.label'));
      await button(page, t('auth.number.submit')).click();
      await see('sign-in-code', field('auth.code.label'));
      await field('auth.code.label').fill(latestCode(server, NEW_PHONE));
      await field('auth.name.label').fill('रामकिशन वर्मा');
      await see('sign-in-name', field('auth.name.label'));
      await button(page, t('common.continue')).click();

      await see('product-added', button(page, t('catalogue.land.added')));
      await button(page, t('catalogue.land.added')).click();
      await see('cart', shown(page, t('cart.coupon.prompt')));
      const name = demoProducts.wheatSeed.name[language];
      const bin = (await button(page, t('cart.removeNamed', { name })).boundingBox())!;
      expect(bin.x + bin.width, 'The bin stays inside the gutter').toBeLessThan(width - 16);
      await button(page, t('cart.checkout')).click();
      await see('checkout-first', shown(page, t('addresses.addHint')));
      await button(page, t('addresses.add')).click();
      await field('addresses.fields.pin').fill('261131');
      await button(page, 'Khairabad').click();
      await see('address-sheet', await openSheet(page));
      await button(page, t('addresses.save')).click();
      await see('checkout', button(page, t('addresses.change')));
      await button(page, t('addresses.change')).click();
      await see('address-picker', await openSheet(page));
      await button(page, t('common.close')).click();

      await button(page, t('checkout.place')).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Pay|पेमेंट करें)$/ })
        .click();
      await see('order-placed', shown(page, t('orders.placed')));
    });
  }

  const at = (name: string) => `tour/${language}-360/${name}`;

  test(`the pages of the shop and the account, in ${language}`, async ({ app, page, server }) => {
    test.slow();
    const buyer = await app.signIn('buyer');
    await app.setLanguage(language);
    const [reviewed] = await server.sql('select product_id from reviews order by stars limit 1');
    const firstOf = async (list: string) => (await buyer.get(list)).items[0].id;
    const paths = [
      ...['category/seeds', 'crop/wheat', 'search', 'deals', 'offers', 'rent', 'cart', 'account'],
      ...['orders', 'rentals', 'uic', 'inbox', 'farm', 'addresses', 'language', 'help'],
      ...['tickets', 'about', 'delete-account', 'nowhere'],
      `reviews/${reviewed.product_id}`,
      `offer/${await firstOf('/offers')}`,
    ];

    for (const path of paths) {
      await app.open(`/${path}`);
      await look(app, at(path.split('/')[0]), page.getByRole('main'));
    }
    await app.open(`/tickets/${await firstOf('/tickets')}`);
    await look(app, at('ticket'), shown(page, t('tickets.replies')));
  });

  test(`the records and their sheets, in ${language}`, async ({ app, page, server }) => {
    test.slow();
    const buyer = await app.signIn('buyer');
    await app.setLanguage(language);
    const see = (name: string, key: string) => look(app, at(name), shown(page, t(key)));
    const seeSheet = async (name: string, opener: string) => {
      await button(page, new RegExp(`^${t(opener)}`))
        .first()
        .click();
      await look(app, at(name), await openSheet(page));
      await page.keyboard.press('Escape');
    };
    const [atTheGate, , delivered] = (await buyer.get('/orders')).items;
    const [listing] = (await buyer.get('/rental-listings')).items;

    await app.open(`/orders/${atTheGate.id}`);
    await see('order-code', 'orders.code.title');
    await app.open(`/orders/${delivered.id}`);
    await see('order-delivered', 'orders.progress');
    await seeSheet('review-sheet', 'reviews.write');
    await seeSheet('report-sheet', 'tickets.report.title');
    await see('order-end', 'orders.address');

    await app.open('/rent');
    await seeSheet('rent-districts', 'rentals.district');
    await app.open(`/listing/${listing.id}`);
    await see('listing', 'rentals.dates');
    await seeSheet('listing-dates', 'rentals.chooseDates');
    await app.open(`/rentals/${(await askToRent(server, buyer, listing, 25)).id}`);
    await see('rental', 'rentals.progress');
    await seeSheet('rental-cancel', 'rentals.cancel.button');

    await app.open('/search?query=gehu');
    await seeSheet('search-filters', 'search.filters.title');
    await app.open('/uic');
    await seeSheet('uic-change', 'uic.change');
    await app.open('/account');
    await seeSheet('profile-sheet', 'account.editProfile');
    await seeSheet('sign-out', 'account.signOut.action');
  });
}

test('in a wide window the shop is a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open();
  const categories = page.getByRole('region', { name: 'Shop by category' });
  await look(app, 'tour/wide-home', categories);
  expect(await categories.boundingBox()).toMatchObject({ x: 320, width: 640 });
});
