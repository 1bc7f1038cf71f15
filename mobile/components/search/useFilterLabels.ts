import { categoryLabels } from '@halbeej/core/catalogue/categories';
import type { ProductFilters } from '@halbeej/core/search/api';
import { cropLabels } from '@halbeej/core/values/farming';
import { formatRupees } from '@halbeej/core/values/money';
import { useLocale } from '@/hooks/useLocale';

/** The filters as a buyer sees them, each with the fields that it sets. */
export const filterFields = {
  sort: ['sort'],
  category: ['category'],
  crop: ['crop'],
  brand: ['brand'],
  price: ['minPricePaise', 'maxPricePaise'],
  rating: ['minRating'],
} satisfies Record<string, (keyof ProductFilters)[]>;
export type FilterName = keyof typeof filterFields;

type Chosen = { [Field in keyof ProductFilters]: ProductFilters[Field] | null };

/** Words for each filter that is set. */
export function useFilterLabels(filters: Chosen): Map<FilterName, string> {
  const { t, local } = useLocale();
  const { sort, category, crop, brand, minPricePaise, maxPricePaise, minRating } = filters;
  const [min, max] = [minPricePaise, maxPricePaise].map((paise) => paise && formatRupees(paise));

  const labels = new Map<FilterName, string>();
  if (sort && sort !== 'relevance') labels.set('sort', t(`search.sorts.${sort}`));
  if (category) labels.set('category', local(categoryLabels[category]));
  if (crop) labels.set('crop', local(cropLabels[crop]));
  if (brand) labels.set('brand', brand);
  if (min && max) labels.set('price', t('search.filters.priceBetween', { min, max }));
  else if (min) labels.set('price', t('search.filters.priceFrom', { min }));
  else if (max) labels.set('price', t('search.filters.priceUpTo', { max }));
  if (minRating) labels.set('rating', t('search.filters.stars', { count: minRating }));
  return labels;
}
