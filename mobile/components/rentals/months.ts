import { localDate, plusDays } from '@halbeej/core/values/time';
import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';

/** A month is `YYYY-MM`. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function plusMonths(month: string, count: number): string {
  return monthOf(localDate(addMonths(parseISO(month), count)));
}

/** Whole weeks from Sunday, so the first and last may hold days of the months around. */
export function weeksOf(month: string): string[][] {
  const first = parseISO(month);
  return Array.from({ length: getWeeksInMonth(first) }, (_, week) =>
    Array.from({ length: 7 }, (_, day) =>
      plusDays(localDate(first), week * 7 + day - first.getDay()),
    ),
  );
}
