import { statusRoutes } from '@halbeej/core/status/api';
import { SECOND } from '@halbeej/core/values/time';
import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { AppStore } from '.';
import { api, read } from './api';

const RETRY_EVERY = 5 * SECOND;

const { health } = api.injectEndpoints({
  endpoints: (build) => ({ health: read(build, statusRoutes.health) }),
}).endpoints;

/**
 * Refreshes what is on screen when the link returns or the app comes back to the front. "Online"
 * means that our server answers: NetInfo only says when to ask. Gives the function that stops it.
 */
export function watchDevice(store: AppStore, apiUrl: string): () => void {
  const isOnline = (): boolean => store.getState().connection.isOnline;
  const askServer = (): void =>
    void store.dispatch(health.initiate(undefined, { subscribe: false, forceRefetch: true }));

  // Left alone, NetInfo would ask a Google host.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl + statusRoutes.health.path,
    reachabilityTest: async ({ ok }) => ok,
  });

  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
        if (isInternetReachable === !isOnline()) askServer();
      });

      const retries = setInterval(() => {
        if (!isOnline() && store.getState().api.config.focused) askServer();
      }, RETRY_EVERY);

      let wasOnline = isOnline();
      const stopFollowingStore = store.subscribe(() => {
        if (isOnline() === wasOnline) return;
        wasOnline = isOnline();
        dispatch(wasOnline ? onOnline() : onOffline());
      });

      const appState = AppState.addEventListener('change', (status) => {
        dispatch(status === 'active' ? onFocus() : onFocusLost());
        // The system may end an app in the background without warning.
        if (status !== 'active') void store.persistor.flush();
      });

      return () => {
        stopNetInfo();
        clearInterval(retries);
        stopFollowingStore();
        appState.remove();
      };
    },
  );
}
