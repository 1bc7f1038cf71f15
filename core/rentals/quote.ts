import { daysBetween, istDate, plusDays } from '../values/time';

export const MAX_RENTAL_DAYS = 30;

/** Calendar dates, both ends included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface Machine {
  dailyRatePaise: number;
  depositPaise: number;
  taken: DateRange[];
}

export interface RentalPrice {
  days: number;
  totalPaise: number;
}

export type RentalQuote =
  | { price: RentalPrice; refusal?: never }
  | {
      price?: never;
      refusal:
        'rental_too_soon' | 'rental_ends_before_start' | 'rental_too_long' | 'rental_days_taken';
    };

export function firstRentalDay(now: Date): string {
  return plusDays(istDate(now), 1);
}

export function overlap(one: DateRange, other: DateRange): boolean {
  return one.startDate <= other.endDate && other.startDate <= one.endDate;
}

export function quoteRental(machine: Machine, wanted: DateRange, now: Date): RentalQuote {
  const days = daysBetween(wanted.startDate, wanted.endDate) + 1;
  if (wanted.startDate < firstRentalDay(now)) return { refusal: 'rental_too_soon' };
  if (days < 1) return { refusal: 'rental_ends_before_start' };
  if (days > MAX_RENTAL_DAYS) return { refusal: 'rental_too_long' };
  if (machine.taken.some((taken) => overlap(taken, wanted)))
    return { refusal: 'rental_days_taken' };
  return { price: { days, totalPaise: days * machine.dailyRatePaise + machine.depositPaise } };
}
