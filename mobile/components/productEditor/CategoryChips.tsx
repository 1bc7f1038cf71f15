import { type Category, categoryLabels } from '@halbeej/core/catalogue/categories';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useOptions } from '@/hooks/useOptions';

interface Props {
  chosen?: Category;
  onChange: (category?: Category) => void;
}

export function CategoryChips({ chosen, onChange }: Props): ReactNode {
  return useOptions(categoryLabels).map(({ value, label }) => (
    <Chip
      key={value}
      label={label}
      selected={value === chosen}
      onPress={() => onChange(value === chosen ? undefined : value)}
    />
  ));
}
