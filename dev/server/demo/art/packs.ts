import type { Toxicity } from '@halbeej/core/catalogue/productInput';
import { lettering } from './lettering';
import { leaf } from './motifs';
import {
  DARK_LEAF,
  darker,
  disc,
  GOLD,
  group,
  INK,
  inside,
  IRON,
  LEAF,
  lighter,
  line,
  oval,
  place,
  rect,
  repeat,
  shadow,
  shape,
  SHEEN,
  SOIL,
  type Svg,
  WHITE,
} from './svg';

interface Label {
  brand: string;
  colour: string;
  title: string;
  subtitle: string;
  size: string;
  motif: Svg;
  toxicity?: Toxicity;
}

const CREAM = '#FFF8E4';
const PLASTIC = '#F6F7F4';
const warningColours = { red: '#E02020', yellow: '#FFD600', blue: '#1565D8', green: '#17A34A' };

function body(outline: string, fill: string, ...print: Svg[]): Svg {
  return group(shape(outline, fill), inside(outline, ...print), shape(outline, SHEEN));
}

function pill(text: string, y: number, width: number, fill: string, ink: string): Svg {
  return rect(-width / 2, y, width, 26, fill, 13) + lettering(text, y + 19, 18, ink, width - 16);
}

function medallion(motif: Svg, y: number, radius: number): Svg {
  return group(
    disc(0, y, radius + 3, GOLD),
    disc(0, y, radius, CREAM),
    place(0, y, radius / 58, motif),
  );
}

/** The pack size, beside the toxicity diamond if there is one. */
function footer({ size, toxicity }: Label, y: number): Svg {
  const net = pill(size, y, 76, GOLD, INK);
  if (!toxicity) return net;
  const outline = 'M0-15L15 0 0 15-15 0z';
  const diamond = group(
    shape(outline, WHITE),
    shape('M15 0L0 15-15 0z', warningColours[toxicity]),
    line(outline, INK, 1),
  );
  return place(-20, 0, 1, net) + place(42, y + 13, 1, diamond);
}

function cap(x: number, y: number, width: number, colour: string): Svg {
  return group(
    rect(x, y, width, 30, colour, 5),
    repeat(Math.floor(width / 8) - 1, (i) =>
      line(`M${x + 8 + i * 8} ${y + 5}v19`, darker(colour, 0.22), 1.6),
    ),
    rect(x, y, width, 30, SHEEN, 5),
  );
}

function packet(label: Label): Svg {
  const { colour } = label;
  return group(
    shadow(0, 0, 150),
    body(
      'M-112-318h224v30l-5 3 5 3q-7 140 0 276 0 6-8 6h-208q-8 0-8-6 7-136 0-276l5-3-5-3z',
      colour,
      repeat(12, (i) => place(0, -190, 1, shape('M0 0l-26-200h52z', lighter(colour, 0.1)), i * 30)),
      repeat(4, (i) => rect(-112, -315 + i * 4.5, 224, 2, darker(colour, 0.25))),
      shape('M-112-136q112 44 224-8V0h-224z', GOLD),
      shape('M-112-128q112 40 224-8V0h-224z', WHITE),
      pill(label.brand, -290, 150, WHITE, colour),
      medallion(label.motif, -186, 67),
      lettering(label.title, -73, 36, darker(colour, 0.15), 190),
      lettering(label.subtitle, -47, 19, INK, 190),
      rect(-112, -6, 224, 6, colour),
      footer(label, -37),
    ),
  );
}

function sack(label: Label): Svg {
  const { colour } = label;
  return group(
    shadow(0, -2, 170),
    body(
      'M-128-316q128 12 256 0l-12 28q26 130 6 258l10 28q-132 8-264 0l10-28q-20-128 6-258z',
      '#FBF6E9',
      repeat(52, (i) => rect(-140, i * 6 - 314, 280, 1, '#EAE2CD')),
      shape('M-140-288h280v44q-140 20-280 0z', colour),
      shape('M-140-92q140-54 280 0V4h-280z', GOLD),
      shape('M-140-84q140-54 280 0V4h-280z', colour),
      repeat(20, (i) => line(`M${i * 12 - 118}-299h7`, SOIL, 1.6)),
      lettering(label.brand, -254, 25, WHITE, 190),
      lettering(label.title, -193, 42, darker(colour, 0.15), 216),
      lettering(label.subtitle, -167, 20, INK, 210),
      medallion(label.motif, -98, 54),
      footer(label, -36),
      line(
        'M-116-288q10 8 14 26M116-288q-10 8-14 26M-122-30q14-4 22-18M122-30q-14-4-22-18',
        '#00000022',
        3,
      ),
    ),
  );
}

/** The wrap-around label of a rigid container, 196 tall. */
function sleeve(label: Label, width: number): Svg {
  return group(
    rect(-130, -210, 260, 196, label.colour),
    rect(-130, -210, 260, 27, darker(label.colour, 0.35)),
    shape('M-130-70l260-40v96h-260z', lighter(label.colour, 0.82)),
    lettering(label.brand, -191, 16, WHITE, width),
    lettering(label.title, -156, 27, WHITE, width),
    lettering(label.subtitle, -135, 17, CREAM, width),
    medallion(label.motif, -88, 34),
    footer(label, -46),
  );
}

function bottle(label: Label): Svg {
  return group(
    shadow(0, 0, 120),
    body(
      'M-30-292h60v16q52 16 52 58V-16Q82 0 64 0H-64q-18 0-18-16V-218q0-42 52-58z',
      PLASTIC,
      sleeve(label, 144),
      line('M-70-228H70', '#00000014', 3),
    ),
    rect(-35, -290, 70, 8, darker(label.colour, 0.3), 3),
    cap(-36, -319, 72, label.colour),
  );
}

function can(label: Label): Svg {
  const plastic = lighter(label.colour, 0.5);
  return group(
    shadow(0, 0, 155),
    line('M-6-256q4-42 36-42h40q26 0 26 58', darker(plastic, 0.1), 22),
    body(
      'M-88-286h52v22H84q30 6 30 40V-18Q114 0 94 0H-94q-20 0-20-18V-226q0-26 26-38z',
      plastic,
      sleeve(label, 196),
      line('M-88-238H88M-88-226H88', '#00000018', 4),
    ),
    cap(-94, -312, 64, darker(label.colour, 0.2)),
  );
}

function jar(label: Label): Svg {
  const tub = body(
    'M-80-240H80v10q20 4 20 22V-16Q100 0 82 0H-82q-18 0-18-16V-208q0-18 20-22z',
    PLASTIC,
    sleeve(label, 176),
  );
  return place(0, 0, 1.15, group(shadow(0, 0, 135), tub, cap(-88, -266, 176, GOLD)));
}

const plantlet = group(
  line('M0 0V-52', '#8DBB4A', 5),
  place(0, -22, 0.95, leaf(DARK_LEAF), -52),
  place(0, -30, 1, leaf(LEAF), 46),
  place(0, -46, 1.15, leaf('#83C74C'), -10),
);

function tray(label: Label): Svg {
  const tag = group(rect(-4, 0, 8, 170, '#C79A5B'), medallion(label.motif, 0, 56));
  return group(
    shadow(0, 0, 195),
    place(0, -254, 1, tag),
    repeat(5, (i) => shape(`M${i * 62 - 153}-64h58l-9 64h-40z`, INK)),
    shape('M-138-104h276l24 38h-324z', IRON),
    repeat(
      4,
      (i) =>
        oval(i * 66 - 99, -95, 25, 6, SOIL) + place(i * 66 - 99, -95, 1.05, plantlet, i * 6 - 9),
    ),
    repeat(
      5,
      (i) =>
        oval(i * 60 - 120, -77, 26, 7, SOIL) + place(i * 60 - 120, -77, 0.8, plantlet, i * 5 - 10),
    ),
    rect(-164, -68, 328, 9, darker(IRON, 0.25), 4),
    rect(-96, -62, 192, 58, label.colour, 8),
    lettering(label.title, -35, 25, WHITE, 172),
    lettering(label.subtitle, -13, 17, CREAM, 172),
  );
}

/** Each stands on the origin and is about 320 tall. */
export const packs = { packet, sack, bottle, can, jar, tray };
export type PackShape = keyof typeof packs;
