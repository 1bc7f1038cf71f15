import type { ReactNode } from 'react';
import type { Query } from '@/store/query';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface Props<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  /** Shown in place of a reply whose `items` are none. */
  empty?: Data extends { items: unknown[] } ? ReactNode : never;
  children: (data: Data) => ReactNode;
}

/** Data comes first: what the phone already has stays on screen when a refetch fails. */
export function QueryState<Data>({ query, skeleton, empty, children }: Props<Data>): ReactNode {
  const { currentData: data, error, isFetching } = query;
  if (data !== undefined) {
    return empty && (data as { items: unknown[] }).items.length === 0 ? empty : children(data);
  }
  if (error && !isFetching) return <ErrorState error={error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonList />;
}
