import { toAsciiDigits } from '../values/digits';

export const ORDER_NUMBER_PREFIX = 'HB';

const typedNumber = new RegExp(`^(?:${ORDER_NUMBER_PREFIX})?(\\d+)$`, 'i');

/** An order's number as a caller reads it out: with or without its letters, however spaced. */
export function parseOrderNumber(typed: string): string | null {
  const digits = typedNumber.exec(toAsciiDigits(typed).replace(/[\s#-]/g, ''))?.[1];
  return digits ? ORDER_NUMBER_PREFIX + digits : null;
}
