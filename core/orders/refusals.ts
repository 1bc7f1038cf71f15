import type { RefusalTable } from '../api/refusalTable';

export const orderRefusals = {
  /** Details: the cart as it now stands. */
  cart_changed: [409, 'The stock or the total has changed. Confirm the new cart.'],
  /** Details: the cart as it now stands, and the paid order's `orderId`. */
  earlier_order_paid: [409, 'The earlier payment went through, and that order is placed.'],
  cart_empty: [422, 'The cart is empty.'],
  over_cash_limit: [422, 'This total is too high for cash on delivery.'],
  cash_only: [422, 'The shop takes cash on delivery only.'],
  address_not_served: [422, 'The shop does not deliver to this PIN code.'],
  payment_closed: [409, 'This payment is no longer open.'],
  payments_unavailable: [503, 'The payment service did not answer. Try again shortly.'],
  /** Details: the order's `status`. */
  order_moved: [409, 'That cannot be done to the order as it now stands.'],
  /** Details: the order's `status`. */
  too_late_to_cancel: [409, 'The order can no longer be cancelled.'],
  cancel_reason_needed: [422, 'Give a reason for cancelling.'],
  delivery_code_needed: [422, "An order is delivered only with the buyer's code."],
  /** Details: `triesLeft`. */
  delivery_code_wrong: [422, 'That delivery code is not right.'],
  delivery_code_locked: [429, 'Too many wrong codes. Staff must issue a new one.'],
  not_a_courier: [422, 'That account is not a courier.'],
  cash_changed: [409, 'The courier now holds a different amount.'],
  /** Details: `refundablePaise`. */
  refund_too_large: [422, 'That is more than is left to refund.'],
  refund_reference_needed: [422, 'A refund of a cash order needs a reference.'],
  refund_moved: [409, 'That cannot be done to the refund as it now stands.'],
} as const satisfies RefusalTable;
