import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
  },
});

export const { reachabilityChanged } = connection.actions;
