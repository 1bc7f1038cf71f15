import type { ProductCard } from '@halbeej/core/catalogue/card';
import type { Correction, ProductSearch } from '@halbeej/core/search/api';
import { searchCards } from '@halbeej/core/search/searchCards';
import { SECOND } from '@halbeej/core/values/time';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCurrentPrices } from '@/hooks/useCurrentPrices';
import { useDebounced } from '@/hooks/useDebounced';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/hooks/useStore';
import { useSearchResultsInfiniteQuery } from '@/store/endpoints/search';
import type { PagedQuery } from '@/store/query';
import { selectSavedCards } from '@/store/savedCards';

export interface SearchResults {
  query: PagedQuery<ProductCard>;
  products: ProductCard[];
  corrections: Correction[];
  /** The server has not answered, so the products saved on the phone were searched. */
  isFromSaved: boolean;
}

const PATIENCE = 2 * SECOND;

export function useSearchResults(search: ProductSearch | null): SearchResults {
  const query = useSearchResultsInfiniteQuery(search ? { query: search } : skipToken);
  const isOnline = useIsOnline();
  const pages = query.currentData?.pages;
  const asked = JSON.stringify(search);
  const isOverdue = useDebounced(asked, PATIENCE) === asked;
  const needsSaved = search !== null && !pages && (isOverdue || !isOnline);
  const saved = useAppSelector((state) => (needsSaved ? selectSavedCards(state) : null));
  const atCurrentPrice = useCurrentPrices(saved ?? []);
  const found = search && saved && searchCards(saved.map(atCurrentPrice), search);

  // While the server may still answer, finding nothing on the phone says nothing of the shop.
  if (found && (found.items.length > 0 || !isOnline)) {
    const { items, corrections } = found;
    const currentData = { pages: [{ items, nextCursor: null }] };
    return { query: { ...query, currentData }, products: items, corrections, isFromSaved: true };
  }
  return {
    query,
    products: pages?.flatMap(({ items }) => items) ?? [],
    corrections: pages?.[0]?.corrections ?? [],
    isFromSaved: false,
  };
}
