import { brands } from '../products/brands';
import { bilingual, type Item } from '../products/item';
import { fieldScene } from './fieldScene';
import { lettering } from './lettering';
import { drawMachine } from './machines';
import { motifs } from './motifs';
import { packs } from './packs';
import type { Drawing } from './store';
import { darker, disc, GOLD, group, INK, lighter, place, rect, type Svg, WHITE } from './svg';

const square = (art: Svg): Drawing => ({ width: 400, height: 400, art });

const colourOf = (item: Item): string => item.look.colour ?? brands[item.brand].colour;

/** The product alone, standing on the origin. */
export function figure(item: Item, size: string): Svg {
  if ('machine' in item.look) return drawMachine(item.look.machine, colourOf(item));
  const { shape, motif, title, subtitle } = item.look;
  const { name: brand } = brands[item.brand];
  const { toxicity } = item;
  return packs[shape]({
    brand,
    colour: colourOf(item),
    title,
    subtitle,
    size,
    motif: motifs[motif],
    toxicity,
  });
}

export function frontView(item: Item, size: string): Drawing {
  const colour = colourOf(item);
  return square(
    group(
      rect(0, 0, 400, 400, lighter(colour, 0.84)),
      disc(200, 200, 172, lighter(colour, 0.92)),
      rect(0, 322, 400, 78, lighter(colour, 0.73)),
      place(200, 'machine' in item.look ? 340 : 360, 1, figure(item, size)),
    ),
  );
}

/** A machine in the field, or a pack's back label with the first of its specifications. */
export function secondView(item: Item): Drawing {
  const colour = colourOf(item);
  if ('machine' in item.look) return fieldScene(item.look.machine, colour, 400);
  const facts = item.specs
    .slice(0, 3)
    .map(([key, value], row) =>
      place(
        200,
        212 + row * 54,
        1,
        group(
          rect(-140, 0, 280, 1, lighter(colour, 0.75)),
          lettering(key.replace('|', '·'), 20, 14, colour, 280),
          lettering(bilingual(value).en, 43, 20, INK, 280),
        ),
      ),
    );
  return square(
    group(
      rect(0, 0, 400, 400, colour),
      rect(36, 96, 328, 284, WHITE, 18),
      disc(200, 94, 70, GOLD),
      disc(200, 94, 66, lighter(colour, 0.9)),
      place(200, 94, 1.1, motifs[item.look.motif]),
      place(200, 0, 1, lettering(item.look.title, 198, 30, darker(colour, 0.15), 280)),
      ...facts,
    ),
  );
}
