import { SECOND } from '@halbeej/core/values/time';
import { useIsFocused } from '@react-navigation/native';

/** Query options for a work screen that stays open while other people change its orders. */
export function usePolling(): {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
  refetchOnMountOrArgChange: true;
} {
  return {
    pollingInterval: useIsFocused() ? 20 * SECOND : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  };
}
