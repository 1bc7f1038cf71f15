import type { Order } from '@halbeej/core/orders/api';
import { SECOND } from '@halbeej/core/values/time';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePolling } from '@/hooks/usePolling';
import { useSavedAt } from '@/hooks/useSavedAt';
import { useAppSelector } from '@/hooks/useStore';
import {
  ordersApi,
  tenAtATime,
  useOrderQuery,
  useOrdersInfiniteQuery,
} from '@/store/endpoints/orders';
import type { PagedQuery, Query } from '@/store/query';

const REFRESH_EVERY = 10 * SECOND;

const selectList = ordersApi.endpoints.orders.select(tenAtATime);

export function useOrders(): PagedQuery<Order> {
  return useFreshOnFocus(useOrdersInfiniteQuery(tenAtATime));
}

/** An order, polled while in view. The list's copy stands in whenever it has got further. */
export function useLiveOrder(id: string): Query<Order> {
  const query = useFreshOnFocus(useOrderQuery({ params: { id } }, usePolling(REFRESH_EVERY)));
  const isOnline = useIsOnline();
  // After a restart with no signal, this brings in the list that the phone has saved.
  useOrdersInfiniteQuery(tenAtATime, { skip: isOnline });
  const list = useAppSelector((state) => selectList(state).data);
  const listed = list?.pages.flatMap((page) => page.items).find((order) => order.id === id);
  const isListNewer = Number(useSavedAt(list)) > Number(useSavedAt(query.currentData));
  if (!listed) return query;

  const lead = listed.events.length - (query.currentData?.events.length ?? 0);
  // A new delivery code adds no event.
  const isListAhead = lead > 0 || (lead === 0 && !isOnline && isListNewer);
  return isListAhead ? { ...query, currentData: listed } : query;
}
