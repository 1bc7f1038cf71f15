import { MINUTE } from '@halbeej/core/values/time';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** The time on the server's clock, whatever the phone's says, renewed at the given interval. */
export function useNow(everyMs: number = MINUTE): Date {
  const { clock } = useServices();
  const serverAheadMs = useAppSelector((state) => state.connection.serverAheadMs);
  const [phoneTime, setPhoneTime] = useState(() => +clock.now());

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(+clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);

  return new Date(phoneTime + serverAheadMs);
}
