import { createRequire } from 'node:module';
import type { Language } from '@halbeej/core/values/language';
import { expect, test } from './support/journey';
import { advanceOrder, placeOrder, placePaidOrder } from './support/orders';
import { newPerson } from './support/people';
import type { Phone } from './support/phone';
import { newProduct } from './support/products';
import { paidRecharge } from './support/recharges';
import { courierOnRound } from './support/round';
import { csvFile, upload } from './support/staffSteps';

// To Node, the app's workspace is CommonJS.
const { createI18n } = createRequire(import.meta.url)('../mobile/locales');

const [phone, desk] = [
  { width: 360, height: 740 },
  { width: 1280, height: 800 },
];
// Two tours check each language and each width. Pictures are wanted of all four pairs.
const tours = (
  [
    ['hi', phone],
    ['en', desk],
    ['en', phone],
    ['hi', desk],
  ] as const
).slice(0, process.env.SCREENSHOTS ? 4 : 2);

/** Steps that name controls by their text's key, so that one tour serves both languages. */
function tourOf({ page, checkScreen }: Phone, language: Language) {
  const { t } = createI18n(language);
  const press = (key: string, values?: object) =>
    page
      .getByRole('button', { name: t(key, values) })
      .first()
      .click();
  const look = async (name: string) => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await checkScreen(`staff/${name}-${language}-${page.viewportSize()!.width}`);
    const rawKeyOrDate = /\b[a-z]+(?:_[a-z]+|[A-Z]\w+\.\w+|\.\w+\.\w+)\b|\d{4}-\d\d-\d\d|\{\{/;
    expect.soft(await page.locator('body').innerText(), name).not.toMatch(rawKeyOrDate);
  };
  const lookInto = async (name: string, key: string, values?: object) => {
    await press(key, values);
    await look(name);
    await page.keyboard.press('Escape');
  };
  return { t, press, look, lookInto };
}

for (const [language, viewport] of tours) {
  test.describe(`${language}, ${viewport.width} wide`, () => {
    test.use({ viewport });
    test.slow();
    test.beforeEach(({ app }) => app.setLanguage(language));

    test('every page under More, and its editor', async ({ app, page, server }) => {
      const { t, press, look, lookInto } = tourOf(app, language);
      const buyer = await app.signIn('buyer');
      const paid = await placePaidOrder(buyer, server.payments, [await newProduct(server)]);
      server.payments.refundOutcome = 'failed';
      await buyer.post(`/orders/${paid.id}/cancel`);
      server.uic.faults.isDown = true;
      await paidRecharge(buyer, server.payments);
      await app.signIn('staff');
      await app.open('/staff/more');
      await expect(page.getByText(t('staff.pages.recharges'))).toBeVisible();
      await look('more');

      const editors = {
        recharges: null,
        invoices: null,
        export: null,
        settings: null,
        history: null,
        offers: 'offerEditor.add',
        listings: 'rentalDesk.listings.add',
        suppliers: 'rentalDesk.suppliers.add',
        faq: 'help.editor.add',
        zones: 'places.zones.add',
        team: 'team.add',
        phoneOrder: 'board.phoneOrder.add',
        refunds: 'board.refunds.byHand',
      };
      for (const [name, editor] of Object.entries(editors)) {
        await press(`staff.pages.${name}`);
        await look(name);
        if (editor) await lookInto(`${name}-sheet`, editor);
        await page.goBack();
      }

      await press('staff.pages.history');
      await lookInto('history-sheet', 'history.chooseProduct');
      await page.goBack();
      await press('staff.pages.team');
      await page.getByRole('button', { name: /Imran Ali/ }).click();
      await look('member');
      await lookInto('member-remove', 'team.remove');
    });

    test('the dashboard, orders, rentals and complaints', async ({ app, page, server }) => {
      const { t, press, look, lookInto } = tourOf(app, language);
      const staff = await app.signIn('staff');
      const [buyer, seed] = [await newPerson(server), await newProduct(server)];
      const courier = await newPerson(server, 'courier', 'Raju');
      const [sold, order] = [await placeOrder(buyer, [seed]), await placeOrder(buyer, [seed])];
      await staff.post('/staff/orders/courier', { ids: [sold.id], courierId: courier.id });
      await advanceOrder(buyer, staff, sold, 'delivered');
      await app.open('/staff');
      await expect(page.getByText(order.number)).toBeVisible();
      await look('dashboard');
      await lookInto('cash', 'dashboard.cash.receiveFrom', courier);

      await page.getByRole('tab', { name: t('staff.tabs.orders') }).click();
      await look('board');
      await page.getByRole('checkbox', { name: t('board.select', order) }).click();
      await look('board-selected');
      await app.open(`/staff/order/${order.id}`);
      await expect(page.getByText(order.number)).toBeVisible();
      await look('order');
      await lookInto('order-lots', 'board.lots.title');
      await lookInto('order-courier', 'board.courier.assign');
      await lookInto('order-cancel', 'orders.cancel.button');

      await app.open('/staff/more');
      await press('staff.pages.rentals');
      await look('rentals');
      await page.getByRole('button', { name: /Harpal Singh/ }).click();
      await look('rental');
      await lookInto('rental-confirm', 'rentalDesk.steps.confirmed.button');
      await lookInto('rental-reject', 'rentalDesk.steps.rejected.button');

      await app.open('/staff/more');
      await press('staff.pages.tickets');
      await look('tickets');
      await page.getByRole('button', { name: /^T\d+/ }).first().click();
      await look('ticket');
      await lookInto('ticket-reply', 'tickets.desk.reply');
      await lookInto('ticket-close', 'tickets.desk.close');
    });

    test('products and their import', async ({ app, page }) => {
      const { t, press, look, lookInto } = tourOf(app, language);
      await app.signIn('staff');
      await app.open('/staff/products');
      await lookInto('product-sheet', 'productEditor.add');
      await look('products');
      await lookInto('pack-sheet', 'productEditor.addPack');
      await lookInto('stock-sheet', 'productEditor.stock.title');

      await press('staff.pages.import');
      await look('import');
      const file = csvFile('Item,Group,Company,Rate\nPea,Seeds,Balram,450\nSickle,Tools,Balram,90');
      await upload(page, t('spreadsheets.chooseFile'), file);
      await expect(page.getByText(file.name)).toBeVisible();
      await look('import-match');
      await press('spreadsheets.preview');
      await expect(page.getByText(t('spreadsheets.notSavedYet'))).toBeVisible();
      await look('import-preview');
      await press('spreadsheets.apply', { count: 1, number: 1 });
      await expect(page.getByText(t('spreadsheets.done'))).toBeVisible();
      await look('import-done');

      await app.open('/staff/offers');
      await lookInto('offer-end', 'offerEditor.end');
      await press('offerEditor.add');
      await lookInto('offer-products', 'offerEditor.choose');
    });

    test("a courier's round", async ({ app, page, server }) => {
      const { look, lookInto } = tourOf(app, language);
      const courier = await courierOnRound(server);
      const [buyer, staff] = [await newPerson(server), await newPerson(server, 'staff')];
      for (const seed of [await newProduct(server), await newProduct(server)]) {
        const { id } = await advanceOrder(buyer, staff, await placeOrder(buyer, [seed]), 'shipped');
        await staff.post('/staff/orders/courier', { ids: [id], courierId: courier.id });
      }
      await app.signIn(courier);
      await app.open('/courier');
      await expect(page.getByText('Kamla Devi')).toBeVisible();
      await look('courier');
      await lookInto('courier-set-out', 'courier.startAll.button', { number: 2 });
      await lookInto('courier-failed', 'courier.fail.button');
      await lookInto('courier-code', 'courier.enterCode');
    });
  });
}
