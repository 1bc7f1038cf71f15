import type { Item } from './item';
import { seeds } from './seeds';

const shelves = [seeds];

/** Oldest first. The shelves are dealt together, so that new arrivals show the top of each. */
export const items: Item[] = shelves
  .flatMap((shelf) => shelf.map((item, index) => ({ item, depth: index / shelf.length })))
  .sort((a, b) => b.depth - a.depth)
  .map(({ item }) => item);
