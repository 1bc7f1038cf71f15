import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { unitDiscount } from '../catalogue/price';
import { applyEdits } from './edits';
import { priceCart } from './pricing';

const coupon = { code: 'RABI', problem: null };

function line({ id = 'seed', price = 15_000, qty = 1, offerPct = 0, ...rest }) {
  return {
    productId: id,
    name: { en: id },
    packSize: '1 kg',
    image: null,
    mrpPaise: price,
    pricePaise: price,
    offerPricePaise: price - unitDiscount(price, offerPct),
    offerEndsAt: null,
    couponPct: 0,
    stock: 100,
    onSale: true,
    requestedQty: qty,
    ...rest,
  };
}

describe('totals', () => {
  test('three ₹150 packets cost ₹450 and ₹49 for delivery', () => {
    expect(priceCart([line({ qty: 3 })], null)).toMatchObject({
      subtotalPaise: 45_000,
      deliveryPaise: 4_900,
      totalPaise: 49_900,
      toFreeDeliveryPaise: 4_900,
    });
  });

  test.each([
    [49_899, 4_900],
    [49_900, 0],
  ])('goods of %i paise pay %i for delivery', (price, deliveryPaise) => {
    expect(priceCart([line({ price })], null).deliveryPaise).toBe(deliveryPaise);
  });

  test('an empty cart costs nothing', () => {
    expect(priceCart([], null).totalPaise).toBe(0);
  });

  test.each([
    [500_000, true],
    [500_001, false],
  ])('cash on delivery for %i paise: %s', (price, cashAllowed) => {
    expect(priceCart([line({ price })], null).cashAllowed).toBe(cashAllowed);
  });

  test('savings are counted from the MRP', () => {
    const cart = priceCart([line({ qty: 2, offerPct: 10, mrpPaise: 20_000 })], null);
    expect(cart).toMatchObject({ discountPaise: 3_000, savedPaise: 13_000 });
  });

  test('only what is in stock and on sale is charged', () => {
    const cart = priceCart(
      [
        line({ id: 'few', qty: 5, stock: 2 }),
        line({ id: 'none', stock: 0 }),
        line({ id: 'withdrawn', onSale: false }),
      ],
      null,
    );
    expect(cart.items).toMatchObject([{ productId: 'few', qty: 2 }]);
    expect(cart.adjustments.map(({ qty }) => qty)).toEqual([2, 0, 0]);
    expect(cart.subtotalPaise).toBe(30_000);
  });
});

describe('coupons', () => {
  test.each([
    [1, 500],
    [3, 1_500],
  ])('a quarter off ₹19.99 is rounded up for each of %i units', (qty, discountPaise) => {
    const cart = priceCart([line({ price: 1_999, qty, couponPct: 25 })], coupon);
    expect(cart.discountPaise).toBe(discountPaise);
  });

  test('a 70% coupon replaces a 40% offer and is not added to it', () => {
    const cart = priceCart([line({ price: 100_000, offerPct: 40, couponPct: 70 })], coupon);
    expect(cart.items).toMatchObject([{ salePricePaise: 30_000 }]);
    expect(cart.coupon).toMatchObject({ savedPaise: 30_000, dearerByPaise: 0 });
  });

  test('a coupon that loses free delivery says how much dearer the order is', () => {
    const cart = priceCart([line({ price: 52_000, couponPct: 5 })], coupon);
    expect(cart).toMatchObject({ totalPaise: 54_300, coupon: { dearerByPaise: 2_300 } });
  });

  test.each([
    ['coupon_no_match', { couponPct: 0 }],
    ['coupon_no_match', { couponPct: 10, stock: 0 }],
    ['coupon_beaten', { couponPct: 10, offerPct: 10 }],
  ])('one that takes nothing off is not used: %s', (problem, fields) => {
    expect(priceCart([line(fields)], coupon)).toMatchObject({
      couponCode: null,
      coupon: { problem },
    });
  });

  test('an expired one takes nothing off', () => {
    const cart = priceCart([line({ couponPct: 50 })], { ...coupon, problem: 'coupon_expired' });
    expect(cart).toMatchObject({ discountPaise: 0, couponCode: null });
  });
});

describe('any cart', () => {
  const anyLines = fc
    .array(
      fc.record({
        price: fc.oneof(fc.integer({ min: 1, max: 60_000 }), fc.integer({ min: 1, max: 1e11 })),
        qty: fc.integer({ min: 1, max: 10 }),
        stock: fc.nat(12),
        offerPct: fc.nat(90),
        couponPct: fc.nat(90),
      }),
      { maxLength: 5 },
    )
    .map((all) => all.map((fields, index) => line({ ...fields, id: String(index) })));

  test('costs the prices shown times the quantities, plus delivery', () => {
    fc.assert(
      fc.property(anyLines, (lines) => {
        const cart = priceCart(lines, coupon);
        const shown = cart.items.reduce((sum, item) => sum + item.salePricePaise * item.qty, 0);
        expect(cart.totalPaise).toBe(shown + cart.deliveryPaise);
        expect(cart.totalPaise).toBe(cart.subtotalPaise - cart.discountPaise + cart.deliveryPaise);
        expect(Number.isSafeInteger(cart.totalPaise)).toBe(true);
        expect(Math.min(shown, cart.discountPaise)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  test('is never made dearer by a coupon without saying so', () => {
    fc.assert(
      fc.property(anyLines, (lines) => {
        const cart = priceCart(lines, coupon);
        const rise = cart.totalPaise - priceCart(lines, null).totalPaise;
        expect(cart.coupon?.dearerByPaise).toBe(Math.max(rise, 0));
      }),
      { examples: [[[line({ price: 52_000, couponPct: 5 })]]] },
    );
  });

  test('is repriced on the phone to what the server will say', () => {
    fc.assert(
      fc.property(anyLines, fc.nat(10), (others, qty) => {
        const product = line({ couponPct: 20 });
        const reply = priceCart([product, ...others], coupon);
        const onPhone = priceCart(applyEdits(reply, [{ product, qty }]), reply.coupon);
        const onServer = priceCart([{ ...product, requestedQty: qty }, ...others], coupon);
        expect(onPhone.totalPaise).toBe(onServer.totalPaise);
        expect(onPhone.coupon).toEqual(onServer.coupon);
      }),
    );
  });
});
