import { SECOND } from '@halbeej/core/values/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  combineSlices,
  type Slice,
  type SliceCaseReducers,
  type SliceSelectors,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api';
import { attempts } from './attempts';
import { connection } from './connection';
import { language } from './language';
import { persisted, persistedShelf } from './persisted';
import { push } from './push';
import { recentSearches } from './recentSearches';
import { session, signedOut } from './session';
import { personalStorage } from './storage';

const fixedSlices = {
  api: api.reducer,
  language: persisted('language', AsyncStorage, language.reducer, ['chosen']),
  connection: persisted('connection', AsyncStorage, connection.reducer, ['serverAheadMs']),
  push: persisted('push', AsyncStorage, push.reducer, ['permission', 'token']),
  session: persisted('session', personalStorage, session.reducer, ['user']),
  attempts: persisted('attempts', personalStorage, attempts.reducer, ['keys']),
  recentSearches: persisted('recentSearches', personalStorage, recentSearches.reducer, ['queries']),
  shelves: combineReducers({
    catalogue: persistedShelf('catalogue', AsyncStorage, SECOND),
    cart: persistedShelf('cart', personalStorage),
    personal: persistedShelf('personal', personalStorage),
  }),
};

const allSlices = combineSlices(fixedSlices);

type State = ReturnType<typeof allSlices>;

/** A sign-out starts every added slice afresh. The fixed slices each decide what they keep. */
export function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (!state || !signedOut.match(action)) return allSlices(state, action);
  const fixed = Object.entries(state).filter(([name]) => name in fixedSlices);
  return allSlices(Object.fromEntries(fixed) as State, action);
}

type FromRoot<Selectors> = {
  [Name in keyof Selectors]: Selectors[Name] extends (
    own: never,
    ...rest: infer Rest
  ) => infer Value
    ? (state: State, ...rest: Rest) => Value
    : never;
};

/** Adds a feature's slice to the store. Read it through the `selectors` that this returns. */
export function addSlice<
  Own,
  Reducers extends SliceCaseReducers<Own>,
  Name extends string,
  Selectors extends SliceSelectors<Own>,
>(
  slice: Slice<Own, Reducers, Name, Name, Selectors>,
): { actions: (typeof slice)['actions']; selectors: FromRoot<Selectors> } {
  // Fast Refresh runs a feature's file again, and its new reducer should win.
  const { actions, selectors } = slice.injectInto(allSlices, { overrideExisting: true });
  return { actions, selectors: selectors as unknown as FromRoot<Selectors> };
}
