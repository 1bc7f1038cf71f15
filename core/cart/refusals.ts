import type { RefusalTable } from '../api/refusalTable';

export const cartRefusals = {
  call_to_order: [422, 'This product is ordered by phone.'],
  product_withdrawn: [422, 'The shop no longer sells this product.'],
  coupon_unknown: [422, 'No coupon has this code.'],
  coupon_expired: [422, 'This coupon has expired.'],
  coupon_used_up: [422, 'This buyer has used this coupon as often as it allows.'],
  coupon_no_match: [422, 'This coupon is for none of the products in the cart.'],
  coupon_beaten: [422, 'An offer as good as this coupon already applies.'],
} as const satisfies RefusalTable;
