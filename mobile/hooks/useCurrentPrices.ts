import type { ProductCard } from '@halbeej/core/catalogue/card';
import { useHasEnded } from './useHasEnded';

/** A saved card can outlive its offer. This takes from each of these cards what has ended since. */
export function useCurrentPrices(cards: ProductCard[]): (card: ProductCard) => ProductCard {
  const hasEnded = useHasEnded(cards.flatMap((card) => [card.offerEndsAt, card.dealEndsAt]));
  // An unchanged card stays the same object, by which search remembers its words.
  return (saved) => {
    const card = hasEnded(saved.dealEndsAt) ? { ...saved, dealEndsAt: null } : saved;
    if (!hasEnded(card.offerEndsAt)) return card;
    return { ...card, salePricePaise: card.pricePaise, offerEndsAt: null };
  };
}
