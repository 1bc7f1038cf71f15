import { expect, test } from './support/journey';

test('a broken link says so and leads back to the shop', async ({ app, page }) => {
  await app.setLanguage('hi');
  await app.signIn('buyer');
  await app.open('/no/such/page');
  await expect(page.getByText('यह पेज नहीं मिला')).toBeVisible();
  await app.checkScreen('not-found-hi');
});
