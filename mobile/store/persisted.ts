import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer, type WebStorage } from 'redux-persist';
import { KEY_PREFIX, savedVersions } from './savedKeys';
import { type ShelfName, shelfReducer, type Shelves } from './shelves';

/** Saves the named fields of a slice under a key of their own. Later releases open them whole. */
export function persisted<State extends object>(
  key: keyof typeof savedVersions,
  storage: WebStorage,
  reducer: Reducer<State>,
  fields: (keyof State & string)[],
  options?: Pick<PersistConfig<State>, 'migrate' | 'throttle'>,
): Reducer<State> {
  return persistReducer(
    {
      key,
      keyPrefix: KEY_PREFIX,
      version: savedVersions[key],
      storage,
      whitelist: fields,
      // By default a read that takes five seconds counts as empty, and is then written over.
      timeout: 0,
      ...options,
    },
    reducer,
  ) as unknown as Reducer<State>;
}

/** A shelf holds only copies of the server's replies, so one of another version is discarded. */
export function persistedShelf(
  name: ShelfName,
  storage: WebStorage,
  throttle = 0,
): Reducer<Shelves[ShelfName]> {
  return persisted(name, storage, shelfReducer(name), ['replies'], {
    throttle,
    migrate: async (saved) => (saved?._persist.version === savedVersions[name] ? saved : undefined),
  });
}
