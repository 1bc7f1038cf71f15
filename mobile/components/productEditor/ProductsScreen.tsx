import { ProductFlag } from '@halbeej/core/catalogue/api';
import type { Category } from '@halbeej/core/catalogue/categories';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddCard } from '@/components/ui/AddCard';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { layout, space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useStaffProductsInfiniteQuery } from '@/store/endpoints/staffProducts';
import { CategoryChips } from './CategoryChips';
import { EditProductSheet, NewPackSheet, NewProductSheet } from './ProductSheets';
import { StaffProductCard } from './StaffProductCard';
import { StockSheet } from './StockSheet';

type OpenSheet = { kind: 'product' } | { kind: 'pack' | 'stock'; id: string };

export function ProductsScreen({
  flag,
  editedId,
}: {
  flag?: ProductFlag;
  editedId?: string;
}): ReactNode {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Category>();
  const [sheet, setSheet] = useState<OpenSheet>();
  const query = useDebounced(typed.trim());
  const products = useFreshOnFocus(
    useStaffProductsInfiniteQuery({ query: { query, category, flag } }),
  );
  const isFiltered = Boolean(query || category || flag);
  const close = (): void => setSheet(undefined);
  const importing = { label: t('staff.pages.import'), onPress: () => router.push('/staff/import') };
  const showAll = (): void => {
    setTyped('');
    setCategory(undefined);
    router.setParams({ flag: undefined });
  };

  const filters = (
    <>
      <View style={styles.search}>
        <SearchField label={t('productEditor.search')} value={typed} onChange={setTyped} />
      </View>
      <ChipRow scroll>
        {ProductFlag.options.map((option) => (
          <Chip
            key={option}
            label={t(`productEditor.flags.${option}`)}
            selected={option === flag}
            onPress={() => router.setParams({ flag: option === flag ? undefined : option })}
          />
        ))}
        <CategoryChips chosen={category} onChange={setCategory} />
      </ChipRow>
    </>
  );

  return (
    <Screen
      wide
      body="fixed"
      title={t('staff.tabs.products')}
      actions={<IconButton icon="cloud-upload-outline" {...importing} />}
      header={filters}
    >
      <PagedList
        query={products}
        skeletonHeight={188}
        header={
          !isFiltered && (
            <AddCard
              title={t('productEditor.add')}
              hint={t('productEditor.addHint')}
              onPress={() => setSheet({ kind: 'product' })}
            />
          )
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              title={t('common.noMatch')}
              action={{ label: t('productEditor.showAll'), onPress: showAll }}
            />
          ) : (
            <EmptyState
              icon="cube-outline"
              title={t('productEditor.empty')}
              hint={t('productEditor.emptyHint')}
              action={importing}
            />
          )
        }
        renderItem={(product) => (
          <StaffProductCard
            product={product}
            onEdit={() => router.setParams({ edit: product.id })}
            onMoveStock={() => setSheet({ kind: 'stock', id: product.id })}
            onAddPack={() => setSheet({ kind: 'pack', id: product.id })}
          />
        )}
      />
      {editedId ? (
        <EditProductSheet
          key={editedId}
          id={editedId}
          onClose={() => router.setParams({ edit: undefined })}
        />
      ) : null}
      {sheet?.kind === 'product' && <NewProductSheet onClose={close} />}
      {sheet?.kind === 'pack' && <NewPackSheet id={sheet.id} onClose={close} />}
      {sheet?.kind === 'stock' && <StockSheet id={sheet.id} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingTop: space.md },
});
