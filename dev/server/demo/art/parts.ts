import {
  darker,
  disc,
  group,
  INK,
  IRON,
  lighter,
  line,
  place,
  rect,
  repeat,
  STEEL,
  type Svg,
  turned,
} from './svg';

export function wheel(x: number, radius: number, rim = '#F1EBDA'): Svg {
  const unit = group(
    repeat(20, (i) => turned(i * 18, rect(-4, -50, 8, 10, INK, 2))),
    disc(0, 0, 46, INK),
    disc(0, 0, 37, lighter(INK, 0.1)),
    disc(0, 0, 29, rim),
    disc(0, 0, 23, darker(rim, 0.14)),
    disc(0, 0, 8, IRON),
    repeat(6, (i) => turned(i * 60, disc(0, 15, 2.2, IRON))),
  );
  return place(x, -radius, radius / 50, unit);
}

/** A painted box, lit from above. */
export function panel(x: number, y: number, w: number, h: number, colour: string, radius = 7): Svg {
  return group(
    rect(x, y, w, h, darker(colour, 0.22), radius),
    rect(x, y, w, h * 0.82, colour, radius),
    rect(x + radius, y + 4, w - radius * 2, 4, lighter(colour, 0.35), 2),
  );
}

export function vents(x: number, y: number, width: number, count: number): Svg {
  return repeat(count, (i) => rect(x, y + i * 8, width, 3.5, '#00000066', 2));
}

export function pulley(x: number, y: number, radius: number, colour: string): Svg {
  const holes = repeat(6, (i) => turned(i * 60, disc(0, radius * 0.52, radius * 0.15, INK)));
  return place(
    x,
    y,
    1,
    group(
      disc(0, 0, radius, INK),
      disc(0, 0, radius * 0.88, colour),
      holes,
      disc(0, 0, radius * 0.18, STEEL),
    ),
  );
}

/** A small petrol engine under its tank, centred on the origin. */
export function engine(colour: string): Svg {
  return group(
    panel(-56, -32, 112, 84, IRON),
    vents(26, -18, 24, 7),
    rect(-14, -80, 28, 12, INK, 4),
    panel(-62, -70, 124, 42, colour, 14),
    pulley(-16, 12, 35, colour),
  );
}

/** The three-point hitch of an implement, rising from its frame at `y`. */
export function hitch(y: number, colour: string): Svg {
  return place(
    0,
    y,
    1,
    group(
      line('M-110 0L0-72 110 0', IRON, 5),
      line('M-52 0L-8-84H8L52 0M-30-38h60', darker(colour, 0.18), 12),
      disc(0, -84, 12, IRON),
      disc(0, -84, 5, STEEL),
    ),
  );
}
