import { unitDiscount } from '../catalogue/price';
import { sum } from '../values/sum';
import type { Adjustment, CartCoupon, CartProduct, CouponProblem, PricedCart } from './api';

export const FREE_DELIVERY_FROM_PAISE = 49_900;
const DELIVERY_PAISE = 4_900;
export const CASH_LIMIT_PAISE = 500_000;

export type WantedLine = CartProduct & { requestedQty: number };

/** A code that was entered, with what is wrong with it whatever the cart holds. */
type EnteredCoupon = Pick<CartCoupon, 'code' | 'problem'>;

function priceLine(line: WantedLine, couponHolds: boolean): Adjustment {
  const couponPrice = line.pricePaise - unitDiscount(line.pricePaise, line.couponPct);
  return {
    ...line,
    qty: line.onSale ? Math.min(line.requestedQty, line.stock) : 0,
    salePricePaise: Math.min(line.offerPricePaise, couponHolds ? couponPrice : Infinity),
  };
}

function sumAt(lines: Adjustment[], price: keyof Adjustment & `${string}Paise`): number {
  return sum(lines.map((line) => line[price] * line.qty));
}

function deliveryFor(items: Adjustment[], goodsPaise: number): number {
  return items.length > 0 && goodsPaise < FREE_DELIVERY_FROM_PAISE ? DELIVERY_PAISE : 0;
}

function whyNothingOff(items: Adjustment[]): CouponProblem {
  return items.some((line) => line.couponPct > 0) ? 'coupon_beaten' : 'coupon_no_match';
}

function judgeCoupon({ code, problem }: EnteredCoupon, items: Adjustment[]): CartCoupon {
  const without = sumAt(items, 'offerPricePaise');
  const withIt = sumAt(items, 'salePricePaise');
  const savedPaise = without - withIt;
  const addedFee = deliveryFor(items, withIt) - deliveryFor(items, without);
  return {
    code,
    problem: problem ?? (savedPaise > 0 ? null : whyNothingOff(items)),
    savedPaise,
    dearerByPaise: Math.max(addedFee - savedPaise, 0),
  };
}

/** What a cart costs. The server charges this, and the app shows it while the server is asked. */
export function priceCart(wanted: WantedLine[], entered: EnteredCoupon | null): PricedCart {
  const lines = wanted.map((line) => priceLine(line, entered?.problem === null));
  const items = lines.filter((line) => line.qty > 0);
  const coupon = entered && judgeCoupon(entered, items);

  const subtotalPaise = sumAt(items, 'pricePaise');
  const goodsPaise = sumAt(items, 'salePricePaise');
  const deliveryPaise = deliveryFor(items, goodsPaise);
  const totalPaise = goodsPaise + deliveryPaise;
  return {
    items,
    adjustments: lines.filter((line) => line.qty < line.requestedQty),
    coupon,
    couponCode: coupon?.problem === null ? coupon.code : null,
    subtotalPaise,
    discountPaise: subtotalPaise - goodsPaise,
    deliveryPaise,
    totalPaise,
    savedPaise: sumAt(items, 'mrpPaise') - goodsPaise,
    toFreeDeliveryPaise: Math.max(FREE_DELIVERY_FROM_PAISE - goodsPaise, 0),
    cashAllowed: totalPaise <= CASH_LIMIT_PAISE,
  };
}
