import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppDispatch, AppState } from '.';

export const listeners = createListenerMiddleware<AppState, AppDispatch>();

/** Runs an effect after matching actions. Call it at the top level of the feature's own file. */
export const listen = listeners.startListening;
