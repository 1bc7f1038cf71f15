import { demoCoupons, demoProducts } from '@halbeej/dev-server/demo/landmarks';
import type { Page } from '@playwright/test';
import { expect, test } from './support/journey';
import { newOffer } from './support/offers';
import { newPerson, newPhone } from './support/people';
import { newProduct } from './support/products';
import { amountOf, button, buyerWithCart, idOf, shown } from './support/shopping';
import { signInBySms } from './support/signInSteps';

const { seedAt150: seed, wheatSeed, pesticide, tractor } = demoProducts;

const addToCart = (page: Page) =>
  button(page, /^Add to cart/)
    .first()
    .click();
const openCart = (page: Page) => button(page, /^Cart/).click();

test('acceptance check 1: a guest taps Add to cart, signs in, and finds it in the cart', async ({
  app,
  page,
  server,
}) => {
  await app.open(`/product/${await idOf(server, seed)}`);
  await addToCart(page);

  await signInBySms(page, server, newPhone(), 'Sita Devi');

  await openCart(page);
  await expect(shown(page, seed.name.en)).toBeVisible();
  await expect(amountOf(page, 'Subtotal')).toHaveText('₹150');
});

test('acceptance check 2: three ₹150 packets cost ₹450, ₹49 for delivery, ₹499 in all', async ({
  app,
  page,
  server,
}) => {
  const buyer = await buyerWithCart(app, server);
  await app.open(`/product/${await idOf(server, seed)}`);
  await button(page, 'Increase quantity').last().dblclick();
  await addToCart(page);

  await openCart(page);
  await expect(amountOf(page, 'Subtotal')).toHaveText('₹450');
  await expect(amountOf(page, 'Delivery')).toHaveText('₹49');
  await expect(amountOf(page, 'Total')).toHaveText('₹499');
  await expect.poll(() => buyer.get('/cart')).toMatchObject({ totalPaise: 49_900 });
});

test('acceptance check 3: delivery is ₹0 once the cart holds ₹600', async ({
  app,
  page,
  server,
}) => {
  await buyerWithCart(app, server, [seed, 3]);
  await app.open('/cart');
  await expect(shown(page, 'Add ₹49 more for free delivery')).toBeVisible();
  await app.checkScreen('cart');

  await button(page, 'Increase quantity').click();
  await expect(amountOf(page, 'Subtotal')).toHaveText('₹600');
  await expect(amountOf(page, 'Delivery')).toHaveText('₹0');

  await button(page, `Remove ${seed.name.en}`).click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  await app.checkScreen('cart-empty');
});

test('what a guest tapped before backing out does not reach the next person', async ({
  app,
  page,
  server,
}) => {
  const next = await newPerson(server);
  await app.open(`/product/${await idOf(server, seed)}`);
  await addToCart(page);
  await expect(button(page, 'Send code')).toBeVisible();
  await page.goBack();

  await openCart(page);
  await button(page, 'Sign in').click();
  await signInBySms(page, server, next.phone);
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});

test('a coupon is refused with its reason, or applied however it is typed', async ({
  app,
  page,
  server,
}) => {
  await buyerWithCart(app, server, [seed, 4]);
  await app.open('/cart');
  const field = page.getByRole('textbox', { name: 'Coupon code' });

  await field.fill(demoCoupons.organic.couponCode);
  await button(page, 'Apply').click();
  await expect(shown(page, 'This coupon is not for the items in your cart.')).toBeVisible();
  await app.checkScreen('cart-coupon-refused');

  await field.fill(' kisan 10 ');
  await field.press('Enter');
  await expect(shown(page, 'It takes ₹60 off.')).toBeVisible();
  await expect(amountOf(page, 'Total')).toHaveText('₹540');
  await app.checkScreen('cart-coupon');
});

test('the cart offers the coupons that fit it, and one tap applies one', async ({
  app,
  page,
  server,
}) => {
  await buyerWithCart(app, server, [demoProducts.seedAt150, 2]);
  await app.open('/cart');

  await expect(button(page, /^Use /)).toHaveText([/Use KISAN10 for 10% off/]);
  await button(page, /^Use /).click();
  await expect(shown(page, 'It takes ₹30 off.')).toBeVisible();
});

test('a coupon that makes the order dearer says so, and can be removed', async ({
  app,
  page,
  server,
}) => {
  const buyer = await buyerWithCart(app, server);
  const { id: productId } = await newProduct(server, { pricePaise: 52_000 });
  await newOffer(server, { productIds: [productId], couponCode: 'FIVE', discountPct: 5 });
  await buyer.put('/cart', { items: [{ productId, qty: 1 }], couponCode: 'FIVE' });
  await app.open('/cart');

  await expect(shown(page, /you pay ₹23 more with it/)).toBeVisible();
  await expect(amountOf(page, 'Total')).toHaveText('₹543');
  await app.checkScreen('cart-coupon-dearer');

  await button(page, 'Remove coupon').click();
  await expect(amountOf(page, 'Total')).toHaveText('₹520');
});

test('the cart shows what has sold out, and when cash cannot pay for it', async ({
  app,
  page,
  server,
}) => {
  const buyer = await buyerWithCart(app, server, [wheatSeed, 2], [pesticide, 1], [tractor, 1]);
  await server.sql('update stock_levels set on_hand = held where product_id = $1', [
    await idOf(server, pesticide),
  ]);
  await app.open('/cart');

  await expect(shown(page, 'Sold out')).toBeVisible();
  await expect(shown(page, /Cash on delivery is for orders up to ₹5,000/)).toBeVisible();
  await app.checkScreen('cart-sold-out');

  await button(page, `Remove ${pesticide.name.en}`).click();
  await expect.poll(() => buyer.get('/cart')).toMatchObject({ adjustments: [] });
  await button(page, 'Checkout').click();
  await expect(page.getByRole('radio', { name: /^Cash on delivery/ })).toBeDisabled();
  await expect(page.getByRole('radio', { name: /^UPI/ })).toBeChecked();
});
