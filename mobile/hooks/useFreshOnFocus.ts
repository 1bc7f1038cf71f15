import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Asks again whenever the screen comes into view, for data that other people change. */
export function useFreshOnFocus<Query extends { refetch(): unknown }>(query: Query): Query {
  const isFocused = useIsFocused();
  const { refetch } = query;
  useEffect(() => {
    if (isFocused) refetch();
  }, [isFocused, refetch]);
  return query;
}
