import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { searchUsed } from '@/store/recentSearches';

/** Results come without a press of the search key, so a search is kept when the buyer moves on. */
export function useRememberOnLeave(query: string | undefined): void {
  const dispatch = useAppDispatch();
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });
  useFocusEffect(
    useCallback(
      () => () => {
        if (latest.current) dispatch(searchUsed(latest.current));
      },
      [dispatch],
    ),
  );
}
