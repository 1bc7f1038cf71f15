import { DAY, HOUR, MINUTE } from '../values/time';

const PAYMENT_WINDOW = 15 * MINUTE;

// A bank can confirm a payment days after it seemed to fail, and no webhook is sure to say so.
const checkedAtAge = [
  ...[1, 3, 7].map((minutes) => minutes * MINUTE),
  PAYMENT_WINDOW,
  ...[0.5, 1, 3, 6, 12].map((hours) => hours * HOUR),
  ...[1, 2, 3, 4, 5].map((days) => days * DAY),
];

export function hasExpired(openedAt: Date, now: Date): boolean {
  return +now - +openedAt >= PAYMENT_WINDOW;
}

/** When next to ask the provider about a payment that has brought no money so far. */
export function nextPaymentCheck(openedAt: Date, now: Date): Date | null {
  const age = checkedAtAge.find((checkAt) => checkAt > +now - +openedAt);
  return age === undefined ? null : new Date(+openedAt + age);
}
