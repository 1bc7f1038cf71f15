import type { Language } from '@halbeej/core/values/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const language = createSlice({
  name: 'language',
  initialState: { chosen: 'en' as Language },
  reducers: {
    languageChosen: (state, { payload }: PayloadAction<Language>) => {
      state.chosen = payload;
    },
  },
});

export const { languageChosen } = language.actions;
