export const rentalStatuses = [
  'requested',
  'confirmed',
  'rejected',
  'in_use',
  'returned',
  'cancelled',
] as const;
export type RentalStatus = (typeof rentalStatuses)[number];
export type RentalMove = Exclude<RentalStatus, 'requested'>;

/** The step forward comes first. */
export const rentalMoves: Record<RentalStatus, readonly RentalMove[]> = {
  requested: ['confirmed', 'rejected', 'cancelled'],
  confirmed: ['in_use', 'cancelled'],
  in_use: ['returned'],
  returned: [],
  rejected: [],
  cancelled: [],
};

export function canMoveRental(from: RentalStatus, to: RentalStatus): to is RentalMove {
  return rentalMoves[from].some((move) => move === to);
}

/** What is still to come if all goes well. */
export function rentalStepsAhead(status: RentalStatus): RentalMove[] {
  const [next] = rentalMoves[status];
  return next ? [next, ...rentalStepsAhead(next)] : [];
}

/** These keep their days from everyone else. */
export const booked: readonly RentalStatus[] = ['confirmed', 'in_use'];
export const calledOff: readonly RentalStatus[] = ['rejected', 'cancelled'];

/** Why a rental was called off. */
export const rentalReasons = [
  'by_buyer',
  'by_shop',
  'days_taken',
  'unanswered',
  'supplier_unverified',
] as const;
export type RentalReason = (typeof rentalReasons)[number];

export function isDepositOwed(rental: {
  status: RentalStatus;
  depositPaise: number;
  depositReturnedAt: Date | string | null;
}): boolean {
  return rental.status === 'returned' && rental.depositPaise > 0 && !rental.depositReturnedAt;
}
