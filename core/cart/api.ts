import * as z from 'zod';
import { freeText, Id } from '../api/fields';
import { route } from '../api/route';
import { normalCouponCode } from '../offers/couponCode';
import { Bilingual } from '../values/language';

export const MAX_QTY = 10;
export const MAX_LINES = 50;

const CartItem = z.object({ productId: Id, qty: z.int().min(1).max(MAX_QTY) });
export type CartItem = z.output<typeof CartItem>;

const CartItems = z
  .array(CartItem)
  .max(MAX_LINES)
  .refine((items) => new Set(items.map((item) => item.productId)).size === items.length, {
    error: 'A product may be listed only once.',
  });

/** A coupon as typed, in any letter case and with stray spaces. Blank means none. */
export const TypedCoupon = freeText(64)
  .nullish()
  .transform((typed) => normalCouponCode(typed ?? '') || null);

export const CartInput = z.object({
  items: CartItems,
  couponCode: TypedCoupon,
  /** The version that this change builds on. If given, a cart that has changed since is kept. */
  version: z.int32().min(0).optional(),
});
export type CartInput = z.output<typeof CartInput>;

/** All that pricing needs to know of a product, so that the app can reprice without asking. */
const CartProduct = z.object({
  productId: z.string(),
  name: Bilingual,
  packSize: z.string(),
  image: z.string().nullable(),
  mrpPaise: z.number(),
  /** Before any offer. */
  pricePaise: z.number(),
  /** After the best automatic offer. */
  offerPricePaise: z.number(),
  offerEndsAt: z.string().nullable(),
  /** What the entered coupon offers on this product, or 0. */
  couponPct: z.number(),
  stock: z.number(),
  /** False once staff withdraw the product or make it call-to-order. */
  onSale: z.boolean(),
});
export type CartProduct = z.output<typeof CartProduct>;

const CartLine = CartProduct.extend({
  qty: z.number(),
  /** What a unit costs: the better of the automatic offer and the coupon. */
  salePricePaise: z.number(),
});
export type CartLine = z.output<typeof CartLine>;

const Adjustment = CartLine.extend({ requestedQty: z.number() });
export type Adjustment = z.output<typeof Adjustment>;

const CouponProblem = z.enum([
  'coupon_unknown',
  'coupon_expired',
  'coupon_used_up',
  'coupon_no_match',
  'coupon_beaten',
]);
export type CouponProblem = z.output<typeof CouponProblem>;

const CartCoupon = z.object({
  code: z.string(),
  /** Why it takes nothing off. */
  problem: CouponProblem.nullable(),
  /** What it takes off beyond the automatic offers. */
  savedPaise: z.number(),
  /** What it adds to the total, when it loses free delivery and saves less than the fee. */
  dearerByPaise: z.number(),
});
export type CartCoupon = z.output<typeof CartCoupon>;

export const PricedCart = z.object({
  /** What an order would hold. */
  items: z.array(CartLine),
  /** Lines cut to the stock. One cut to nothing is listed here only. */
  adjustments: z.array(Adjustment),
  /** The coupon that was entered. */
  coupon: CartCoupon.nullable(),
  /** Its code, if it lowers a price and so would be used by an order. */
  couponCode: z.string().nullable(),
  subtotalPaise: z.number(),
  discountPaise: z.number(),
  deliveryPaise: z.number(),
  totalPaise: z.number(),
  /** Against the MRP. */
  savedPaise: z.number(),
  toFreeDeliveryPaise: z.number(),
  cashAllowed: z.boolean(),
});
export type PricedCart = z.output<typeof PricedCart>;

export const Cart = PricedCart.extend({ version: z.number() });
export type Cart = z.output<typeof Cart>;

export const cartRoutes = {
  read: route({
    method: 'GET',
    path: '/cart',
    access: 'user',
    summary: 'My cart, at the prices and stock of this moment',
    reply: Cart,
  }),
  replace: route({
    method: 'PUT',
    path: '/cart',
    access: 'user',
    summary: 'Replace my cart; quantities are cut to the stock',
    body: CartInput,
    reply: Cart,
  }),
};
