import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MAX_PAISE } from '../api/fields';
import { parsePhone, parsePin } from './digits';
import { formatRupees, parseRupees } from './money';
import { daysBetween, istDate, nextIstMidnight, plusDays } from './time';

const inDevanagari = (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);

afterEach(() => vi.unstubAllGlobals().unstubAllEnvs());

describe('money', () => {
  test.each([
    ['1,25,000', 12_500_000],
    ['₹ 1,25,000', 12_500_000],
    ['125,000.50', 12_500_050],
    ['19.99', 1999],
    ['Rs. 450/-', 45_000],
    ['४५०.५', 45_050],
  ])('%s is read', (typed, paise) => expect(parseRupees(typed)).toBe(paise));

  test.each(['2,4', '1,25', '0,500', '1.234', '-5', '1e3', '12 kg', '₹', ''])(
    '%j is refused, not guessed',
    (typed) => expect(parseRupees(typed)).toBeNull(),
  );

  test('any amount that is shown can be typed back, in either digits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_PAISE }), (paise) => {
        expect(parseRupees(formatRupees(paise))).toBe(paise);
        expect(parseRupees(inDevanagari(formatRupees(paise)))).toBe(paise);
      }),
    );
  });

  test('any text gives whole paise within the limit, or nothing', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159,. ₹-/') }), (typed) => {
        const paise = parseRupees(typed) ?? 0;
        expect(Number.isInteger(paise) && paise >= 0 && paise <= MAX_PAISE).toBe(true);
      }),
    );
  });
});

describe('typed numbers', () => {
  test('a mobile number is the same with any prefix, spacing or digits', () => {
    const prefixes = fc.constantFrom('', '+91', '91', '0', '0091', '+91 0');
    const gaps = fc.constantFrom('', ' ', '-');
    fc.assert(
      fc.property(fc.stringMatching(/^[6-9]\d{9}$/), prefixes, gaps, (number, prefix, gap) => {
        const typed = [prefix, number.slice(0, 5), number.slice(5)].join(gap);
        expect([parsePhone(typed), parsePhone(inDevanagari(typed))]).toEqual([
          `+91${number}`,
          `+91${number}`,
        ]);
      }),
    );
  });

  test.each(['5876543210', '987654321', '98765432101', '+449876543210', '98765abcde'])(
    '%s is not a mobile number',
    (typed) => expect(parsePhone(typed)).toBeNull(),
  );

  test('a PIN has six digits and no leading zero', () => {
    expect(['261 001', '061001', '26100'].map(parsePin)).toEqual(['261001', null, null]);
  });
});

describe('time', () => {
  test.each(['UTC', 'America/Los_Angeles', 'Asia/Kolkata'])(
    'days are Indian days on a device in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      expect(istDate(new Date('2027-03-10T18:29:59Z'))).toBe('2027-03-10');
      expect(istDate(new Date('2027-03-10T18:30:00Z'))).toBe('2027-03-11');
      expect(plusDays('2027-03-13', 2)).toBe('2027-03-15');
      expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
    },
  );

  test('amounts and the deal countdown need no Intl', () => {
    vi.stubGlobal('Intl', undefined);
    expect(formatRupees(123_456_750)).toBe('₹12,34,567.50');
    expect(nextIstMidnight(new Date('2027-03-10T18:29:59Z'))).toEqual(
      new Date('2027-03-10T18:30:00Z'),
    );
  });
});
