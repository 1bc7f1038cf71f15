import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice } from '@/store/slices';

/** Without a farm profile, the area typed on one product's page holds for the next. */
const slice = addSlice(
  createSlice({
    name: 'lastAcres',
    initialState: { acres: 1 },
    reducers: { acresUsed: (_, { payload }: PayloadAction<number>) => ({ acres: payload }) },
    selectors: { selectLastAcres: (state) => state.acres },
  }),
);

export const { acresUsed } = slice.actions;
export const { selectLastAcres } = slice.selectors;
