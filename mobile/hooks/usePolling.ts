import { SECOND } from '@halbeej/core/values/time';
import { useIsFocused } from '@react-navigation/native';

/** Query options that ask again while the screen is in view, for data that other people change. */
export function usePolling(everyMs: number = 20 * SECOND): {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
  refetchOnMountOrArgChange: true;
} {
  return {
    pollingInterval: useIsFocused() ? everyMs : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  };
}
