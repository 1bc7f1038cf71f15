import { Category } from '@halbeej/core/catalogue/categories';
import type { Correction, ProductSearch } from '@halbeej/core/search/api';
import {
  conditionOf,
  matchWords,
  tiersOf,
  withGuesses,
  wordsToGuess,
} from '@halbeej/core/search/interpret';
import { orderOf } from '@halbeej/core/search/order';
import { lookupForGuesses, lookupForMatches, parseQuery } from '@halbeej/core/search/query';
import { tag, tagsWanted } from '@halbeej/core/search/terms';
import type pg from 'pg';
import { aislesOf } from './aisles';
import type { Aisle } from './shelfQuery';
import { lookUp } from './vocabulary';

interface Plan {
  tiers: Aisle[][];
  corrections: Correction[];
}

const NOTHING: Plan = { tiers: [], corrections: [] };

/** Turns what was typed into the terms to look for, tier by tier, and says where to look. */
export async function planSearch(
  pool: pg.Pool,
  search: ProductSearch,
  matchesNeeded: number,
): Promise<Plan> {
  const categories = search.category ? [search.category] : Category.options;
  const tags = tagsWanted(search);
  if (!search.query && tags.length === 0) {
    const everything = categories.map((category) => ({ category, wanted: null, crowded: true }));
    return { tiers: [everything], corrections: [] };
  }
  const query = parseQuery(search.query ?? '');
  if (search.query && query.length === 0) return NOTHING;

  const lookup = lookupForMatches(query);
  lookup.keys.push(...tags, ...categories.map((category) => tag('category', category)));
  const vocabulary = await lookUp(pool, lookup);
  let matches = matchWords(query, [...vocabulary.counts.keys()]);
  const unmatched = wordsToGuess(matches);
  if (unmatched.length > 0) {
    const nearby = await lookUp(pool, lookupForGuesses(unmatched));
    for (const [term, counts] of nearby.counts) vocabulary.counts.set(term, counts);
    matches = withGuesses(matches, [...vocabulary.counts.keys()]);
  }

  const condition = [...conditionOf(matches), ...tags.map((it) => [{ terms: [it], cost: 0 }])];
  const conditions = orderOf(search).closestFirst ? tiersOf(condition) : [condition];
  const aisles = categories.map((it) => aislesOf(it, conditions, vocabulary, matchesNeeded));
  return {
    tiers: conditions.map((_, tier) => aisles.flatMap((byTier) => byTier[tier] ?? [])),
    corrections: matches.flatMap(({ corrections }) => corrections),
  };
}
