import { accountRoutes } from '@halbeej/core/accounts/api';
import type { Middleware } from '@reduxjs/toolkit';
import type { AppDispatch, AppState, AppThunk } from '.';
import { api, tagTypes } from './api';
import { send } from './client';
import { TOKEN_KEY } from './savedKeys';
import { signedIn, signedOut, tokenRestored } from './session';
import { secretStorage } from './storage';

// A keystore that fails costs only a new sign-in at the next start, so the app carries on.
const carryOn = (): null => null;

/**
 * A session needs both its token and its saved user. Android throws on a secret that came from
 * another phone's backup, and iOS keeps one after the app is removed.
 */
export const restoreSession: AppThunk<Promise<void>> = async (dispatch, getState) => {
  const token = await secretStorage.getItem(TOKEN_KEY).catch(carryOn);
  const { user } = getState().session;
  if (user) dispatch(token ? tokenRestored(token) : signedOut());
  else await secretStorage.removeItem(TOKEN_KEY).catch(carryOn);
};

/** The phone forgets at once. With no link, the server's side of the session is left to expire. */
export const signOut: AppThunk = (dispatch, getState, { apiUrl }) => {
  const { token } = getState().session;
  dispatch(signedOut());
  void send({ route: accountRoutes.signOut }, { apiUrl, token }).catch(() => null);
};

export const sessionEffects: Middleware<object, AppState, AppDispatch> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    if (signedIn.match(action) && getState().session.user) dispatch(signOut);
    const result = next(action);

    if (signedIn.match(action)) {
      void secretStorage.setItem(TOKEN_KEY, action.payload.token).catch(carryOn);
      dispatch(api.util.invalidateTags([...tagTypes]));
    }
    if (signedOut.match(action)) {
      void secretStorage.removeItem(TOKEN_KEY).catch(carryOn);
      dispatch(api.util.resetApiState());
    }
    return result;
  };
