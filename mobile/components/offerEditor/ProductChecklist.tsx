import type { Category } from '@halbeej/core/catalogue/categories';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryChips } from '@/components/productEditor/CategoryChips';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { CheckboxRow } from '@/components/ui/Toggle';
import { layout, space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useLocale } from '@/hooks/useLocale';
import { useStaffProductsInfiniteQuery } from '@/store/endpoints/staffProducts';

interface Props {
  chosen: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function ProductChecklist({ chosen, onChange, onClose }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Category>();
  const products = useStaffProductsInfiniteQuery({
    query: { query: useDebounced(typed.trim()), category },
  });
  return (
    <Sheet
      body="fixed"
      title={t('offerEditor.choose')}
      onClose={onClose}
      footer={
        <Button label={t('offerEditor.chosen', { number: chosen.length })} onPress={onClose} />
      }
    >
      <View style={styles.search}>
        <SearchField label={t('productEditor.search')} value={typed} onChange={setTyped} />
      </View>
      <ChipRow scroll>
        <CategoryChips chosen={category} onChange={setCategory} />
      </ChipRow>
      <PagedList
        query={products}
        skeletonHeight={56}
        empty={<EmptyState icon="search" title={t('common.noMatch')} />}
        renderItem={({ id, name, brand, packSize, pricePaise }) => (
          <CheckboxRow
            label={local(name)}
            hint={[brand, packSizeIn(packSize, language), formatRupees(pricePaise)]
              .filter(Boolean)
              .join(' · ')}
            value={chosen.includes(id)}
            onChange={(isChosen) =>
              onChange(isChosen ? [...chosen, id] : chosen.filter((other) => other !== id))
            }
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingTop: space.sm },
});
