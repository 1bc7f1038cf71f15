import { HOUR } from '@halbeej/core/values/time';
import { testCards } from '@halbeej/dev-server/standIns/uic';
import type { Page } from '@playwright/test';
import { expect, type JourneyServer, test } from './support/journey';
import { newPerson } from './support/people';
import type { Phone } from './support/phone';
import { button, shown, toast } from './support/shopping';

test.use({ shop: 'empty' });

async function openWithCard(app: Phone, server: JourneyServer, number = testCards.anyones) {
  const buyer = await app.signIn(await newPerson(server));
  await buyer.post('/uic', { number });
  await app.open('/uic');
  return { ...buyer, recharges: async () => (await buyer.get('/uic/recharges')).items };
}

async function startPaying500(page: Page) {
  await page.getByRole('checkbox', { name: '₹500' }).click();
  await button(page, 'Pay ₹500').click();
}

test('acceptance check 9: a saved UIC shows as •••• 9012 only', async ({ app, page, server }) => {
  await app.signIn(await newPerson(server));
  await app.open('/account');
  await button(page, /^UIC recharge/).click();
  await expect(shown(page, /not your Aadhaar number/)).toBeVisible();
  await app.checkScreen('uic-add');

  for (const [typed, answer] of [
    ['1234', 'Enter the 12 digits on the card.'],
    [testCards.unknown, /did not accept this card/],
    ['123456789012', '•••• 9012'],
  ]) {
    await page.getByRole('textbox', { name: 'UIC number' }).fill(typed);
    await button(page, 'Save card').click();
    await expect(shown(page, answer)).toBeVisible();
  }
  await expect(shown(page, '₹250')).toBeVisible();
  await app.checkScreen('uic-saved');
  const held = () => JSON.stringify([document.body.innerHTML, localStorage, sessionStorage]);
  expect(await page.evaluate(held)).not.toContain('12345678');

  await app.setOffline(true);
  await app.open('/uic');
  await expect(shown(page, '•••• 9012')).toBeVisible();
  await expect(button(page, 'Recharge')).toBeDisabled();

  await app.setOffline(false);
  await button(page, 'Change card').click();
  await page.getByRole('textbox', { name: 'UIC number' }).fill('5555 6666 7777');
  await button(page, 'Save card').click();
  await expect(shown(page, '•••• 7777')).toBeVisible();
});

test('a recharge survives a cancelled payment and raises the balance', async ({
  app,
  page,
  server,
}) => {
  await openWithCard(app, server);
  for (const [typed, complaint] of [
    ['99', 'Enter ₹100 or more.'],
    ['150.50', 'Enter whole rupees, without paise.'],
    ['10,001', 'Enter ₹10,000 or less.'],
  ]) {
    await page.getByRole('textbox', { name: 'Recharge amount' }).fill(typed);
    await button(page, 'Recharge').click();
    await expect(shown(page, complaint)).toBeVisible();
  }

  await startPaying500(page);
  await button(page, 'Cancel payment').click();
  await expect(shown(page, /^The payment did not go through/)).toBeVisible();

  await button(page, /^Pay by/).click();
  await page.getByRole('radio', { name: /^Wallet/ }).click();
  await button(page, /^Pay by/).click();
  await button(page, 'Pay ₹500').click();
  await expect(page.getByRole('dialog')).toContainText('₹500 · Wallet');
  await button(page, 'Pay').click();
  await expect(shown(page, '₹500 has been added to your card.')).toBeVisible();
  await expect(shown(page, '₹750')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Recharge amount' })).toHaveValue('');
  await app.checkScreen('uic-recharged');
});

test('a recharge that the operator refuses shows its refund', async ({ app, page, server }) => {
  await app.setLanguage('hi');
  const buyer = await openWithCard(app, server, testCards.refusesRecharges);
  await page.getByRole('textbox', { name: 'रिचार्ज की रकम' }).fill('१,०००');
  await app.checkScreen('uic-hi');
  await button(page, '₹1,000 का पेमेंट करें').click();
  await button(page, 'पेमेंट करें').click();

  await expect(shown(page, /आपको पूरे ₹1,000 वापस मिलेंगे/)).toBeVisible();
  await expect(shown(page, 'पैसे लौटा दिए')).toBeVisible();
  const [{ refund }] = await buyer.recharges();
  await shown(page, `रेफ़रेंस नंबर: ${refund.reference}`).scrollIntoViewIfNeeded();
  await app.checkScreen('uic-refunded-hi');
  expect(server.payments.paidOut).toMatchObject([{ amountPaise: 1_000_00 }]);
});

test('with the operator down, a recharge waits and staff can see it through', async ({
  app,
  page,
  server,
  anotherPhone,
}) => {
  server.uic.faults.isDown = true;
  await openWithCard(app, server);
  await expect(shown(page, 'Balance unavailable')).toBeVisible();
  await startPaying500(page);
  await button(page, 'Pay').click();
  await expect(shown(page, 'On its way')).toBeVisible();
  await app.open('/uic');
  await expect(shown(page, /^We have your ₹500/)).toBeInViewport();
  await app.checkScreen('uic-operator-down');

  await server.passTime(HOUR);
  const desk = await anotherPhone({ viewport: { width: 1280, height: 800 } });
  await desk.signIn(await newPerson(server, 'staff'));
  await desk.open('/staff');
  await button(desk.page, /^Stuck UIC recharges/).click();
  await expect(shown(desk.page, '•••• 9012')).toBeVisible();
  await desk.checkScreen('staff-recharges-wide');
  await button(desk.page, 'Ask the operator now').click();
  await expect(toast(desk.page, 'did not answer')).toBeVisible();

  await desk.page.setViewportSize({ width: 360, height: 740 });
  await desk.setLanguage('hi');
  await desk.open('/staff/recharges');
  await expect(shown(desk.page, '•••• 9012')).toBeVisible();
  await desk.checkScreen('staff-recharges-hi');
  server.uic.faults.clear();
  await button(desk.page, 'ऑपरेटर से अभी पूछें').click();
  await expect(shown(desk.page, 'कोई रिचार्ज बाकी नहीं')).toBeVisible();
  await expect(shown(page, '₹750')).toBeVisible();

  server.uic.faults.isDown = true;
  await app.open('/uic');
  await expect(shown(page, 'Last known balance')).toBeVisible();
  await expect(shown(page, '₹750')).toBeVisible();
  await expect(shown(page, /^As of /)).toBeVisible();
});

test('after a restart mid-payment, the page checks and offers no second payment', async ({
  app,
  page,
  server,
}) => {
  const buyer = await openWithCard(app, server);
  await startPaying500(page);
  await expect(page.getByRole('dialog')).toBeVisible();

  await app.open('/uic');
  await expect(shown(page, 'Checking your payment')).toBeVisible();
  await expect(button(page, 'Recharge')).toBeHidden();
  await app.checkScreen('uic-checking');
  const [{ id }] = await buyer.recharges();
  await server.payments.capture((await buyer.post(`/payments/${id}/sheet`)).sheet.reference);
  await expect(shown(page, '₹750')).toBeVisible({ timeout: 30_000 });
});

test('a recharge whose reply was lost does not block the next', async ({ app, page, server }) => {
  const buyer = await openWithCard(app, server);
  await app.loseNextReply('/uic/recharge');
  await startPaying500(page);
  await button(page, 'I did not pay').click();

  await button(page, 'Pay ₹500').click();
  await button(page, 'Pay').click();
  await expect(shown(page, '₹750')).toBeVisible();
  expect(await buyer.recharges()).toMatchObject([{ status: 'success' }, { paidAt: null }]);
});
