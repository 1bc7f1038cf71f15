import { DAY } from '@halbeej/core/values/time';
import { describe, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newOffer } from '../../test/support/offers';
import { newPerson } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await emptyShop();

let couponsMade = 0;

/** A buyer, a product at that price, and a coupon for it. */
async function shopWith(pricePaise: number, coupon: Parameters<typeof newOffer>[1] = {}) {
  const buyer = await newPerson(server);
  const productIds = [(await newProduct(server, { pricePaise })).id];
  const couponCode = `RABI${couponsMade++}`;
  await newOffer(server, { productIds, couponCode, ...coupon });
  return { buyer, productIds, couponCode, items: [{ productId: productIds[0], qty: 1 }] };
}

const inDays = (days: number) => new Date(Date.now() + days * DAY).toISOString();

test('a coupon applies only when entered, in any letter case or spacing', async () => {
  const { buyer, items, couponCode } = await shopWith(100_000);
  expect((await buyer.put('/cart', { items })).discountPaise).toBe(0);

  const typed = ` ${[...couponCode.toLowerCase()].join(' ')} `;
  await buyer.put('/cart', { items, couponCode: typed });
  expect(await buyer.get('/cart')).toMatchObject({ couponCode, discountPaise: 10_000 });

  expect((await buyer.put('/cart', { items, couponCode: '' })).coupon).toBeNull();
});

test('a 40% offer and a 70% coupon leave ₹300 of ₹1,000, and other lines alone', async () => {
  const { buyer, items, productIds, couponCode } = await shopWith(100_000, { discountPct: 70 });
  await newOffer(server, { productIds, discountPct: 40 });
  const other = { productId: (await newProduct(server)).id, qty: 1 };

  const cart = await buyer.put('/cart', { items: [...items, other], couponCode });
  expect(cart.items).toMatchObject([{ salePricePaise: 30_000 }, { salePricePaise: 15_000 }]);
});

test('5% off ₹520 costs ₹543, and the cart says that this is dearer', async () => {
  const { buyer, items, couponCode } = await shopWith(52_000, { discountPct: 5 });
  expect(await buyer.put('/cart', { items, couponCode })).toMatchObject({
    totalPaise: 54_300,
    coupon: { savedPaise: 2_600, dearerByPaise: 2_300 },
  });
});

describe('a refused coupon says why', () => {
  test('unknown, or not yet started', async () => {
    const { buyer, items, couponCode } = await shopWith(10_000, { startsAt: inDays(1) });
    for (const code of [couponCode, 'NO-SUCH']) {
      const reply = await buyer.try.put('/cart', { items, couponCode: code });
      expect(reply).toMatchObject({ status: 422, code: 'coupon_unknown' });
    }
  });

  test('expired', async () => {
    const { buyer, items, couponCode } = await shopWith(10_000, { endsAt: inDays(1) });
    server.clock.advance(DAY);
    expect((await buyer.try.put('/cart', { items, couponCode })).code).toBe('coupon_expired');
  });

  test('for other products', async () => {
    const { couponCode } = await shopWith(10_000);
    const { buyer, items } = await shopWith(10_000);
    expect((await buyer.try.put('/cart', { items, couponCode })).code).toBe('coupon_no_match');
  });

  test('a better offer applies', async () => {
    const { buyer, items, productIds, couponCode } = await shopWith(10_000);
    await newOffer(server, { productIds, discountPct: 20 });
    expect((await buyer.try.put('/cart', { items, couponCode })).code).toBe('coupon_beaten');
  });
});

test('a coupon that expires in the cart is flagged and blocks no change', async () => {
  const { buyer, items, couponCode } = await shopWith(10_000, { endsAt: inDays(1) });
  await buyer.put('/cart', { items, couponCode });
  server.clock.advance(DAY);

  expect(await buyer.put('/cart', { items: [{ ...items[0], qty: 2 }], couponCode })).toMatchObject({
    subtotalPaise: 20_000,
    discountPaise: 0,
    couponCode: null,
    coupon: { code: couponCode, problem: 'coupon_expired' },
  });
});
