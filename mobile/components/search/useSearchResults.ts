import type { ProductCard } from '@halbeej/core/catalogue/card';
import type { Correction, ProductSearch } from '@halbeej/core/search/api';
import { searchCards } from '@halbeej/core/search/searchCards';
import { skipToken } from '@reduxjs/toolkit/query';
import type { PagedQuery } from '@/components/ui/query';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/hooks/useStore';
import { useSearchResultsInfiniteQuery } from '@/store/endpoints/search';
import { selectSavedCards } from '@/store/savedCards';

export interface SearchResults {
  query: PagedQuery<ProductCard>;
  products: ProductCard[];
  corrections: Correction[];
  /** The server could not be asked, so the products saved on the phone were searched. */
  isFromSaved: boolean;
}

export function useSearchResults(search: ProductSearch | null): SearchResults {
  const query = useSearchResultsInfiniteQuery(search ? { query: search } : skipToken);
  const isOnline = useIsOnline();
  const pages = query.currentData?.pages;
  const saved = useAppSelector((state) => (isOnline || pages ? null : selectSavedCards(state)));

  if (search && saved) {
    const { items, corrections } = searchCards(saved, search);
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
