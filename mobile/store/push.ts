import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** It belongs to the phone and not to a person, so it outlives a sign-out. */
interface Push {
  /** `due` once the buyer is waiting for news, which is when the question makes sense to them. */
  permission: 'unasked' | 'due' | 'granted' | 'denied';
  /** The token under which the server may know this phone. */
  token: string | null;
}

const initialState: Push = { permission: 'unasked', token: null };

export const push = createSlice({
  name: 'push',
  initialState,
  reducers: {
    newsAwaited: (state) => {
      if (state.permission === 'unasked') state.permission = 'due';
    },
    pushChanged: (state, { payload }: PayloadAction<Partial<Push>>) => ({ ...state, ...payload }),
  },
});

export const { newsAwaited, pushChanged } = push.actions;
