import { Category } from '@halbeej/core/catalogue/categories';
import type { Correction, ProductSearch } from '@halbeej/core/search/api';
import {
  type Condition,
  conditionOf,
  matchWords,
  needsGuess,
  tiersOf,
  withGuesses,
} from '@halbeej/core/search/interpret';
import { orderOf } from '@halbeej/core/search/order';
import { lookupForGuesses, lookupForMatches, parseQuery } from '@halbeej/core/search/query';
import type { Reading } from '@halbeej/core/search/readings';
import { tag, tagsWanted } from '@halbeej/core/search/terms';
import type pg from 'pg';
import type { Values } from './shelfQuery';
import { lookUp, MAX_COMPLETIONS, type Vocabulary } from './vocabulary';

type Tier = Pick<Values, 'terms' | 'crowded' | 'sparse'>;

interface Plan {
  tiers: Tier[];
  corrections: Correction[];
}

const NOTHING: Plan = { tiers: [], corrections: [] };

function toTsquery(condition: Condition): string {
  const all = ({ terms, isStart }: Reading): string =>
    terms.map((term) => `'${term.replace(/['\\]/g, '\\$&')}'${isStart ? ':*' : ''}`).join('&');
  return condition.map((readings) => `(${[...new Set(readings.map(all))].join('|')})`).join('&');
}

/** At most how many products of a category meet a condition. */
function mostMatches(condition: Condition, category: Category, vocabulary: Vocabulary): number {
  const uses = (term: string): number => vocabulary.get(term)?.[category] ?? 0;
  const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);
  const answering = ({ terms, isStart }: Reading): number => {
    if (!isStart) return Math.min(...terms.map(uses));
    const completions = [...vocabulary.keys()].filter((term) => term.startsWith(terms[0]!));
    return completions.length < MAX_COMPLETIONS ? sum(completions.map(uses)) : Infinity;
  };
  return Math.min(...condition.map((readings) => sum(readings.map(answering))));
}

/** Turns what was typed into the terms to look for, tier by tier, and says where to look. */
export async function planSearch(
  pool: pg.Pool,
  search: ProductSearch & { limit: number },
): Promise<Plan> {
  const categories = search.category ? [search.category] : Category.options;
  const tags = tagsWanted(search);
  if (!search.query && tags.length === 0) {
    return { tiers: [{ terms: '', crowded: categories, sparse: [] }], corrections: [] };
  }
  const query = parseQuery(search.query ?? '');
  if (search.query && query.length === 0) return NOTHING;

  const lookup = lookupForMatches(query);
  lookup.keys.push(...tags, ...categories.map((category) => tag('category', category)));
  let vocabulary = await lookUp(pool, lookup);
  let matches = matchWords(query, [...vocabulary.keys()]);
  const unmatched = matches.filter(needsGuess).map(({ word }) => word);
  if (unmatched.length > 0) {
    vocabulary = new Map([...vocabulary, ...(await lookUp(pool, lookupForGuesses(unmatched)))]);
    matches = withGuesses(matches, [...vocabulary.keys()]);
  }
  if (matches.some(({ readings }) => readings.length === 0)) return NOTHING;

  const condition = [...conditionOf(matches), ...tags.map((it) => [{ terms: [it], cost: 0 }])];
  const conditions = orderOf(search).closestFirst ? tiersOf(condition) : [condition];
  const tiers = conditions.map((own, at): Tier => {
    const closer = conditions[at - 1];
    const terms = toTsquery(own) + (closer ? `&!(${toTsquery(closer)})` : '');
    const tier: Tier = { terms, crowded: [], sparse: [] };
    for (const category of categories) {
      const size = vocabulary.get(tag('category', category))?.[category] ?? 0;
      const most = mostMatches(own, category, vocabulary);
      // A walk reads about limit × size ÷ matches rows, and a fetch reads the matches.
      if (most > 0) tier[most * most > search.limit * size ? 'crowded' : 'sparse'].push(category);
    }
    return tier;
  });
  return { tiers, corrections: matches.flatMap(({ corrections }) => corrections) };
}
