import { emoji } from './emoji';
import {
  DARK_LEAF,
  darker,
  disc,
  GOLD,
  group,
  LEAF,
  lighter,
  line,
  oval,
  place,
  rect,
  repeat,
  shape,
  SOIL,
  type Svg,
  turned,
  WHITE,
} from './svg';

/** A leaf 50 long that grows upwards from the origin. */
export function leaf(colour: string): Svg {
  return group(
    shape('M0 0C-20-14-16-36 0-50 16-36 20-14 0 0', colour),
    shape('M0 0V-50C16-36 20-14 0 0', darker(colour, 0.14)),
  );
}

/** Three stalks, each about 95 tall, spread from one foot. */
function sheaf(stalk: Svg, spread = 22): Svg {
  return group(
    place(0, 50, 0.92, stalk, -spread),
    place(0, 50, 0.92, stalk, spread),
    place(0, 50, 1, stalk),
  );
}

function grain(x: number, y: number, rx: number, ry: number, colour: string, turn = 0): Svg {
  return group(
    oval(x, y, rx, ry, darker(colour, 0.22), turn),
    oval(x - 0.5, y - 0.7, rx - 0.9, ry - 0.9, colour, turn),
    oval(x - rx / 4, y - ry / 3, rx / 3, ry / 3, lighter(colour, 0.4), turn),
  );
}

/** A heap of pulses in a clay bowl. */
function bowlOf(colour: string, roundness: number): Svg {
  return group(
    place(14, -6, 0.9, leaf(LEAF), 38),
    place(-10, -8, 0.8, leaf(DARK_LEAF), -36),
    repeat(4, (row) =>
      repeat(row + 4, (i) =>
        grain((i - (row + 3) / 2) * 12, row * 9 - 20, 7, 7 * roundness, colour, i * 50 + row * 70),
      ),
    ),
    shape('M-47 10h94Q42 44 0 44T-47 10', '#A9552B'),
    rect(-49, 8, 98, 8, '#C56F3C', 4),
    repeat(7, (i) => disc(i * 9 - 27, 26, 2, '#F3D9B1')),
  );
}

const wheatEar = group(
  line('M0 0V-70', '#C8922A', 2.4),
  repeat(6, (i) =>
    group(
      line(`M-6 ${i * 8 - 76}l-5-17M6 ${i * 8 - 76}l5-17`, '#D9A93F', 0.8),
      grain(-5, i * 8 - 72, 4.4, 7.4, '#EDB63E', -30),
      grain(5, i * 8 - 72, 4.4, 7.4, '#E3A52C', 30),
    ),
  ),
  grain(0, -80, 4, 7, '#EDB63E'),
);

const ricePanicle = group(
  line('M0 0Q-4-84 22-84q16 2 22 40', '#8FA83A', 2),
  repeat(9, (i) => {
    const [x, y] = [6 + i * 4.8, -84 + (i - 2.8) ** 2 * 1.5];
    return (
      grain(x + 3, y - 3, 3, 6, '#EBC04A', 70 + i * 10) + grain(x - 2, y + 5, 3, 6, '#DDAA33', -10)
    );
  }),
);

const mustardFlower = group(
  repeat(4, (i) => turned(i * 90 + 45, grain(0, -5, 4.4, 5.4, '#FFD521'))),
  disc(0, 0, 2, LEAF),
);

const mustardSprig = group(
  line('M0 0V-76', DARK_LEAF, 2.4),
  place(0, -14, 0.55, leaf(LEAF), 30),
  repeat(5, (i) => place(0, -72, 0.9, place(0, -14, 1, mustardFlower), i * 72)),
  place(0, -72, 0.9, mustardFlower),
);

const milletSpike = group(
  line('M0 0V-40', DARK_LEAF, 3),
  place(0, -4, 0.6, leaf(LEAF), 28),
  rect(-8, -97, 16, 66, '#8B7A45', 8),
  repeat(42, (i) =>
    disc((i % 3) * 5 - 5, -92 + Math.floor(i / 3) * 4.2 + (i % 3 === 1 ? -2 : 0), 2, '#D3C58C'),
  ),
);

const cane = group(
  line('M0-70q-4-20-18-24M0-70q4-22 16-26M0-70v-28', LEAF, 3.5),
  repeat(4, (i) =>
    group(
      rect(-6, -18 - i * 18, 12, 18, '#A9B83E', 3),
      rect(-3.5, -16 - i * 18, 3, 13, '#D2DC77', 1),
      rect(-7, -19 - i * 18, 14, 3, '#77682A', 1.5),
    ),
  ),
);

const okraPod = group(
  shape('M-9-18Q-12-62 2-98 12-60 9-18z', LEAF),
  line('M-3-20Q-5-60 2-94M4-20Q6-60 2-94', DARK_LEAF, 1.2),
  rect(-10, -21, 20, 8, '#9CCB52', 4),
  line('M0-14V-4', '#9CCB52', 6),
);

function curd(x: number, y: number, radius: number, colour: string): Svg {
  return disc(x, y, radius, darker(colour, 0.14)) + disc(x - 1, y - 1.4, radius - 1.6, colour);
}

const outerLeaves = repeat(7, (i) =>
  place(
    0,
    6,
    1,
    oval(0, -26, 20, 23, i % 2 ? LEAF : DARK_LEAF) + line('M0 0V-44', '#BFE09A', 2),
    60 + i * 40,
  ),
);

/** The art on a label: each is about 100 across and centred on the origin. */
export const motifs = {
  wheat: sheaf(wheatEar),
  rice: group(
    shape('M-14 48Q-22-6-46-22-26 10-20 48M-12 48Q0 10 30 8 4 22-6 48', LEAF),
    place(-16, 48, 1.05, ricePanicle, -12),
    place(-14, 48, 0.92, ricePanicle, 14),
  ),
  mustard: sheaf(mustardSprig, 27),
  millet: sheaf(milletSpike),
  sugarcane: sheaf(cane, 17),
  okra: sheaf(okraPod, 24),
  chickpea: bowlOf('#D9A560', 0.95),
  moong: bowlOf('#6E9A34', 0.78),
  lentil: bowlOf('#EE8445', 0.85),
  soybean: bowlOf('#EED48C', 0.88),
  cotton: group(
    line('M0 10q2 24 10 38', SOIL, 5),
    repeat(5, (i) => place(0, -4, 1, leaf('#8A5A2B'), i * 72 + 36)),
    repeat(5, (i) => place(0, -4, 1, curd(0, -20, 19, WHITE), i * 72)),
    curd(0, -4, 13, WHITE),
  ),
  cauliflower: group(
    outerLeaves,
    repeat(9, (i) => place(0, -4, 1, curd(0, -23, 12, '#FFF7DF'), i * 40)),
    repeat(4, (i) => place(0, -4, 1, curd(0, -9, 12, '#FFF7DF'), i * 90)),
  ),
  cabbage: group(
    outerLeaves,
    curd(0, -3, 35, '#C4E594'),
    shape('M-33-16Q8-14 14 29-38 38-33-16', '#A3D46E'),
    shape('M33-16Q-2-4-8 31 40 34 33-16', '#8AC558'),
    line('M4 28Q14 6 28-6M-12 24Q-16 4-27-8', '#E3F4C8', 2),
  ),
  pomegranate: group(
    shape('M-18-28l-5-18 10 7 5-10 5 10 10-7-5 18z', '#A31D2B'),
    grain(-8, 2, 37, 36, '#D12F3A'),
    disc(24, 22, 25, '#B3202E'),
    disc(24, 22, 21, '#FCE8CF'),
    repeat(9, (i) => place(24, 22, 1, grain(0, -14, 4.2, 5.4, '#D81E45'), i * 40)),
    repeat(3, (i) => place(24, 22, 1, grain(0, -4.5, 4, 4, '#D81E45'), i * 120)),
  ),
  grass: group(
    repeat(7, (i) =>
      place(
        0,
        42,
        1 - Math.abs(i - 3) * 0.1,
        shape('M-5 0Q-9-50 4-90 2-44 5 0', i % 2 ? LEAF : DARK_LEAF),
        (i - 3) * 15,
      ),
    ),
    oval(0, 43, 28, 6, SOIL),
  ),
  shield: group(
    shape('M0-48q18 12 40 12Q44 28 0 49-44 28-40-36q22 0 40-12', GOLD),
    shape('M0-39q15 9 33 10Q35 22 0 41-35 22-33-29q18-1 33-10', DARK_LEAF),
    place(0, 28, 1.1, leaf('#C5E88B')),
  ),
  maize: emoji('ear-of-corn'),
  tomato: emoji('tomato'),
  chilli: emoji('hot-pepper'),
  brinjal: emoji('eggplant'),
  onion: emoji('onion'),
  potato: emoji('potato'),
  carrot: emoji('carrot'),
  cucumber: emoji('cucumber'),
  watermelon: emoji('watermelon'),
  banana: emoji('banana'),
  groundnut: emoji('peanuts'),
  sunflower: emoji('sunflower'),
  pea: emoji('pea-pod'),
  grapes: emoji('grapes'),
  strawberry: emoji('strawberry'),
  pineapple: emoji('pineapple'),
  seedling: emoji('seedling'),
  sprig: emoji('herb'),
  caterpillar: emoji('bug'),
  beetle: emoji('beetle'),
  fly: emoji('fly'),
  worm: emoji('worm'),
  microbe: emoji('microbe'),
  drop: emoji('droplet'),
} satisfies Record<string, Svg>;
export type Motif = keyof typeof motifs;
