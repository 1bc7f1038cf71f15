import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import { toProduct } from './products/item';
import { itemOf } from './products/items';

function smallestPack(code: string): NewProduct {
  const item = itemOf(code);
  return toProduct(item, item.packs[0]);
}

/** Products that journeys rely on. No automatic offer ever covers one. */
export const demoProducts = {
  seedAt150: smallestPack('TOMATO-LALIMAF1'),
  wheatSeed: smallestPack('WHEAT-HD2967'),
  withoutHindi: smallestPack('WHEAT-HI8759'),
  soldOut: smallestPack('WATERMELON-MADHURASF1'),
  lowStock: smallestPack('CTPR'),
  pesticide: smallestPack('24D'),
  tractor: smallestPack('TRACTOR'),
  tissueCulture: smallestPack('TC-BANANA'),
};

export const demoCoupons = {
  wholeShop: { couponCode: 'KISAN10', discountPct: 10 },
  organic: { couponCode: 'JAIVIK20', discountPct: 20 },
};
