import { expect, test } from 'vitest';
import { parseGstin, stateOfGstin } from './gstin';
import { parseHelpline } from './helpline';

test.each(['09AAACH1234A1ZB', ' 09aaach1234a1zb ', '09 AAACH-1234A 1ZB', '०९AAACH१२३४A1ZB'])(
  'reads the GSTIN typed as "%s"',
  (typed) => expect(parseGstin(typed)).toBe('09AAACH1234A1ZB'),
);

test.each(['09AAACH1235A1ZB', '09AAACH2134A1ZB', '09AAACH1234A1Z', 'O9AAACH1234A1ZB', ''])(
  'refuses the mistyped GSTIN "%s"',
  (typed) => expect(parseGstin(typed)).toBeNull(),
);

test('a GSTIN names the state of its seller', () => {
  expect(stateOfGstin('09AAACH1234A1ZB')).toBe('Uttar Pradesh');
});

test.each([
  ['98765 43210', '+919876543210'],
  ['1800-123-0000', '18001230000'],
  ['१८०० १२३ ००००', '18001230000'],
  ['(05862) 242000', '05862242000'],
  ['+91 5862 242000', '05862242000'],
  ['242000', null],
  ['call 18001230000', null],
])('reads the support number "%s" as %s', (typed, number) => {
  expect(parseHelpline(typed)).toBe(number);
});
