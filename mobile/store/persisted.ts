import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type WebStorage } from 'redux-persist';
import { KEY_PREFIX, savedVersions } from './savedKeys';

/** Saves the named fields of a slice under a key of their own. */
export function persisted<State extends object>(
  key: keyof typeof savedVersions,
  storage: WebStorage,
  reducer: Reducer<State>,
  fields: (keyof State & string)[],
  throttle = 0,
): Reducer<State> {
  const version = savedVersions[key];
  return persistReducer(
    {
      key,
      keyPrefix: KEY_PREFIX,
      version,
      storage,
      whitelist: fields,
      throttle,
      // By default a read that takes five seconds counts as empty, and is then written over.
      timeout: 0,
      migrate: async (saved) => (saved?._persist.version === version ? saved : undefined),
    },
    reducer,
  ) as unknown as Reducer<State>;
}
