import type { Rental } from '@halbeej/core/rentals/api';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { usePolling } from '@/hooks/usePolling';
import { useAppSelector } from '@/hooks/useStore';
import { rentalsApi, useRentalQuery, useRentalsInfiniteQuery } from '@/store/endpoints/rentals';
import type { PagedQuery, Query } from '@/store/query';

const tenAtATime = { query: { limit: 10 } };
const selectList = rentalsApi.endpoints.rentals.select(tenAtATime);

export function useMyRentals(): PagedQuery<Rental> {
  return useFreshOnFocus(useRentalsInfiniteQuery(tenAtATime));
}

/** A rental, polled while in view. The list's copy stands in whenever it has got further. */
export function useLiveRental(id: string): Query<Rental> {
  const query = useFreshOnFocus(useRentalQuery({ params: { id } }, usePolling()));
  const pages = useAppSelector((state) => selectList(state).data?.pages);
  const listed = pages?.flatMap((page) => page.items).find((rental) => rental.id === id);
  const isListAhead = listed && listed.events.length > (query.currentData?.events.length ?? 0);
  return isListAhead ? { ...query, currentData: listed } : query;
}
