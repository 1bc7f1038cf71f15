import type { ProductFilters } from '@halbeej/core/search/api';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LinkText } from '@/components/ui/LinkText';
import { useLocale } from '@/hooks/useLocale';
import { filterFields, type FilterName, useFilterLabels } from './useFilterLabels';

interface Props {
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
}

export function FilterChips({ filters, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const labels = useFilterLabels(filters);
  if (labels.size === 0) return null;

  const remove = (name: FilterName): void => {
    const rest = { ...filters };
    for (const field of filterFields[name]) delete rest[field];
    onChange(rest);
  };

  return (
    <ChipRow scroll>
      {[...labels].map(([name, label]) => (
        <Chip
          key={name}
          icon="close"
          label={label}
          aria-label={t('search.filters.remove', { label })}
          onPress={() => remove(name)}
        />
      ))}
      {labels.size > 1 && (
        <LinkText label={t('search.filters.clearAll')} onPress={() => onChange({})} />
      )}
    </ChipRow>
  );
}
