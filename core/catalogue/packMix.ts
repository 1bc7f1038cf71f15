import { toThousandths } from './packSize';
import type { Quantity } from './productInput';

/** What an area takes at the label's dose. Plants and other pieces come whole. */
export function amountFor({ amount, unit }: Quantity, acres: number): Quantity {
  const exact = toThousandths(amount * acres) / 1000;
  return { amount: unit === 'piece' ? Math.ceil(exact) : exact, unit };
}

export interface PackChoice {
  amount: number;
  pricePaise: number;
  maxQty: number;
}

interface Basket {
  quantities: number[];
  thousandths: number;
  costPaise: number;
  packCount: number;
}

function byCost(a: Basket, b: Basket): number {
  return a.costPaise - b.costPaise || a.packCount - b.packCount;
}

/** Drops each basket for which another holds as much for no more, which keeps the search small. */
function worthKeeping(baskets: Basket[]): Basket[] {
  const kept: Basket[] = [];
  for (const basket of baskets.sort((a, b) => b.thousandths - a.thousandths || byCost(a, b))) {
    const fuller = kept.at(-1);
    if (!fuller || byCost(basket, fuller) < 0) kept.push(basket);
  }
  return kept;
}

/**
 * The cheapest packs that hold at least `needed`, and the fewest where costs tie.
 * Null if everything that may be bought holds less.
 */
export function cheapestMix<Pack extends PackChoice>(
  packs: Pack[],
  needed: number,
): { pack: Pack; qty: number }[] | null {
  const target = Math.max(toThousandths(needed), 1);
  let baskets: Basket[] = [{ quantities: [], thousandths: 0, costPaise: 0, packCount: 0 }];
  for (const pack of packs) {
    baskets = worthKeeping(
      baskets.flatMap((basket) =>
        Array.from({ length: pack.maxQty + 1 }, (_, qty) => ({
          quantities: [...basket.quantities, qty],
          thousandths: Math.min(basket.thousandths + qty * toThousandths(pack.amount), target),
          costPaise: basket.costPaise + qty * pack.pricePaise,
          packCount: basket.packCount + qty,
        })),
      ),
    );
  }
  const [fullest] = baskets;
  if (fullest?.thousandths !== target) return null;
  return packs
    .map((pack, index) => ({ pack, qty: fullest.quantities[index] ?? 0 }))
    .filter(({ qty }) => qty > 0);
}
