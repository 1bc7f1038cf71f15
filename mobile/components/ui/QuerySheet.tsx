import type { ReactNode } from 'react';
import type { Query } from '@/store/query';
import { QueryState } from './QueryState';
import { Sheet } from './Sheet';

interface Props<Data> {
  title: string;
  query: Query<Data>;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

/** Stands in for a sheet until its record has loaded. */
export function QuerySheet<Data>({ query, children, ...sheet }: Props<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Sheet {...sheet}>
      <QueryState query={query}>{() => null}</QueryState>
    </Sheet>
  );
}
