import { fleet } from '@halbeej/dev-server/demo/fleet';
import { expect, test } from './support/journey';
import { anAddress, newPerson } from './support/people';
import { dayFromNow, newListing } from './support/rentals';
import { amountOf, button, shown, toast } from './support/shopping';
import { signInBySms } from './support/signInSteps';

test('acceptance check 10: a guest sees the total and each refusal as they choose rental dates', async ({
  app,
  page,
  server,
}) => {
  const farmer = await newPerson(server);
  await farmer.post('/addresses', anAddress);
  await app.open('/rent');
  await button(page, /^Equipment type/).click();
  await page.getByRole('radio', { name: 'Tractor' }).click();
  await expect(button(page, /HP tractor/)).toHaveCount(1);
  await button(page, /35 HP tractor/).click();

  const choose = async (first: number, last: number) => {
    await page.getByLabel('Start date').fill(dayFromNow(server, first));
    await page.getByLabel('End date').fill(dayFromNow(server, last));
  };
  for (const [first, last, refusal] of [
    [4, 2, /cannot be before the start/],
    [0, 2, /tomorrow at the earliest/],
    [20, 50, /at most 30 days/],
    [6, 8, /already booked/],
  ] as const) {
    await choose(first, last);
    await expect(shown(page, refusal)).toBeVisible();
    await expect(button(page, 'Request rental')).toBeHidden();
  }
  await shown(page, 'Your days').scrollIntoViewIfNeeded();
  await app.checkScreen('listing-refused');

  await choose(2, 4);
  await expect(amountOf(page, '3 days × ₹800')).toHaveText('₹2,400');
  await expect(amountOf(page, 'Deposit (refundable)')).toHaveText('₹2,000');
  await expect(amountOf(page, 'Total')).toHaveText('₹4,400');

  await button(page, 'Request rental').click();
  await signInBySms(page, server, farmer.phone);
  await expect(shown(page, /^Rampur, Sitapur/)).toBeVisible();
  await expect(page.getByLabel('End date')).toHaveValue(dayFromNow(server, 4));
  await shown(page, /^Nothing to pay now/).scrollIntoViewIfNeeded();
  await app.checkScreen('listing-total');
  await button(page, 'Request rental').click();
  await expect(shown(page, /^We are checking with the supplier/)).toBeVisible();
  expect((await farmer.get('/rentals')).items).toMatchObject([
    { startDate: dayFromNow(server, 2), days: 3, totalPaise: 440_000 },
  ]);
  await app.checkScreen('rental-requested');

  await button(page, 'Back').click();
  await button(page, /35 HP tractor/).click();
  await shown(page, 'You have asked for this machine').scrollIntoViewIfNeeded();
  await app.checkScreen('listing-asked');
  await button(page, /^Rental R\d+ Requested/).click();
  await button(page, 'Cancel rental').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, /^This rental was cancelled/)).toBeVisible();

  await button(page, 'Report a problem').click();
  await page.getByRole('dialog').getByText('Wrong machine').click();
  await page.getByLabel('Tell us more').fill('The owner says that it is 25 HP');
  await button(page, 'Send complaint').click();
  await expect(toast(page, 'We have your complaint')).toBeVisible();
  expect((await farmer.get('/tickets')).items).toMatchObject([{ about: { kind: 'rental' } }]);
});

test('a farmer finds their own district first in Hindi, and still has it all offline', async ({
  app,
  page,
}) => {
  await app.signIn('buyer');
  await app.setLanguage('hi');
  await app.open('/rent');
  const firstCard = button(page, /सत्यापित/).first();
  await expect(firstCard).toContainText('Sitapur, आपके पास');
  await app.checkScreen('rent-hi');
  await firstCard.click();
  await expect(button(page, 'तारीखें चुनें')).toBeVisible();
  await app.checkScreen('listing-hi');
  await page.goBack();
  await shown(page, 'मेरी बुकिंग').click();
  const booking = button(page, new RegExp(`पक्की.*${fleet.rotavator.hi}`));
  await expect(booking).toBeVisible();
  await app.checkScreen('rentals-hi');

  await app.setOffline(true);
  await app.open('/rentals');
  await booking.click();
  await expect(shown(page, '+91 90000 00101')).toBeVisible();
  await app.checkScreen('rental-offline-hi');

  await app.open('/rent');
  await firstCard.click();
  await button(page, 'तारीखें चुनें').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /खाली$/ }).first().click();
  await app.checkScreen('listing-dates-hi');
  await sheet.getByRole('button', { name: 'ठीक है' }).click();
  await expect(button(page, /^बुकिंग भेजें/)).toBeDisabled();
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ shop: 'empty', timezoneId: 'America/Los_Angeles' });

  test('days tapped on the calendar are requested once, though the reply is lost and the app restarts', async ({
    app,
    page,
    server,
  }) => {
    server.clock.stopAt('2027-03-09T02:00:00+05:30');
    const tractor = await newListing(await newPerson(server, 'staff'));
    const farmer = await app.signIn(await newPerson(server));
    await farmer.post('/addresses', anAddress);
    const tapDays = async () => {
      await button(page, '10 Mar: Available').click();
      await button(page, '12 Mar: Available').click();
    };
    await app.open(`/listing/${tractor.id}`);
    await expect(button(page, '9 Mar: Not available')).toBeDisabled();
    await tapDays();
    await expect(amountOf(page, 'Total')).toHaveText('₹4,400');

    await page.route(
      `${server.origin}/rentals`,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await button(page, 'Request rental').click();
    await expect(page.getByRole('main').getByRole('alert').first()).toBeVisible();

    await app.open(`/listing/${tractor.id}`);
    await tapDays();
    await button(page, 'Request rental').click();
    await expect(shown(page, /^We are checking with the supplier/)).toBeVisible();
    await expect(shown(page, '10 Mar – 12 Mar 2027')).toBeVisible();
    expect((await farmer.get('/rentals')).items).toHaveLength(1);
  });
});
