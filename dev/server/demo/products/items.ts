import { fertilizers } from './fertilizers';
import type { Item } from './item';
import { machinery } from './machinery';
import { pesticides } from './pesticides';
import { seeds } from './seeds';
import { tissueCulture } from './tissueCulture';

const shelves = [tissueCulture, machinery, pesticides, fertilizers, seeds];

/** Oldest first. The shelves are dealt together, so that new arrivals show the top of each. */
export const items: Item[] = shelves
  .flatMap((shelf) => shelf.map((item, index) => ({ item, depth: index / shelf.length })))
  .sort((a, b) => b.depth - a.depth)
  .map(({ item }) => item);

export function itemOf(code: string): Item {
  const item = items.find((candidate) => candidate.code === code);
  if (!item) throw new Error(`The demo shop has no item ${code}`);
  return item;
}
