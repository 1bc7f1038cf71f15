import type { ProductCard } from '@halbeej/core/catalogue/card';
import { MIN_QUERY_LENGTH } from '@halbeej/core/search/api';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { layout, space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useLocale } from '@/hooks/useLocale';
import { useSearchResultsInfiniteQuery } from '@/store/endpoints/search';
import { ProductLine } from './ProductLine';

interface Props {
  onPick: (product: ProductCard) => void;
  onClose: () => void;
}

export function ProductPicker({ onPick, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim().length >= MIN_QUERY_LENGTH ? typed.trim() : undefined);
  // Until something is typed it offers what most callers ring about.
  const products = useSearchResultsInfiniteQuery(
    { query: query ? { query } : { category: 'tissue_culture' } },
    { refetchOnMountOrArgChange: true },
  );

  return (
    <Sheet title={t('board.phoneOrder.add')} body="fixed" onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('board.phoneOrder.search')}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <PagedList
        query={products}
        skeletonHeight={70}
        renderItem={(product) => (
          <Touchable disabled={product.stock === 0} onPress={() => onPick(product)}>
            <ProductLine product={product}>
              <Icon
                name="add-circle-outline"
                size={24}
                color={product.stock > 0 ? 'green' : 'disabled'}
              />
            </ProductLine>
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="search"
            title={t(query ? 'common.noMatch' : 'board.phoneOrder.search')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingTop: space.md },
});
