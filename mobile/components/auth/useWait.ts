import { SECOND } from '@halbeej/core/values/time';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { asProblem } from '@/store/problem';

/** The wait that a refusal asks for, in seconds. */
export function retryAfter(error: unknown): number | undefined {
  return (asProblem(error).details as { retryAfterSeconds?: number } | undefined)
    ?.retryAfterSeconds;
}

/** Milliseconds left of a wait. It reads the clock, since timers stop while the SMS app is open. */
export function useWait(initialSeconds = 0): [number, (seconds: number) => void] {
  const { clock } = useServices();
  const waitOf = (seconds: number): { until: number; left: number } => ({
    until: +clock.now() + seconds * SECOND,
    left: seconds * SECOND,
  });
  const [wait, setWait] = useState(() => waitOf(initialSeconds));

  useEffect(() => {
    if (wait.left === 0) return;
    const tick = (): void => setWait({ ...wait, left: Math.max(0, wait.until - +clock.now()) });
    const timer = setTimeout(tick, SECOND);
    return () => clearTimeout(timer);
  }, [wait, clock]);

  return [wait.left, (seconds) => setWait(waitOf(seconds))];
}
