import type { Item } from '../products/item';
import { figure } from './productViews';
import type { Drawing } from './store';
import { darker, disc, GOLD, group, lighter, place, rect, shape } from './svg';

const DEEP_GREEN = '#14491F';

/** Where the first three items stand: one in front and two behind it. */
const spots = [
  { x: 482, y: 266, scale: 0.6 },
  { x: 410, y: 256, scale: 0.44 },
  { x: 554, y: 256, scale: 0.44 },
];

/** Products at the right. The left stays plain, for the headline that the app sets. */
export function banner(items: Item[]): Drawing {
  const figures = spots.map(({ x, y, scale }, index) => {
    const item = items[index];
    return item ? place(x, y, scale, figure(item, item.packs[0][0])) : '';
  });
  const art = group(
    rect(0, 0, 630, 300, DEEP_GREEN),
    disc(482, 140, 132, lighter(DEEP_GREEN, 0.08)),
    disc(482, 140, 106, GOLD),
    shape('M280 300q110-76 350-66v66z', darker(DEEP_GREEN, 0.25)),
    ...figures.reverse(),
  );
  return { width: 630, height: 300, art };
}
