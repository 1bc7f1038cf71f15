import { drawMachine, type Machine } from './machines';
import type { Drawing } from './store';
import {
  DARK_LEAF,
  darker,
  disc,
  group,
  lighter,
  place,
  rect,
  repeat,
  shape,
  SOIL,
  WHITE,
} from './svg';

const HEIGHT = 400;
const HORIZON = 220;
const PLOUGHED = '#C39A6B';
const RIPE = '#EBCB77';
const GROWING = '#9CCB6B';

const fields: Partial<Record<Machine, string>> = {
  baler: RIPE,
  combine: RIPE,
  thresher: RIPE,
  trolley: RIPE,
  batterySprayer: GROWING,
  boomSprayer: GROWING,
  drone: GROWING,
  handSprayer: GROWING,
  pump: GROWING,
  sickle: GROWING,
};

const foliage = lighter(DARK_LEAF, 0.3);
const tree = group(
  rect(-3, -24, 6, 24, lighter(SOIL, 0.25)),
  disc(0, -44, 22, foliage),
  disc(-17, -32, 15, foliage),
  disc(17, -32, 15, foliage),
);
const cloud = group(
  rect(-44, 0, 88, 20, WHITE, 10),
  disc(-12, 2, 17, WHITE),
  disc(13, 4, 13, WHITE),
);

/** A machine out in the field. The default width suits a rental listing. */
export function fieldScene(machine: Machine, colour: string, width = 600): Drawing {
  const field = fields[machine] ?? PLOUGHED;
  const landscape = group(
    rect(-300, -HORIZON, 600, HORIZON, '#D5ECF7'),
    disc(190, -150, 44, '#FFF4CC'),
    disc(190, -150, 30, '#FFDF70'),
    place(-180, -160, 1, cloud),
    place(70, -184, 0.7, cloud),
    shape('M-300 0v-26q110-44 250-4t350-14V0z', '#B7DBB0'),
    place(-250, 0, 1.2, tree),
    place(-196, 0, 0.8, tree),
    place(244, 0, 1, tree),
    rect(-300, 0, 600, HEIGHT - HORIZON, field),
    repeat(15, (i) =>
      shape(`M${(i - 7) * 42} 0h12L${(i - 7) * 120 + 40} 180h-44z`, darker(field, 0.08)),
    ),
    rect(-300, -4, 600, 8, foliage),
  );
  const art =
    place(width / 2, HORIZON, 1, landscape) +
    place(width / 2, 335, 1, drawMachine(machine, colour));
  return { width, height: HEIGHT, art };
}
