import type { Order } from '@halbeej/core/orders/api';
import { SECOND } from '@halbeej/core/values/time';
import { useIsFocused } from '@react-navigation/native';
import type { PagedQuery, Query } from '@/components/ui/query';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/hooks/useStore';
import {
  ordersApi,
  tenAtATime,
  useOrderQuery,
  useOrdersInfiniteQuery,
} from '@/store/endpoints/orders';

const REFRESH_EVERY = 10 * SECOND;

const selectList = ordersApi.endpoints.orders.select(tenAtATime);

export function useOrders(): PagedQuery<Order> {
  return useFreshOnFocus(useOrdersInfiniteQuery(tenAtATime));
}

/** An order, polled while in view. The list's copy stands in whenever it has got further. */
export function useLiveOrder(id: string): Query<Order> {
  const pollingInterval = useIsFocused() ? REFRESH_EVERY : 0;
  const query = useFreshOnFocus(
    useOrderQuery({ params: { id } }, { pollingInterval, skipPollingIfUnfocused: true }),
  );
  // After a restart with no signal, this brings in the list that the phone has saved.
  useOrdersInfiniteQuery(tenAtATime, { skip: useIsOnline() });
  const pages = useAppSelector((state) => selectList(state).data?.pages);
  const listed = pages?.flatMap((page) => page.items).find((order) => order.id === id);
  const isListAhead = listed && listed.events.length > (query.currentData?.events.length ?? 0);
  return isListAhead ? { ...query, currentData: listed } : query;
}
