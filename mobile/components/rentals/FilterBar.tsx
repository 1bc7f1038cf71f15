import { equipmentLabels, type EquipmentType } from '@halbeej/core/rentals/equipment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pair } from '@/components/ui/form/Field';
import { Select } from '@/components/ui/Select';
import { layout, space } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useListingFiltersQuery } from '@/store/endpoints/rentals';

export interface ListingFilter {
  district?: string;
  equipmentType?: EquipmentType;
}

interface Props {
  filter: ListingFilter;
  onChange: (filter: ListingFilter) => void;
}

export function FilterBar({ filter, onChange }: Props): ReactNode {
  const { t, local } = useLocale();
  const { data } = useFreshOnFocus(useListingFiltersQuery());
  const { equipmentTypes = [], districts = [] } = data ?? {};
  return (
    <View style={styles.bar}>
      <Pair>
        <Select
          label={t('rentals.equipmentType')}
          options={[
            { value: undefined, label: t('rentals.allTypes') },
            ...equipmentTypes.map((value) => ({ value, label: local(equipmentLabels[value]) })),
          ]}
          value={filter.equipmentType}
          onChange={(equipmentType) => onChange({ ...filter, equipmentType })}
        />
        <Select
          label={t('rentals.district')}
          options={[
            { value: undefined, label: t('rentals.allDistricts') },
            ...districts.map((value) => ({ value, label: value })),
          ]}
          value={filter.district}
          onChange={(district) => onChange({ ...filter, district })}
        />
      </Pair>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: layout.gutter, paddingVertical: space.sm },
});
