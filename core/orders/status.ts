export const orderStatuses = [
  'pending_payment',
  'placed',
  'confirmed',
  'shipped',
  'out_for_delivery',
  'delivered',
  'cancelled',
  'payment_failed',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

const legalMoves: Record<OrderStatus, readonly OrderStatus[]> = {
  pending_payment: ['placed', 'payment_failed'],
  placed: ['confirmed', 'cancelled'],
  confirmed: ['shipped', 'cancelled'],
  shipped: ['out_for_delivery', 'cancelled'],
  // A parcel that could not be handed over goes back to `shipped`.
  out_for_delivery: ['delivered', 'shipped', 'cancelled'],
  delivered: [],
  cancelled: [],
  payment_failed: [],
};

export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  return legalMoves[from].includes(to);
}

/** Orders that the shop has taken and has yet to deliver. */
export const openStatuses = ['placed', 'confirmed', 'shipped', 'out_for_delivery'] as const;
export type OpenStatus = (typeof openStatuses)[number];

/** The path of an order that goes well. An order anywhere on it counts as a sale. */
export const fulfilmentSteps = [...openStatuses, 'delivered'] as const;

export const stillInShop: readonly OrderStatus[] = ['placed', 'confirmed'];
export const onTheRoad: readonly OrderStatus[] = ['shipped', 'out_for_delivery'];

export function isOpen(status: OrderStatus): status is OpenStatus {
  return openStatuses.some((open) => open === status);
}

export const nextStep = {
  placed: 'confirmed',
  confirmed: 'shipped',
  shipped: 'out_for_delivery',
  out_for_delivery: 'delivered',
} as const satisfies Record<OpenStatus, OrderStatus>;

/** The steps that an order has yet to take if all goes well. */
export function stepsAhead(status: OrderStatus): readonly OrderStatus[] {
  if (status === 'pending_payment') return fulfilmentSteps;
  return isOpen(status) ? fulfilmentSteps.slice(fulfilmentSteps.indexOf(status) + 1) : [];
}

export function buyerCanCancel(status: OrderStatus): boolean {
  return stillInShop.includes(status);
}
