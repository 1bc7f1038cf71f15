import * as z from 'zod';
import { freeText, MAX_PAISE } from '../api/fields';
import { pageLimit, pageOf } from '../api/paging';
import { route } from '../api/route';
import { ProductCard } from '../catalogue/card';
import { Category } from '../catalogue/categories';
import { Crop } from '../values/farming';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 300;

export const Sort = z.enum(['relevance', 'price_asc', 'price_desc', 'rating', 'newest']);
export type Sort = z.output<typeof Sort>;

const PriceBound = z.coerce.number<number>().int().min(0).max(MAX_PAISE);

/** Prices are compared after automatic offers, as cards show them. */
export const ProductFilters = z.object({
  category: Category.optional(),
  brand: freeText(100).optional(),
  crop: Crop.optional(),
  minPricePaise: PriceBound.optional(),
  maxPricePaise: PriceBound.optional(),
  minRating: z.coerce.number<number>().min(0).max(5).optional(),
  /** `relevance` unless given, which without a query is the newest first. */
  sort: Sort.optional(),
});
export type ProductFilters = z.output<typeof ProductFilters>;

export const ProductSearch = ProductFilters.extend({
  query: freeText(MAX_QUERY_LENGTH).optional(),
});
export type ProductSearch = z.output<typeof ProductSearch>;

/** A word that matched nothing as it was typed, and the word that was searched in its place. */
const Correction = z.object({ typed: z.string(), used: z.string() });
export type Correction = z.output<typeof Correction>;

export const searchRoutes = {
  products: route({
    method: 'GET',
    path: '/products',
    access: 'public',
    summary: 'List or search the products on sale, in Hindi, English or a mix of both',
    query: ProductSearch.extend({ cursor: z.string().max(100).optional(), limit: pageLimit }),
    reply: pageOf(ProductCard).extend({ corrections: z.array(Correction).optional() }),
  }),
  brands: route({
    method: 'GET',
    path: '/brands',
    access: 'public',
    summary: 'List the brands on sale, from A to Z',
    query: z.object({
      category: Category.optional(),
      startsWith: freeText(100).optional(),
      cursor: freeText(300).optional(),
      limit: pageLimit,
    }),
    reply: pageOf(z.string()),
  }),
};
