import type { RefusalTable } from '../api/refusalTable';
import { MAX_RENTAL_DAYS } from './quote';

export const rentalRefusals = {
  rental_too_soon: [422, 'A rental starts tomorrow at the earliest.'],
  rental_ends_before_start: [422, 'The end date is before the start date.'],
  rental_too_long: [422, `A rental lasts at most ${MAX_RENTAL_DAYS} days.`],
  rental_days_taken: [409, 'The machine is booked on some of these days.'],
  rental_price_changed: [409, 'The rate or the deposit has changed.'],
  rental_moved: [409, 'The rental is not in a state that allows this.'],
  rental_lapsed: [409, 'The first day of this request has come, so it cannot be confirmed.'],
  listing_has_rentals: [422, 'A listing with rentals cannot move to another supplier.'],
} as const satisfies RefusalTable;
