import type { Category } from '../catalogue/categories';
import type { Crop } from '../values/farming';
import type { Bilingual } from '../values/language';
import type { ProductFilters } from './api';
import { isNumber, partsOfGrade, wordsOf } from './split';
import { withShortUnits } from './units';

interface Searchable {
  category: Category;
  name: Bilingual;
  brand: string;
  packSize: string;
  suitableCrops: Crop[];
  activeIngredient?: Bilingual | null;
}

/** A term that stands for a filter's value. No typed word can equal one. */
export function tag(filter: 'category' | 'brand' | 'crop', value: string): string {
  return `#${filter.slice(0, 2)}:${value.toLowerCase()}`;
}

export function isTag(term: string): boolean {
  return term.startsWith('#');
}

export function tagsWanted({ brand, crop }: ProductFilters): string[] {
  return [...(brand ? [tag('brand', brand)] : []), ...(crop ? [tag('crop', crop)] : [])];
}

/** All that a product can be found by: its words in both languages, and its tags. */
export function termsOf(product: Searchable): string[] {
  const { category, name, brand, packSize, suitableCrops, activeIngredient } = product;
  const texts = [name.en, name.hi, activeIngredient?.en, activeIngredient?.hi, brand, packSize];
  const words = wordsOf(texts.join(' | '));
  return [
    ...new Set([
      ...words.flatMap((word) => (isNumber(word) ? partsOfGrade(word) : word)),
      ...withShortUnits(words),
      tag('category', category),
      tag('brand', brand),
      ...suitableCrops.map((crop) => tag('crop', crop)),
    ]),
  ];
}
