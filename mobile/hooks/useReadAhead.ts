import { SECOND } from '@halbeej/core/values/time';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useFaqQuery } from '@/store/endpoints/faq';
import { selectMyHome } from '@/store/endpoints/home';
import { tenAtATime, useOrdersInfiniteQuery } from '@/store/endpoints/orders';
import { useShopQuery } from '@/store/endpoints/shop';
import { useAppSelector } from './useStore';
import { useUser } from './useUser';

const QUIET_SPELL = 3 * SECOND;

/** Turns true, for good, once nothing has needed the link for a while. */
function useWasIdle(): boolean {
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
  return wasIdle;
}

/** Saves the FAQ, the support number and the latest orders for a day with no signal. */
export function useReadAhead(): void {
  const wasIdle = useWasIdle();
  const isGuest = !useUser();
  const once = { skip: !wasIdle, refetchOnFocus: false };
  useFaqQuery(undefined, once);
  useShopQuery(undefined, once);

  // A delivery code cannot wait, so it is fetched as soon as Home tells of it.
  const hasCode = useAppSelector(
    (state) => !isGuest && selectMyHome(state).data?.orderOnItsWay?.status === 'out_for_delivery',
  );
  const { refetch } = useOrdersInfiniteQuery(tenAtATime, {
    skip: isGuest || !(wasIdle || hasCode),
  });
  useEffect(() => {
    if (hasCode) void refetch();
  }, [hasCode, refetch]);
}
