import { expect, test } from './support/journey';

test('a broken link says so and leads back to the shop', async ({ app, page }) => {
  await app.setLanguage('hi');
  await app.open('/no/such/page');
  await expect(page.getByText('यह पेज नहीं मिला')).toBeVisible();
  await app.checkScreen('not-found-hi');

  await page.getByRole('button', { name: 'दुकान पर जाएँ' }).click();
  await expect(page.getByText('क्या खरीदना है?')).toBeVisible();
});

test('a saved reply that crashes a screen does not crash it again', async ({ app, page }) => {
  await page.route('/home', (route) => route.fulfill({ json: {} }), { times: 1 });
  await app.open();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.checkScreen('crash-en');
  expect(app.faults.splice(0).join()).toContain('TypeError');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Shop by category')).toBeVisible();
});
