import { toAsciiDigits } from '../values/digits';

/** A code as it is stored, from any letter case or spacing. */
export function normalCouponCode(typed: string): string {
  return toAsciiDigits(typed)
    .replace(/[\s\u200b-\u200f]/g, '')
    .toUpperCase();
}
