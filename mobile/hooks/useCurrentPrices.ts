import type { ProductCard } from '@halbeej/core/catalogue/card';
import { useHasEnded } from './useHasEnded';

/** A saved card can outlive its offer. This takes from each of these cards what has ended since. */
export function useCurrentPrices(cards: ProductCard[]): (card: ProductCard) => ProductCard {
  const hasEnded = useHasEnded(cards.flatMap((card) => [card.offerEndsAt, card.dealEndsAt]));
  return (card) => ({
    ...card,
    ...(hasEnded(card.offerEndsAt) && { salePricePaise: card.pricePaise, offerEndsAt: null }),
    ...(hasEnded(card.dealEndsAt) && { dealEndsAt: null }),
  });
}
