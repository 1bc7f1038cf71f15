import type { Item } from '../products/item';
import { figure } from './productViews';
import type { Drawing } from './store';
import { darker, disc, GOLD, group, lighter, place, rect, shape } from './svg';

const DEEP_GREEN = '#14491F';

/** Where the first three items stand: one in front and two behind it. */
const spots = [
  { x: 486, y: 276, scale: 0.66 },
  { x: 404, y: 262, scale: 0.48 },
  { x: 566, y: 262, scale: 0.48 },
];

/** Products at the right. The left stays plain, for the headline that the app sets. */
export function banner(items: Item[]): Drawing {
  const figures = spots.map(({ x, y, scale }, index) => {
    const item = items[index];
    return item ? place(x, y, scale, figure(item, item.packs[0][0])) : '';
  });
  const art = group(
    rect(0, 0, 630, 300, DEEP_GREEN),
    disc(496, 150, 150, lighter(DEEP_GREEN, 0.08)),
    disc(486, 138, 112, GOLD),
    shape('M280 300q110-76 350-66v66z', darker(DEEP_GREEN, 0.25)),
    ...figures.reverse(),
  );
  return { width: 630, height: 300, art };
}
