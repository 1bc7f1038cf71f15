import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cheapestMix, type PackChoice } from './packMix';

type Mix = { pack: PackChoice; qty: number }[];

const sum = (mix: Mix, of: (pack: PackChoice) => number) =>
  mix.reduce((total, { pack, qty }) => total + qty * of(pack), 0);
const holds = (mix: Mix) => sum(mix, (pack) => pack.amount);
const cost = (mix: Mix) => sum(mix, (pack) => pack.pricePaise);
const count = (mix: Mix) => sum(mix, () => 1);

function everyMix([pack, ...rest]: PackChoice[]): Mix[] {
  if (!pack) return [[]];
  return everyMix(rest).flatMap((mix) =>
    Array.from({ length: pack.maxQty + 1 }, (_, qty) => [{ pack, qty }, ...mix]),
  );
}

test('no mix that covers the land is cheaper, or as cheap with fewer packs', () => {
  const aPack = fc.record({
    amount: fc.integer({ min: 1, max: 200 }).map((quarters) => quarters / 4),
    pricePaise: fc.integer({ min: 0, max: 40 }),
    maxQty: fc.integer({ min: 0, max: 10 }),
  });
  fc.assert(
    fc.property(
      fc.array(aPack, { maxLength: 4 }),
      fc.integer({ min: 1, max: 400 }),
      (packs, needed) => {
        const [best] = everyMix(packs)
          .filter((mix) => holds(mix) >= needed)
          .sort((a, b) => cost(a) - cost(b) || count(a) - count(b));
        const mix = cheapestMix(packs, needed);

        expect(mix && [cost(mix), count(mix)]).toEqual(best ? [cost(best), count(best)] : null);
        if (!mix) return;
        expect(holds(mix)).toBeGreaterThanOrEqual(needed);
        expect(mix.filter(({ pack, qty }) => qty < 1 || qty > pack.maxQty)).toEqual([]);
      },
    ),
    { numRuns: 500 },
  );
});

test('one big sack is offered when it costs less than the exact amount in small packs', () => {
  const small = { amount: 1000, pricePaise: 10_000, maxQty: 10 };
  const sack = { amount: 10_000, pricePaise: 70_000, maxQty: 10 };
  expect(cheapestMix([small, sack], 8000)).toEqual([{ pack: sack, qty: 1 }]);
});

test('1.1 acres at 100 g an acre does not cost an extra pack through rounding', () => {
  const pack = { amount: 110, pricePaise: 100, maxQty: 10 };
  expect(cheapestMix([pack], 1.1 * 100)).toEqual([{ pack, qty: 1 }]);
});
