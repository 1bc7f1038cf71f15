import { ProductFilters } from '@halbeej/core/search/api';
import * as z from 'zod';

const { sort, category, crop, brand, minPricePaise, maxPricePaise, minRating } =
  ProductFilters.shape;

/** The panel's fields, in which a blank is null. Prices typed the wrong way round are swapped. */
export const FilterForm = z
  .object({
    sort,
    category: category.nullable(),
    crop: crop.nullable(),
    brand: brand.nullable(),
    minPricePaise: minPricePaise.nullable(),
    maxPricePaise: maxPricePaise.nullable(),
    minRating: minRating.nullable(),
  })
  .transform((fields): ProductFilters => {
    const { minPricePaise: min, maxPricePaise: max } = fields;
    const ordered = min && max && min > max ? { minPricePaise: max, maxPricePaise: min } : {};
    return Object.fromEntries(
      Object.entries({ ...fields, ...ordered }).filter(([, value]) => value),
    );
  });

export const noFilters: z.input<typeof FilterForm> = {
  sort: 'relevance',
  category: null,
  crop: null,
  brand: null,
  minPricePaise: null,
  maxPricePaise: null,
  minRating: null,
};
