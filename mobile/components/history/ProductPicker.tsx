import type { StaffProductRow } from '@halbeej/core/catalogue/api';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { formatRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useLocale } from '@/hooks/useLocale';
import { useStaffProductsInfiniteQuery } from '@/store/endpoints/staffProducts';

interface Props {
  onPick: (product: StaffProductRow) => void;
  onClose: () => void;
}

export function ProductPicker({ onPick, onClose }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const [typed, setTyped] = useState('');
  const products = useStaffProductsInfiniteQuery({ query: { query: useDebounced(typed.trim()) } });
  return (
    <Sheet body="fixed" title={t('history.chooseProduct')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={typed} onChange={setTyped} />
      </View>
      <PagedList
        query={products}
        skeletonHeight={66}
        empty={
          <Text color="muted" align="center">
            {t('common.noMatch')}
          </Text>
        }
        renderItem={(product) => (
          <Card onPress={() => onPick(product)}>
            <View>
              <Text variant="label">{local(product.name)}</Text>
              <Text variant="caption" color="muted">
                {[
                  product.brand,
                  packSizeIn(product.packSize, language),
                  formatRupees(product.salePricePaise),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
          </Card>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingTop: space.sm },
});
