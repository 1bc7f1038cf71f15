import fc from 'fast-check';
import { expect, test } from 'vitest';
import { languages } from '../values/language';
import { formatQuantity, packSizeIn, parsePackSize, unitPricePaise } from './packSize';

test.each([
  ['500 g', 500, 'g'],
  ['500gms', 500, 'g'],
  [' 1.1  KG. ', 1100, 'g'],
  ['45 kg bag', 45_000, 'g'],
  ['५०० ग्राम', 500, 'g'],
  ['.5 Ltr', 500, 'ml'],
  ['१ लीटर', 1000, 'ml'],
  ['2 x 250 ml', 500, 'ml'],
  ['250mlx4', 1000, 'ml'],
  ['100 g (Pack of 3)', 300, 'g'],
  ['3,500 Seeds', 3500, 'piece'],
])('a pack of "%s" holds %d %s', (text, amount, unit) => {
  expect(parsePackSize(text)).toEqual({ amount, unit });
});

test.each([
  '',
  '500',
  'Large',
  '0 kg',
  '1,5 kg',
  '0,500 kg',
  '1-2 kg',
  '1 kg + 100 g',
  '16 L tank',
  '7 HP',
])('no amount is guessed for a pack of "%s"', (text) => {
  expect(parsePackSize(text)).toBeNull();
});

const aQuantity = fc.record({
  amount: fc.integer({ min: 1, max: 100_000_000 }),
  unit: fc.constantFrom('g', 'ml', 'piece'),
});

test('any amount reads back from how it is shown, in either language', () => {
  fc.assert(
    fc.property(aQuantity, fc.constantFrom(...languages), (quantity, language) => {
      expect(parsePackSize(formatQuantity(quantity, language))).toEqual(quantity);
      expect(packSizeIn(formatQuantity(quantity, 'en'), language)).toBe(
        formatQuantity(quantity, language),
      );
    }),
  );
});

test('any text gives a positive amount or none', () => {
  const part = fc.constantFrom(...'0 1 99 . , x kg ml seeds ग्राम ५ ( -'.split(' '), ' ', '\0');
  fc.assert(
    fc.property(fc.string({ unit: part, maxLength: 5 }), (text) => {
      const amount = parsePackSize(text)?.amount ?? 1;
      expect(amount > 0 && Number.isFinite(amount)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('the price per kg or litre is the same for any number of packs', () => {
  expect(unitPricePaise(12_500, { amount: 250, unit: 'ml' })).toBe(50_000);
  fc.assert(
    fc.property(aQuantity, fc.nat(1e7), fc.integer({ min: 1, max: 10 }), (size, price, packs) => {
      expect(unitPricePaise(price * packs, { ...size, amount: size.amount * packs })).toBe(
        unitPricePaise(price, size),
      );
    }),
  );
});
