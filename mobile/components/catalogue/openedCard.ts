import type { ProductCard } from '@halbeej/core/catalogue/card';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppState } from '@/store';
import { selectSavedCards } from '@/store/savedCards';
import { addSlice } from '@/store/slices';

const initialState: { card?: ProductCard } = {};

const { actions, selectors } = addSlice(
  createSlice({
    name: 'openedCard',
    initialState,
    reducers: { cardOpened: (_, { payload }: PayloadAction<ProductCard>) => ({ card: payload }) },
    selectors: { card: (state) => state.card },
  }),
);

export const { cardOpened } = actions;

/** What the phone knows of a product before its page loads. */
export function selectKnownCard(state: AppState, id: string): ProductCard | undefined {
  const tapped = selectors.card(state);
  return tapped?.id === id ? tapped : selectSavedCards(state).find((card) => card.id === id);
}
