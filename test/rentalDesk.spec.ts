import type { Page } from '@playwright/test';
import { expect, test } from './support/journey';
import { newPerson } from './support/people';
import { askToRent, moveRental } from './support/rentals';
import { button, shown, toast } from './support/shopping';

const atDesk = { viewport: { width: 1280, height: 800 } };
const openQueue = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

test('staff take a rental from request to returned deposit, and the farmer follows it', async ({
  app,
  page,
  server,
  anotherPhone,
}) => {
  const [tractor] = (await server.guest.get('/rental-listings?equipmentType=tractor')).items;
  const rental = await askToRent(server, await app.signIn('buyer'), tractor);
  const rival = await newPerson(server);
  await askToRent(server, rival, tractor, 3);
  const unwanted = await askToRent(server, rival, tractor, 20);
  const desk = await anotherPhone(atDesk);
  await desk.signIn('staff');
  await desk.open('/staff/rentals');
  const take = async (step: string, done: string) => {
    await button(desk.page, `${step} ${rental.number}`).click();
    await button(desk.page, step).click();
    await expect(toast(desk.page, done)).toBeVisible();
    await app.open(`/rentals/${rental.id}`);
  };

  await expect(button(desk.page, `Confirm ${rental.number}`)).toBeVisible();
  await desk.checkScreen('staff-rentals-wide');
  await button(desk.page, `Reject ${unwanted.number}`).click();
  await desk.page.getByLabel('Reason').fill('Due for service');
  await button(desk.page, 'Reject').click();
  await take('Confirm', 'Rental confirmed');
  const refusals = (await rival.get('/rentals')).items.map(({ events }) => events.at(-1));
  expect(refusals).toMatchObject([{ note: 'Due for service' }, { reason: 'days_taken' }]);
  await expect(shown(page, '+91 90000 00101')).toBeVisible();
  await expect(shown(page, /Pay them ₹4,400 at handover/)).toBeVisible();
  await app.checkScreen('rental-confirmed');

  await openQueue(desk.page, 'To hand over');
  await take('Hand over', 'Handover recorded');
  await expect(shown(page, /^Please return the machine/)).toBeVisible();
  await expect(button(page, 'Cancel rental')).toBeHidden();

  await openQueue(desk.page, 'In use');
  await take('Take back', 'Return recorded');
  await expect(shown(page, 'The deposit is yet to be returned')).toBeVisible();

  await openQueue(desk.page, 'Deposit due');
  await take('Record deposit return', 'Deposit return recorded');
  await expect(shown(page, /^Deposit returned on/)).toBeVisible();

  await desk.page.getByRole('searchbox').fill(rival.phone.slice(3));
  await expect(button(desk.page, /Rejected/)).toHaveCount(2);

  await app.signIn(rival);
  await app.open(`/rentals/${unwanted.id}`);
  await expect(shown(page, 'Due for service')).toBeInViewport();
  await app.checkScreen('rental-rejected');
});

test('the rental pages of staff read in Hindi and at a desk', async ({
  app,
  page,
  anotherPhone,
}) => {
  await app.signIn('staff');
  await app.setLanguage('hi');
  await app.open('/staff/rentals');
  await expect(shown(page, 'Harpal Singh')).toBeVisible();
  await app.checkScreen('staff-rentals-hi');
  await button(page, /Harpal Singh/).click();
  await expect(shown(page, '+91 90000 00103')).toBeVisible();
  await app.checkScreen('staff-rental-hi');
  await app.open('/staff/suppliers');
  await expect(button(page, /Awadh Agro Hire/)).toContainText('सत्यापित');
  await app.checkScreen('staff-suppliers-hi');

  const desk = await anotherPhone(atDesk);
  await desk.signIn('staff');
  await desk.open('/staff/listings');
  await expect(button(desk.page, /50 HP tractor/)).toContainText('Supplier not verified');
  await desk.checkScreen('staff-listings-wide');
});

test.describe('in an empty shop', () => {
  test.use({ shop: 'empty' });

  test('staff list a machine, edit it beside a colleague, and withdraw its supplier', async ({
    app,
    page,
    server,
  }) => {
    const staff = await app.signIn(await newPerson(server, 'staff'));
    const field = (name: string | RegExp) =>
      page.getByRole('textbox', { name, exact: true }).last();
    const save = () => button(page, 'Save').last().click();

    await app.open('/staff/listings');
    await button(page, /^Add a listing/).click();
    await button(page, /^Supplier/).click();
    await button(page, 'Add a supplier').click();
    await field('Name').fill('Kisan Hire');
    await field('Mobile number').fill('98111 22233');
    await field('District').fill('Sitapur');
    await page.getByRole('switch', { name: /^Verified/ }).click();
    await save();
    await expect(button(page, /^Supplier.*Kisan Hire/)).toBeVisible();
    await expect(field('District')).toHaveValue('Sitapur');
    await button(page, /^Equipment type/).click();
    await page.getByRole('radio', { name: 'Tractor' }).click();
    await field(/^Title.*English/).fill('Red tractor');
    await field('Daily rate').fill('800');
    await field('Deposit').fill('2,000');
    await app.checkScreen('staff-listing-editor');
    await save();

    await button(page, /Red tractor/).click();
    const [listing] = (await staff.get('/staff/rental-listings')).items;
    await field('Daily rate').fill('900');
    await staff.put(`/staff/rental-listings/${listing.id}`, { ...listing, fuelIncluded: true });
    await save();
    await button(page, 'Bring in their changes').click();
    await expect(page.getByRole('switch', { name: 'Fuel included' })).toBeChecked();
    await save();
    await expect(button(page, /Red tractor/)).toContainText('₹900');
    expect((await server.guest.get('/rental-listings')).items).toMatchObject([
      { dailyRatePaise: 90_000, depositPaise: 200_000, fuelIncluded: true },
    ]);

    await moveRental(staff, await askToRent(server, await newPerson(server), listing), 'confirmed');
    await app.open('/staff/suppliers');
    await button(page, /Kisan Hire/).click();
    await page.getByRole('switch', { name: /^Verified/ }).click();
    await expect(page.getByText(/^Saving hides their machines/)).toBeVisible();
    await app.checkScreen('staff-supplier-editor');
    await save();
    await expect(button(page, /Kisan Hire/)).toContainText('Not verified');

    await app.open('/staff/rentals?queue=flagged');
    await expect(shown(page, /^The supplier is no longer verified/)).toBeVisible();
    await app.open('/rent');
    await expect(shown(page, 'No machines for rent yet')).toBeVisible();
    await app.checkScreen('rent-empty');
  });
});
