import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import type { Services } from '@/services';
import { api } from './api';
import { listeners } from './listeners';
import { savedReplies } from './savedReplies';
import { sessionEffects } from './sessionEffects';
import { rootReducer } from './slices';

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch; persistor: Persistor };

export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These development checks would walk the whole saved catalogue after every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(listeners.middleware, sessionEffects, savedReplies, api.middleware),
  });
  return { ...store, persistor: persistStore(store) };
}
