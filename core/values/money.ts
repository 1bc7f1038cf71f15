import { MAX_PAISE } from '../api/fields';
import { toAsciiDigits } from './digits';

/** Indian grouping, written out because Hermes's `Intl` differs between phones. */
export function groupDigits(whole: number): string {
  return String(whole).replace(/(\d)(?=(?:\d\d)*\d{3}$)/g, '$1,');
}

/** ₹1,23,456, with paise only when there are some. */
export function formatRupees(paise: number): string {
  const size = Math.abs(paise);
  const fraction = size % 100 ? `.${String(size % 100).padStart(2, '0')}` : '';
  return `${paise < 0 ? '−' : ''}₹${groupDigits(Math.floor(size / 100))}${fraction}`;
}

const currencyMarks = /^(?:₹|rs\.?|inr|रु\.?|रू\.?)\s*|\s*(?:\/-|\/=|₹|rs\.?|रु\.?|रुपये|रुपए)$/gi;
const amount =
  /^(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+|[1-9]\d?(?:[,\s]\d\d)+[,\s]\d{3})(?:\.(\d{1,2}))?$/;

/** Paise from an amount as people write it. A doubtful one, such as `2,4`, is null. */
export function parseRupees(typed: string): number | null {
  const [, whole, fraction = ''] =
    amount.exec(toAsciiDigits(typed).trim().replace(currencyMarks, '')) ?? [];
  if (!whole) return null;
  const paise = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return paise <= MAX_PAISE ? paise : null;
}
