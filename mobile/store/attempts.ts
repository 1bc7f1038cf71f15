import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

type Attempt = PayloadAction<{ purpose: string; key: string }>;

const none: { keys: Record<string, string> } = { keys: {} };

/** The idempotency keys of requests that have had no definite answer yet, by purpose. */
export const attempts = createSlice({
  name: 'attempts',
  initialState: none,
  reducers: {
    attemptStarted: ({ keys }, { payload }: Attempt) => {
      keys[payload.purpose] = payload.key;
    },
    attemptAnswered: ({ keys }, { payload }: Attempt) => {
      if (keys[payload.purpose] === payload.key) delete keys[payload.purpose];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => none),
});

export const { attemptStarted, attemptAnswered } = attempts.actions;
