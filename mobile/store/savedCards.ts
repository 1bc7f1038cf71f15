import { ProductCard } from '@halbeej/core/catalogue/card';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { AppState } from '.';
import { allSaved } from './shelves';

const cardFields = Object.keys(ProductCard.shape);

function findCards(value: unknown): ProductCard[] {
  if (typeof value !== 'object' || value === null) return [];
  const isCard = cardFields.every((field) => field in value);
  return isCard ? [value as ProductCard] : Object.values(value).flatMap(findCards);
}

const cardsIn = weakMapMemoize(findCards);

/** The newest copy of every product that a saved reply holds. */
export const selectSavedCards = createSelector(
  (state: AppState) => state.shelves,
  (shelves): ProductCard[] => {
    const oldestFirst = allSaved(shelves).sort((a, b) => a.savedAt - b.savedAt);
    const cards = oldestFirst.flatMap(({ data }) => cardsIn(data));
    return [...new Map(cards.map((card) => [card.id, card])).values()];
  },
);
