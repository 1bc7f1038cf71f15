import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '@/services';
import type { AppDispatch, AppState } from '.';

export const listeners = createListenerMiddleware<AppState, AppDispatch>();

/** Runs an effect after matching actions. Call it at the top level of the feature's own file. */
export const listen = listeners.startListening;

/** Gives an effect the outside services: `dispatch(getServices)`. */
export function getServices(_: AppDispatch, __: () => AppState, services: Services): Services {
  return services;
}
