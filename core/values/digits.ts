const DEVANAGARI_ZERO = 0x966;

export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

// Numbers pasted from contacts and chats carry invisible direction marks.
const spacing = /[\s\-()\u200b-\u200f\u2010-\u2015\u202a-\u202e]/g;

function compact(typed: string): string {
  return toAsciiDigits(typed).replace(spacing, '');
}

/** A code or card number of exactly `length` digits, however it was spaced. */
export function parseDigits(typed: string, length: number): string | null {
  const digits = compact(typed);
  return digits.length === length && /^\d+$/.test(digits) ? digits : null;
}

export function parsePin(typed: string): string | null {
  const pin = parseDigits(typed, 6);
  return pin?.startsWith('0') ? null : pin;
}

/** An Indian mobile number, as `+919876543210`. */
export function parsePhone(typed: string): string | null {
  const number = /^(?:(?:\+|00)?91)?0?([6-9]\d{9})$/.exec(compact(typed))?.[1];
  return number ? `+91${number}` : null;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
