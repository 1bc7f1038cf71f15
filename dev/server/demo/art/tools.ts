import { motifs } from './motifs';
import { engine, panel, pulley, wheel } from './parts';
import {
  darker,
  disc,
  GOLD,
  group,
  INK,
  IRON,
  LEAF,
  lighter,
  line,
  place,
  rect,
  repeat,
  shape,
  SHEEN,
  STEEL,
  type Svg,
  turned,
  WHITE,
} from './svg';

const WATER = '#58B7EE';

function ring(radius: number, colour: string, width: number): Svg {
  return `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

function knapsack(colour: string, base: Svg): Svg {
  return group(
    line('M-96-226q-66 50-14 180', INK, 13),
    line('M56-24q70 30 58-76', INK, 7),
    line('M114-100L98-270l22-18', darker(STEEL, 0.2), 6),
    line('M114-96l-4-42', '#CF3327', 14),
    repeat(5, (i) => place(122, -289, 1, line('M12 0h8m8 0h14', WATER, 3), i * 16 - 26)),
    panel(-66, -286, 76, 30, INK),
    rect(-116, -262, 176, 226, colour, 38),
    repeat(6, (i) => rect(26, i * 22 - 216, 16, 3, WHITE)),
    disc(-32, -156, 44, WHITE),
    place(-32, -156, 0.62, motifs.drop),
    rect(-116, -262, 176, 226, SHEEN, 38),
    base,
  );
}

export function batterySprayer(colour: string): Svg {
  return knapsack(
    colour,
    group(
      panel(-120, -68, 184, 68, IRON, 12),
      rect(-98, -46, 62, 22, INK, 4),
      repeat(4, (i) => rect(i * 14 - 93, -41, 10, 12, '#7FE05A', 2)),
      disc(0, -35, 12, GOLD),
      rect(26, -46, 16, 22, '#E02020', 3),
    ),
  );
}

export function handSprayer(colour: string): Svg {
  return knapsack(
    colour,
    group(
      panel(-112, -48, 168, 48, darker(colour, 0.35), 10),
      line('M-70-24h-66l-26-100', darker(STEEL, 0.2), 7),
      line('M-158-108l-9-36', INK, 14),
      disc(-70, -24, 9, STEEL),
    ),
  );
}

export function pump(colour: string): Svg {
  return group(
    line('M-122-26v-176q0-22 22-22h206q22 0 22 22v176', IRON, 8),
    place(-48, -92, 1.3, engine(colour)),
    panel(58, -178, 44, 60, STEEL),
    rect(52, -186, 56, 15, INK, 4),
    panel(116, -104, 48, 44, STEEL),
    rect(158, -110, 14, 56, INK, 4),
    disc(80, -80, 56, darker(STEEL, 0.2)),
    disc(78, -82, 46, STEEL),
    disc(78, -82, 22, lighter(STEEL, 0.5)),
    place(
      79,
      -81,
      1,
      repeat(6, (i) => turned(i * 60, disc(0, 37, 4, IRON))),
    ),
    line('M-124-14q-22 0-22-22v-152q0-22 22-22h246q22 0 22 22V-36q0 22-22 22z', INK, 10),
    rect(-122, -12, 36, 12, INK, 3),
    rect(86, -12, 36, 12, INK, 3),
  );
}

export function weeder(colour: string): Svg {
  return group(
    line('M10-110l84-130h46', IRON, 8),
    line('M14-100l104-116h44', darker(colour, 0.15), 10),
    line('M120-240h26M142-216h28', INK, 14),
    place(
      84,
      -42,
      1,
      repeat(6, (i) => turned(i * 60, line('M0 0v-26q0-12 14-13', IRON, 7))) + disc(0, 0, 10, INK),
    ),
    panel(-140, -104, 220, 26, INK),
    shape('M24-62q8-46 60-46t62 46l-12 2q-14-30-50-30T36-60z', colour),
    panel(-16, -140, 56, 50, STEEL),
    place(-76, -152, 1, engine(colour)),
    wheel(-44, 50, colour),
  );
}

export function chaffCutter(colour: string): Svg {
  const flywheel = group(
    repeat(2, (i) =>
      turned(i * 180 + 20, shape('M10-8Q40-62 90-30L88-6Q50-26 10 4z', lighter(STEEL, 0.2))),
    ),
    repeat(4, (i) => turned(i * 90 + 20, line('M0 0Q46-22 92 0', darker(colour, 0.15), 10))),
    ring(96, colour, 16),
    ring(100, lighter(colour, 0.3), 2),
    pulley(0, 0, 20, GOLD),
    line('M-70 62l-38 10', '#A8642A', 15),
  );
  return group(
    line('M-40-150L-92-4M0-150L56-4M-70-60H34M132-160L112-4', IRON, 11),
    repeat(7, (i) =>
      line(`M20-180q80 ${-i * 4} 146 ${-i * 8}`, i % 2 ? LEAF : darker(LEAF, 0.25), 6),
    ),
    shape('M0-186l156-8-8 36L0-140z', darker(colour, 0.2)),
    panel(-66, -208, 84, 72, IRON),
    place(-40, -180, 1, flywheel),
  );
}

export function dripPipe(colour: string): Svg {
  const coil = group(
    repeat(7, (i) => ring(58 + i * 11, INK, 11) + ring(56 + i * 11, lighter(INK, 0.25), 2)),
    repeat(3, (i) => turned(i * 120, rect(-11, -132, 22, 82, colour, 4))),
  );
  return group(
    place(-36, -132, 1, coil),
    line('M-36-256q110 0 150 60 14 20 52 20', INK, 11),
    rect(130, -188, 22, 18, colour, 4),
    place(140, -138, 0.42, motifs.drop),
    place(138, -44, 0.95, motifs.seedling),
  );
}

export function sickle(colour: string): Svg {
  const tool = group(
    shape('M-9-104v-40C-70-200-30-320 104-282 10-286-30-212 9-150v46z', darker(STEEL, 0.25)),
    line('M6-152C-32-214 10-286 98-282', lighter(STEEL, 0.6), 4),
    rect(-16, -108, 32, 112, colour, 14),
    rect(-16, -108, 32, 112, SHEEN, 14),
    rect(-16, -116, 32, 20, GOLD, 4),
  );
  return place(72, -94, 1.9, motifs.grass) + place(-84, -6, 1, tool, -2);
}
