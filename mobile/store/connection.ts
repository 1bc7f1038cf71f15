import { SECOND } from '@halbeej/core/values/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Services } from '@/services';

// A Date header is cut to the second and arrives late, so small changes would only jolt countdowns.
const CLOCK_TOLERANCE = 5 * SECOND;

const initialState = { isOnline: true, serverAheadMs: 0 };

export const connection = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
    clocksCompared: (state, { payload }: PayloadAction<number>) => {
      if (Math.abs(payload - state.serverAheadMs) > CLOCK_TOLERANCE) state.serverAheadMs = payload;
    },
  },
});

export const { reachabilityChanged, clocksCompared } = connection.actions;

export function serverNow(
  state: { connection: typeof initialState },
  clock: Services['clock'],
): Date {
  return new Date(+clock.now() + state.connection.serverAheadMs);
}
