import { SECOND } from '@halbeej/core/values/time';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { useFaqQuery } from '@/store/endpoints/faq';
import { useShopQuery } from '@/store/endpoints/shop';

const QUIET_SPELL = 3 * SECOND;

/** Saves the FAQ and the support number for a day with no signal, once nothing else needs the link. */
export function useKeepHelp(): void {
  const [wasIdle, setWasIdle] = useState(false);
  const isBusy = useAppSelector(
    ({ api }) =>
      !wasIdle && Object.values(api.queries).some((query) => query?.status === QueryStatus.pending),
  );

  useEffect(() => {
    if (isBusy) return;
    const timer = setTimeout(() => setWasIdle(true), QUIET_SPELL);
    return () => clearTimeout(timer);
  }, [isBusy]);

  const once = { skip: !wasIdle, refetchOnFocus: false };
  useFaqQuery(undefined, once);
  useShopQuery(undefined, once);
}
