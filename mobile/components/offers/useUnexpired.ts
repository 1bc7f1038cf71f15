import { useHasEnded } from '@/hooks/useHasEnded';
import type { PagedQuery } from '@/store/query';

/** A list without the offers or deals that have ended since it was read or saved. */
export function useUnexpired<Item>(
  query: PagedQuery<Item>,
  endOf: (item: Item) => string | null,
): PagedQuery<Item> {
  const { currentData } = query;
  const hasEnded = useHasEnded(currentData?.pages.flatMap(({ items }) => items.map(endOf)) ?? []);
  if (!currentData) return query;
  const pages = currentData.pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => !hasEnded(endOf(item))),
  }));
  const hasNextPage = query.hasNextPage && pages.some(({ items }) => items.length > 0);
  return { ...query, currentData: { pages }, hasNextPage };
}
