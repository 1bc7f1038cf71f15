import { formatPhone, parseDigits, parsePhone } from '../values/digits';

/** A number that a shop publishes: a mobile, a toll-free line, or a landline with its area code. */
export function parseHelpline(typed: string): string | null {
  const national = typed.replace(/^\s*\+91/, '0');
  const digits = parseDigits(national, national.match(/[\d०-९]/g)?.length ?? 0) ?? '';
  return parsePhone(typed) ?? (/^(?:18[06]0\d{4,9}|0[1-9]\d{9})$/.test(digits) ? digits : null);
}

/** In groups, so that it can be copied to another phone. A landline's area code has no fixed length. */
export function formatHelpline(number: string): string {
  return formatPhone(number).replace(/^(18[06]0)(\d{3})(\d{3,})$/, '$1 $2 $3');
}
