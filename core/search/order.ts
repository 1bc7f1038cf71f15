import type { ProductCard } from '../catalogue/card';
import type { ProductSearch, Sort } from './api';

/** Ids break ties in the same direction. They grow with time, so `age` is by id alone. */
export interface Order {
  by: 'price' | 'rating' | 'age';
  descending: boolean;
  /** Closer matches come first, and `by` orders those that are equally close. */
  closestFirst?: true;
}

const orders: Record<Sort, Order> = {
  relevance: { by: 'rating', descending: true, closestFirst: true },
  price_asc: { by: 'price', descending: false },
  price_desc: { by: 'price', descending: true },
  rating: { by: 'rating', descending: true },
  newest: { by: 'age', descending: true },
};

export function sortValue(
  card: Pick<ProductCard, 'salePricePaise' | 'ratingAvg'>,
  by: Order['by'],
): number {
  return { price: card.salePricePaise, rating: card.ratingAvg ?? 0, age: 0 }[by];
}

export function orderOf({ query, sort = 'relevance' }: ProductSearch): Order {
  return orders[sort === 'relevance' && !query ? 'newest' : sort];
}
