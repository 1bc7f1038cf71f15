import type { PricedCart } from '@halbeej/core/cart/api';
import { applyEdits, type CartEdit } from '@halbeej/core/cart/edits';
import { priceCart } from '@halbeej/core/cart/pricing';
import type { Bilingual } from '@halbeej/core/values/language';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cartApi } from '../endpoints/cart';
import type { Problem } from '../problem';
import { addSlice } from '../slices';

/** Why the cart does not hold what was asked for. */
export type CartNotice =
  | { kind: 'stock' | 'limit'; name: Bilingual; qty: number }
  | { kind: 'full' | 'offline' }
  | { kind: 'refused'; problem: Problem };

interface Draft {
  /** Quantities to add once the buyer has signed in and their cart is known. */
  waiting: CartEdit[];
  /** New quantities that show already, but that the server has yet to accept. */
  unsaved: CartEdit[];
  notice: CartNotice | null;
}

const blank: Draft = { waiting: [], unsaved: [], notice: null };

function latestPerProduct(edits: CartEdit[]): CartEdit[] {
  return [...new Map(edits.map((edit) => [edit.product.productId, edit])).values()];
}

const draft = addSlice(
  createSlice({
    name: 'cartDraft',
    initialState: blank,
    reducers: {
      addRequested: (state, { payload }: PayloadAction<CartEdit[]>) => {
        state.waiting = latestPerProduct([...state.waiting, ...payload]);
      },
      waitEnded: (state) => {
        state.waiting = [];
      },
      edited: (state, { payload }: PayloadAction<CartEdit[]>) => {
        state.unsaved = latestPerProduct([...state.unsaved, ...payload]);
      },
      answered: (state, { payload: sent }: PayloadAction<CartEdit[]>) => {
        state.unsaved = state.unsaved.filter(
          ({ product, qty }) =>
            !sent.some((edit) => edit.product.productId === product.productId && edit.qty === qty),
        );
      },
      noticed: (state, { payload }: PayloadAction<CartNotice | null>) => {
        state.notice = payload;
      },
    },
    selectors: {
      selectWaiting: (state) => state.waiting,
      selectUnsaved: (state) => state.unsaved,
      selectNotice: (state) => state.notice,
    },
  }),
);

export const { addRequested, waitEnded, edited, answered, noticed } = draft.actions;
export const { selectWaiting, selectUnsaved, selectNotice } = draft.selectors;

export const selectSavedCart = createSelector(
  [cartApi.endpoints.cart.select()],
  (query) => query.data,
);

/** The cart on screen: the server's, repriced with whatever has been tapped since. */
export const selectCart = createSelector(
  [selectSavedCart, selectUnsaved],
  (saved, unsaved): PricedCart | undefined =>
    saved && unsaved.length > 0 ? priceCart(applyEdits(saved, unsaved), saved.coupon) : saved,
);
