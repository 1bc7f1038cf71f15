import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

const MAX_RECENT = 8;

const none: { queries: string[] } = { queries: [] };

export const recentSearches = createSlice({
  name: 'recentSearches',
  initialState: none,
  reducers: {
    searchUsed: ({ queries }, { payload }: PayloadAction<string>) => {
      const others = queries.filter((query) => query.toLowerCase() !== payload.toLowerCase());
      return { queries: [payload, ...others].slice(0, MAX_RECENT) };
    },
    searchForgotten: ({ queries }, { payload }: PayloadAction<string>) => ({
      queries: queries.filter((query) => query !== payload),
    }),
    searchesCleared: () => none,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => none),
});

export const { searchUsed, searchForgotten, searchesCleared } = recentSearches.actions;
