import { SECOND } from '@halbeej/core/values/time';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/store/connection';
import { useServices } from './useServices';
import { useAppStore } from './useStore';

type End = string | null | undefined;

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

const never = (): (() => void) => () => {};

/** Tells which of these moments are past on the server's clock. It renders again only as one passes. */
export function useHasEnded(ends: End[]): (end: End) => boolean {
  const store = useAppStore();
  const { clock } = useServices();
  const times = ends.flatMap((end) => (end ? Date.parse(end) : []));
  const latestPast = useSyncExternalStore(times.length > 0 ? everySecond : never, () => {
    const now = +serverNow(store.getState(), clock);
    return Math.max(0, ...times.filter((time) => time <= now));
  });
  return (end) => (end ? Date.parse(end) <= latestPast : false);
}
