import type { ProductCard } from '../catalogue/card';
import type { Correction, ProductFilters, ProductSearch } from './api';
import { conditionOf, matchWords, meets, tiersOf, withGuesses } from './interpret';
import { orderOf, sortValue } from './order';
import { parseQuery } from './query';
import { tagsWanted, termsOf } from './terms';

const knownTerms = new WeakMap<ProductCard, string[]>();

function withTerms(card: ProductCard): { card: ProductCard; terms: string[] } {
  const terms = knownTerms.get(card) ?? termsOf(card);
  knownTerms.set(card, terms);
  return { card, terms };
}

function passes(card: ProductCard, terms: string[], filters: ProductFilters): boolean {
  const { category, minPricePaise = 0, maxPricePaise = Infinity, minRating = 0 } = filters;
  return (
    (!category || card.category === category) &&
    tagsWanted(filters).every((wanted) => terms.includes(wanted)) &&
    card.salePricePaise >= minPricePaise &&
    card.salePricePaise <= maxPricePaise &&
    (card.ratingAvg ?? 0) >= minRating
  );
}

/** The server's search, over cards that are at hand: what the app runs while it is offline. */
export function searchCards(
  cards: ProductCard[],
  search: ProductSearch,
): { items: ProductCard[]; corrections: Correction[] } {
  const query = parseQuery(search.query ?? '');
  if (search.query && query.length === 0) return { items: [], corrections: [] };

  const shelf = cards.map(withTerms);
  const shopTerms = shelf.flatMap(({ terms }) => terms);
  const matches = withGuesses(matchWords(query, shopTerms), shopTerms);
  const { by, descending, closestFirst } = orderOf(search);
  const tiers = closestFirst ? tiersOf(conditionOf(matches)) : [conditionOf(matches)];

  const ascending = (a: ProductCard, b: ProductCard): number =>
    sortValue(a, by) - sortValue(b, by) || (a.id < b.id ? -1 : 1);
  const items = shelf
    .filter(({ card, terms }) => passes(card, terms, search))
    .map(({ card, terms }) => ({ card, tier: tiers.findIndex((tier) => meets(terms, tier)) }))
    .filter(({ tier }) => tier >= 0)
    .sort((a, b) => a.tier - b.tier || ascending(a.card, b.card) * (descending ? -1 : 1))
    .map(({ card }) => card);
  const corrections = items.length > 0 ? matches.flatMap((match) => match.corrections) : [];
  return { items, corrections };
}
