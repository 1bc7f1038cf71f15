import type { Category } from '@halbeej/core/catalogue/categories';
import type { Condition } from '@halbeej/core/search/interpret';
import type { Reading } from '@halbeej/core/search/readings';
import { tag } from '@halbeej/core/search/terms';
import { sum } from '@halbeej/core/values/sum';
import type { Aisle } from './shelfQuery';
import type { Vocabulary } from './vocabulary';

/** Terms are stored under their category's initial, so that each category has its own index entries. */
export function storedTerm(category: Category, term: string): string {
  return `${category[0]}${term}`;
}

function toTsquery(category: Category, condition: Condition): string {
  const quoted = (term: string): string =>
    `'${storedTerm(category, term).replace(/['\\]/g, '\\$&')}'`;
  const all = ({ terms, isStart }: Reading): string =>
    terms.map((term) => quoted(term) + (isStart ? ':*' : '')).join('&');
  return condition.map((readings) => `(${[...new Set(readings.map(all))].join('|')})`).join('&');
}

/** Each tier's search of one category, or null where the counts show that it would find nothing. */
export function aislesOf(
  category: Category,
  tiers: Condition[],
  vocabulary: Vocabulary,
  needed: number,
): (Aisle | null)[] {
  const uses = (term: string): number => vocabulary.counts.get(term)?.[category] ?? 0;
  const size = uses(tag('category', category));
  const mostAnswering = ({ terms, isStart }: Reading): number => {
    if (!isStart) return Math.min(...terms.map(uses));
    return vocabulary.completions ? sum(vocabulary.completions.map(uses)) : size;
  };

  let closer: string | undefined;
  return tiers.map((tier) => {
    const possible = tier.map((readings) => readings.filter((it) => mostAnswering(it) > 0));
    const counts = possible.map((readings) => Math.min(sum(readings.map(mostAnswering)), size));
    if (counts.includes(0)) return null;
    const own = toTsquery(category, possible);
    if (own === closer) return null;
    const wanted = closer ? `${own}&!(${closer})` : own;
    closer = own;
    // A walk reads about needed × size ÷ matches rows, and a fetch reads the matches.
    const matches = counts.reduce((left, count) => (left * count) / size, size);
    return { category, wanted, crowded: matches * matches > needed * size };
  });
}
