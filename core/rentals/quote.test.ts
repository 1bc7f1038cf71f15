import { afterEach, expect, test, vi } from 'vitest';
import { quoteRental } from './quote';

const taken = [{ startDate: '2027-05-10', endDate: '2027-05-12' }];
const tractor = { dailyRatePaise: 80_000, depositPaise: 200_000, taken };
const quote = (startDate: string, endDate: string) =>
  quoteRental(tractor, { startDate, endDate }, new Date('2027-03-09T02:00:00+05:30'));

afterEach(() => vi.unstubAllEnvs());

test.each(['Asia/Kolkata', 'America/Los_Angeles'])(
  'three days cost ₹4,400 on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(quote('2027-03-10', '2027-03-12').price).toEqual({ days: 3, totalPaise: 440_000 });
    // Los Angeles moves its clocks on the 14th.
    expect(quote('2027-03-13', '2027-03-15').price).toEqual({ days: 3, totalPaise: 440_000 });
  },
);

test.each([
  ['2027-03-10', '2027-03-10', 1],
  ['2027-03-10', '2027-04-08', 30],
  ['2027-05-13', '2027-05-14', 2],
  ['2027-03-09', '2027-03-10', 'rental_too_soon'],
  ['2027-03-12', '2027-03-11', 'rental_ends_before_start'],
  ['2027-03-10', '2027-04-09', 'rental_too_long'],
  ['2027-05-08', '2027-05-10', 'rental_days_taken'],
  ['2027-05-12', '2027-05-12', 'rental_days_taken'],
  ['2027-05-09', '2027-05-13', 'rental_days_taken'],
])('%s to %s gives %s', (start, end, outcome) => {
  const { price, refusal } = quote(start, end);
  expect(refusal ?? price.days).toBe(outcome);
});
