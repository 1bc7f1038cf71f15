import type { ReactNode } from 'react';
import { NoProducts } from '@/components/catalogue/NoProducts';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { SearchResults } from './useSearchResults';

interface Props {
  results: SearchResults;
  isFiltered: boolean;
}

export function ResultGrid({ results, isFiltered }: Props): ReactNode {
  const { t } = useLocale();
  const { query, products, corrections, isFromSaved } = results;
  const mistyped = [...new Set(corrections.map(({ typed }) => typed))];
  const usedFor = (word: string): string =>
    corrections.flatMap(({ typed, used }) => (typed === word ? used : [])).join(' / ');

  return (
    <ProductGrid
      query={query}
      header={
        <>
          {isFromSaved && <Notice tone="grey" text={t('search.savedOnly')} />}
          {mistyped.map((typed) => (
            <Notice
              key={typed}
              tone="amber"
              icon="create-outline"
              text={t('search.corrected', { typed, used: usedFor(typed) })}
            />
          ))}
          {products.length > 0 && (
            <Text variant="label" color="muted" aria-live="polite">
              {query.hasNextPage
                ? t('search.countSoFar', { shown: products.length })
                : t('search.count', { count: products.length })}
            </Text>
          )}
        </>
      }
      empty={
        <NoProducts
          icon="search"
          title={t('search.empty.title')}
          hint={t(isFiltered ? 'search.empty.filteredHint' : 'search.empty.hint')}
        />
      }
    />
  );
}
