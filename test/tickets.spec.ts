import { DAY } from '@halbeej/core/values/time';
import { expect, test } from './support/journey';
import { deliveredOrder } from './support/orders';
import { newPerson } from './support/people';
import { newProduct } from './support/products';
import { askToRent, newListing } from './support/rentals';

test('a farmer reports damaged goods, and staff reply and settle it with a cash refund', async ({
  app,
  page,
  server,
  anotherPhone,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  const office = await anotherPhone();
  const staff = await office.signIn('staff');
  const order = await deliveredOrder(buyer, staff, [await newProduct(server)]);

  await app.open(`/orders/${order.id}`);
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('checkbox', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Send complaint' }).click();
  await expect(page.getByText('Check the fields marked in red.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Damaged' }).click();
  await page.getByRole('textbox').fill('The packet was torn and half the seed had spilt.');
  await app.checkScreen('ticket-report');
  await page.getByRole('button', { name: 'Send complaint' }).click();
  await expect(page.getByText(/^We will reply by/)).toBeVisible();
  await app.checkScreen('ticket-open');
  const [{ number }] = (await buyer.get('/tickets')).items;

  const desk = office.page;
  await office.open('/staff');
  await desk.getByRole('button', { name: 'Complaints to settle' }).click();
  await expect(desk.getByRole('button', { name: /^T\d+/ }).last()).toContainText(number);
  await office.checkScreen('ticket-queue');
  await desk.getByRole('button', { name: number }).click();
  await desk.getByRole('button', { name: /^Reply$/ }).click();
  await desk.getByRole('textbox').fill('Sorry. Please keep the packet.');
  await desk.getByRole('button', { name: 'Send reply' }).click();
  await expect(desk.getByText('Looking into it')).toBeVisible();
  await office.checkScreen('staff-ticket');

  await desk.getByRole('button', { name: 'Settle and close' }).click();
  await desk
    .getByRole('textbox', { name: 'What the buyer will read' })
    .fill('We have paid it back.');
  await desk.getByRole('textbox', { name: 'Refund' }).fill('200');
  await desk.getByRole('button', { name: 'Refund ₹200 and close' }).click();
  await expect(desk.locator('[aria-invalid=true]')).toHaveCount(2);
  await office.checkScreen('ticket-close');
  await desk.getByRole('textbox', { name: 'Refund' }).fill('150');
  await desk.getByRole('textbox', { name: 'receipt number' }).fill('UTR 4471');
  await desk.getByRole('button', { name: 'Refund ₹150 and close' }).click();
  await expect(desk.getByText('Refund of ₹150')).toBeVisible();

  await page.goBack();
  await page.getByRole('button', { name: new RegExp(`${number}.*Closed.*Damaged`) }).click();
  for (const text of [
    'Please keep the packet.',
    'We have paid it back.',
    'Refund of ₹150',
    'Reference: UTR 4471',
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await app.checkScreen('ticket-closed');
});

test('a complaint about a rental survives a lost signal, and staff see which language to answer in', async ({
  app,
  page,
  server,
  anotherPhone,
}) => {
  const buyer = await app.signIn(await newPerson(server));
  const desk = await anotherPhone({ viewport: { width: 1280, height: 800 } });
  const rental = await askToRent(server, buyer, await newListing(await desk.signIn('staff')));
  const words = 'ट्रैक्टर का जवाब अभी तक नहीं आया';
  await app.setLanguage('hi');
  await app.open(`/rentals/${rental.id}`);
  await page.getByRole('button', { name: 'शिकायत करें' }).click();
  await page.getByRole('checkbox', { name: 'देर हुई' }).click();
  await page.getByRole('textbox').fill(words);

  const send = page.getByRole('button', { name: 'शिकायत भेजें' });
  await app.setOffline(true);
  await expect(send).toBeDisabled();
  await app.checkScreen('ticket-report-offline-hi');
  await app.setOffline(false);
  await send.click();
  await expect(page.getByText(/तक जवाब देंगे/)).toBeVisible();

  await desk.open('/staff/tickets');
  const card = desk.page.getByRole('button', { name: `Rental ${rental.number}` });
  await expect(card).toBeVisible();
  await desk.checkScreen('ticket-queue-desk');
  await card.click();
  await expect(desk.page.getByText(words)).toBeVisible();
  await desk.page.getByRole('button', { name: 'Settle and close' }).click();
  await expect(desk.page.getByText('They use the app in Hindi.')).toBeVisible();
  await expect(desk.page.getByText('Rent is paid to the supplier')).toBeVisible();
  await desk.checkScreen('ticket-close-desk');
});

test('a farmer reads a settled complaint in Hindi', async ({ app, page }) => {
  await app.signIn('buyer');
  await app.setLanguage('hi');
  await app.open('/tickets');
  const card = page.getByRole('button', { name: /^शिकायत T/ });
  await expect(card).toContainText('बंद');
  await app.checkScreen('tickets-hi');
  await card.click();
  await expect(page.getByText('₹125 का रिफ़ंड')).toBeVisible();
  await app.checkScreen('ticket-hi');
});

test('staff see that a complaint has waited more than 48 hours', async ({
  server,
  anotherPhone,
}) => {
  server.clock.advance(3 * DAY);
  const desk = await anotherPhone({ viewport: { width: 1280, height: 800 } });
  await desk.signIn('staff');
  await desk.setLanguage('hi');
  await desk.open('/staff/tickets');
  await desk.page.getByRole('button', { name: /जवाब में .* की देर/ }).click();
  await expect(desk.page.getByText('पैकेट मूली का निकला')).toBeVisible();
  await desk.checkScreen('staff-ticket-desk-hi');
});
