import type { User } from '@halbeej/core/accounts/api';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session {
  token: string | null;
  user: User | null;
}

const guest: Session = { token: null, user: null };

export const session = createSlice({
  name: 'session',
  initialState: guest,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<{ token: string; user: User }>) => payload,
    tokenRestored: (state, { payload }: PayloadAction<string>) => {
      state.token = payload;
    },
    userChanged: (state, { payload }: PayloadAction<User>) => {
      if (state.user && state.user.id === payload.id) state.user = payload;
    },
    signedOut: () => guest,
  },
});

/** The server no longer accepts the token. A sign-out follows. */
export const sessionExpired = createAction('session/expired');

export const { signedIn, tokenRestored, userChanged, signedOut } = session.actions;
