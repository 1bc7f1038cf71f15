import type { Page } from '@halbeej/core/api/paging';

/** The part of an RTK Query hook's result that the shared parts read. */
export interface Query<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}
