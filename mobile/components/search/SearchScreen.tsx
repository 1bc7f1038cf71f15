import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  type ProductFilters,
  type ProductSearch,
} from '@halbeej/core/search/api';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CartButton } from '@/components/catalogue/CartButton';
import { IconButton } from '@/components/ui/IconButton';
import { BackButton } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useCartCount } from '@/hooks/useCart';
import { useDebounced } from '@/hooks/useDebounced';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { searchUsed } from '@/store/recentSearches';
import { FilterChips } from './FilterChips';
import { FilterPanel } from './FilterPanel';
import { RecentSearches } from './RecentSearches';
import { ResultGrid } from './ResultGrid';
import { SearchIdeas } from './SearchIdeas';
import { useFilterLabels } from './useFilterLabels';
import { useRememberOnLeave } from './useRememberOnLeave';
import { useSearchResults } from './useSearchResults';

interface Props {
  preset: ProductSearch;
  opensOnFilters: boolean;
}

export function SearchScreen({ preset, opensOnFilters }: Props): ReactNode {
  const { query: presetQuery = '', ...presetFilters } = preset;
  const { t } = useLocale();
  const cartCount = useCartCount();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(presetQuery);
  const [filters, setFilters] = useState<ProductFilters>(presetFilters);
  const [isFiltering, setIsFiltering] = useState(opensOnFilters);

  const typed = text.trim();
  const query = useDebounced(typed.length >= MIN_QUERY_LENGTH ? typed : undefined);
  const chosen = [...useFilterLabels(filters).keys()];
  const isSearching = query !== undefined || chosen.length > 0;
  const results = useSearchResults(isSearching ? { ...filters, query } : null);
  useRememberOnLeave(results.products.length > 0 ? query : undefined);

  const submit = (words: string): void => {
    if (words.length < MIN_QUERY_LENGTH) return;
    setText(words);
    dispatch(searchUsed(words));
    Keyboard.dismiss();
  };

  return (
    <Screen
      body={isSearching ? 'fixed' : 'padded'}
      header={
        <View style={styles.header}>
          <View style={styles.bar}>
            <BackButton />
            <View style={styles.field}>
              <SearchField
                label={t('search.field')}
                value={text}
                maxLength={MAX_QUERY_LENGTH}
                autoFocus={!opensOnFilters && !presetQuery && !preset.sort}
                onChange={setText}
                onSubmit={() => submit(typed)}
              />
            </View>
            <IconButton
              icon="options-outline"
              label={t('search.filters.title')}
              count={chosen.length}
              onPress={() => setIsFiltering(true)}
            />
            {cartCount > 0 && <CartButton />}
          </View>
          <FilterChips filters={filters} onChange={setFilters} />
          {isFiltering && (
            <FilterPanel
              filters={filters}
              brandsShown={results.products.map(({ brand }) => brand)}
              onApply={(applied) => {
                setFilters(applied);
                setIsFiltering(false);
              }}
              onClose={() => setIsFiltering(false)}
            />
          )}
        </View>
      }
    >
      {isSearching ? (
        // A new search starts at the top of a new list.
        <ResultGrid
          key={JSON.stringify([query, filters])}
          results={results}
          isFiltered={chosen.some((name) => name !== 'sort')}
        />
      ) : (
        <>
          {typed.length === MIN_QUERY_LENGTH - 1 && (
            <Text color="muted">{t('search.tooShort')}</Text>
          )}
          <RecentSearches onQuery={submit} />
          <SearchIdeas onQuery={submit} onCategory={(category) => setFilters({ category })} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  field: { flex: 1 },
});
