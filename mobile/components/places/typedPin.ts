import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice } from '@/store/slices';

/** A PIN typed on one product's page holds for the next. */
const slice = addSlice(
  createSlice({
    name: 'typedPin',
    initialState: {} as { pin?: string },
    reducers: { pinTyped: (_, { payload }: PayloadAction<string>) => ({ pin: payload }) },
    selectors: { selectTypedPin: (state) => state.pin },
  }),
);

export const { pinTyped } = slice.actions;
export const { selectTypedPin } = slice.selectors;
