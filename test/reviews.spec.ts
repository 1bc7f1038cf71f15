import { expect, test } from './support/journey';
import { deliveredOrder } from './support/orders';
import { newPerson } from './support/people';
import { newProduct } from './support/products';
import { scrollTo } from './support/scrollTo';

test('acceptance check 8: a 4-star review moves the average, and a second is blocked', async ({
  app,
  page,
  server,
}) => {
  const [{ image }] = (await server.guest.get('/products?category=seeds&crop=wheat')).items;
  const seed = await newProduct(server, { images: [image] });
  const staff = await newPerson(server, 'staff');
  const neighbour = await newPerson(server, 'buyer', 'Asha Devi');
  const { id: orderId } = await deliveredOrder(neighbour, staff, [seed]);
  await neighbour.post('/reviews', {
    productId: seed.id,
    orderId,
    stars: 5,
    text: 'जमाव बहुत अच्छा रहा।',
  });
  const buyer = await app.signIn(await newPerson(server));
  const order = await deliveredOrder(buyer, staff, [seed]);

  await app.open(`/orders/${order.id}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Check the fields marked in red.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('Came up evenly in six days.');
  await app.checkScreen('review-sheet');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write review' })).toHaveCount(0);
  const second = await buyer.try.post('/reviews', {
    productId: seed.id,
    orderId: order.id,
    stars: 1,
  });
  expect(second.code).toBe('already_reviewed');

  await app.open(`/product/${seed.id}`);
  await expect(page.getByText('4.5 · 2 reviews')).toBeVisible();
  const reviews = page.getByRole('region', { name: 'Reviews' });
  await expect(reviews).toContainText(/Ramesh.*Came up evenly.*Asha/);
  await scrollTo(reviews);
  await app.checkScreen('product-reviews');
});

test('a buyer edits their review in Hindi, then deletes it', async ({ app, page, server }) => {
  const seed = await newProduct(server);
  const buyer = await app.signIn(await newPerson(server));
  const { id: orderId } = await deliveredOrder(buyer, await newPerson(server, 'staff'), [seed]);
  await buyer.post('/reviews', { productId: seed.id, orderId, stars: 2, text: 'देर से उगा।' });
  await app.setLanguage('hi');
  await app.open(`/reviews/${seed.id}`);

  await page.getByRole('button', { name: 'रिव्यू बदलें' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('देर से उगा।');
  await page.getByRole('radio', { name: '3 स्टार' }).click();
  await app.checkScreen('review-sheet-hi');
  await page.getByRole('button', { name: 'सेव करें' }).click();
  await expect(page.getByText('3.0')).toBeVisible();
  await app.checkScreen('reviews-hi');

  await page.getByRole('button', { name: 'रिव्यू बदलें' }).click();
  await page.getByRole('button', { name: 'रिव्यू हटाएँ' }).click();
  await page.getByRole('button', { name: 'हाँ, हटाएँ' }).click();
  await expect(page.getByRole('heading', { name: 'अभी कोई रिव्यू नहीं' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'रिव्यू लिखें' })).toBeVisible();
});
