import type { Category } from '../catalogue/categories';
import type { Crop } from '../values/farming';
import type { Bilingual } from '../values/language';
import type { ProductFilters } from './api';
import { meaningsOf } from './meanings';
import { isNumber, partsOfGrade, wordsOf } from './split';
import { withShortUnits } from './units';
import { toWord } from './word';

interface Searchable {
  category: Category;
  name: Bilingual;
  brand: string;
  packSize: string;
  suitableCrops: Crop[];
  activeIngredient?: Bilingual | null;
  specs?: { key: Bilingual; value: Bilingual }[];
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

const pestHeading =
  /^(?:controls?$|targets?\b|effective against|(?:pest|insect|disease|weed)s?(?: controlled)?$|किस पर असर|लक्षित|(?:कीट|रोग|खरपतवार)$)/i;

/** No other row is read, since it may name what a pesticide harms or must not be mixed with. */
function pestWords({ category, specs = [] }: Searchable): string[] {
  if (category !== 'pesticides') return [];
  return (
    specs
      .filter(({ key }) => pestHeading.test(key.en) || pestHeading.test(key.hi ?? ''))
      .flatMap(({ value }) => wordsOf([value.en, value.hi].join(' | ')))
      // What kills wild mustard must not answer "sarson ki dawai".
      .filter((text) => !meaningsOf(toWord(text)).some(({ crop }) => crop))
  );
}

/** All that a product can be found by: its words in both languages, and its tags. */
export function termsOf(product: Searchable): string[] {
  const { category, name, brand, packSize, suitableCrops, activeIngredient } = product;
  const texts = [name.en, name.hi, activeIngredient?.en, activeIngredient?.hi, brand];
  const words = [
    ...wordsOf(texts.join(' | ')),
    // A pack's unit is kept in its short form alone, or "peas" would find every "1 piece".
    ...withShortUnits(wordsOf(packSize)),
    ...pestWords(product),
  ];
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
