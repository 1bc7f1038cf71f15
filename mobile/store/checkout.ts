import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice } from './slices';

export type PaymentChoice = OnlineMethod | 'cod';

/** Held here, and not in the screen, so that a buyer back from a failed payment finds it all. */
interface Checkout {
  addressId?: string;
  choice?: PaymentChoice;
  /** `placing` while the order is being sent, and `paying` while the provider's sheet is open. */
  step?: 'placing' | 'paying';
  paymentFailed?: boolean;
}

const initialState: Checkout = {};

const checkout = addSlice(
  createSlice({
    name: 'checkout',
    initialState,
    reducers: {
      checkoutChanged: (state, { payload }: PayloadAction<Checkout>) => ({ ...state, ...payload }),
    },
    selectors: { selectCheckout: (state) => state },
  }),
);

export const { checkoutChanged } = checkout.actions;
export const { selectCheckout } = checkout.selectors;
