import { categoryLabels } from '@halbeej/core/catalogue/categories';
import { type ProductFilters, Sort } from '@halbeej/core/search/api';
import { cropLabels } from '@halbeej/core/values/farming';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Accordion } from '@/components/ui/Accordion';
import { Button } from '@/components/ui/Button';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { Pair } from '@/components/ui/form/Field';
import { FormError } from '@/components/ui/form/FormError';
import { MoneyField } from '@/components/ui/form/NumberField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import { BrandChoices } from './BrandChoices';
import { FilterForm, noFilters } from './filterForm';
import { type FilterName, useFilterLabels } from './useFilterLabels';

const ratings = [4, 3, 2, 1];

interface Props {
  filters: ProductFilters;
  /** Those of the products on screen, which are offered first. */
  brandsShown: string[];
  onApply: (filters: ProductFilters) => void;
  onClose: () => void;
}

export function FilterPanel({ filters, brandsShown, onApply, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit, reset, setValue } = useZodForm(FilterForm, {
    ...noFilters,
    ...filters,
  });
  const chosen = useWatch({ control });
  const labels = useFilterLabels(chosen);
  const categories = useOptions(categoryLabels);
  const crops = useOptions(cropLabels);
  const sorts = Sort.options.map((value) => ({ value, label: t(`search.sorts.${value}`) }));
  const stars = ratings.map((value) => ({
    value,
    label: t('search.filters.stars', { count: value }),
  }));

  const group = (name: FilterName): { title: string; summary?: string } => ({
    title: t(`search.filters.${name}`),
    summary: labels.get(name),
  });
  // The group's title is the label.
  const chips = { control, label: '', choose: 'oneOrNone' } as const;

  return (
    <Sheet
      side
      title={t('search.filters.title')}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} error={null} />
          <Pair>
            <Button
              variant="secondary"
              label={t('search.filters.clear')}
              onPress={() => reset(noFilters)}
            />
            <Button
              label={t('search.filters.apply')}
              onPress={handleSubmit((applied) => onApply(applied))}
            />
          </Pair>
        </>
      }
    >
      <Accordion {...group('sort')} startsOpen>
        <ChipsField {...chips} name="sort" options={sorts} choose="one" />
      </Accordion>
      <Accordion {...group('category')}>
        <ChipsField {...chips} name="category" options={categories} />
      </Accordion>
      <Accordion {...group('crop')}>
        <ChipsField {...chips} name="crop" options={crops} />
      </Accordion>
      <Accordion {...group('brand')}>
        <BrandChoices
          chosen={chosen.brand ?? null}
          category={chosen.category ?? undefined}
          suggested={(chosen.category ?? undefined) === filters.category ? brandsShown : []}
          onChange={(brand) => setValue('brand', brand)}
        />
      </Accordion>
      <Accordion {...group('price')}>
        <Pair>
          <MoneyField control={control} name="minPricePaise" label={t('search.filters.minPrice')} />
          <MoneyField control={control} name="maxPricePaise" label={t('search.filters.maxPrice')} />
        </Pair>
      </Accordion>
      <Accordion {...group('rating')}>
        <ChipsField {...chips} name="minRating" options={stars} />
      </Accordion>
    </Sheet>
  );
}
