import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// India has one zone and no daylight saving, and Hermes lacks a dependable zone database.
const IST_OFFSET_MINUTES = 330;

/** The clock on an Indian wall at that moment, as `YYYY-MM-DDTHH:mm`. */
export function istWallClock(moment: Date): string {
  return addMinutes(moment, IST_OFFSET_MINUTES).toISOString().slice(0, 16);
}

/** The calendar date in India at that moment. */
export function istDate(moment: Date): string {
  return istWallClock(moment).slice(0, 10);
}

/** The moment at which a calendar date begins in India. */
export function istDayStart(date: string): Date {
  return parseISO(`${date}T00:00:00+05:30`);
}

export function nextIstMidnight(moment: Date): Date {
  return istDayStart(plusDays(istDate(moment), 1));
}

/** The year, month and day that this device shows for a `Date`, as a date picker means it. */
export function localDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function plusDays(date: string, days: number): string {
  return localDate(addDays(parseISO(date), days));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
