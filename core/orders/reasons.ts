export const failedDeliveryReasons = [
  'nobody_home',
  'phone_unreachable',
  'address_not_found',
  'cash_not_ready',
  'parcel_refused',
] as const;

export const cancelReasons = ['buyer_asked', 'out_of_stock', 'undeliverable', 'duplicate'] as const;

export const knownReasons = [...failedDeliveryReasons, ...cancelReasons];
export type KnownReason = (typeof knownReasons)[number];

/** An event's reason is one of these keys, which the app translates, or staff's own words. */
export function isKnownReason(reason: string): reason is KnownReason {
  return knownReasons.some((known) => known === reason);
}
