import { hitch, panel, pulley, vents, wheel } from './parts';
import {
  darker,
  disc,
  GOLD,
  group,
  INK,
  IRON,
  line,
  place,
  rect,
  repeat,
  shape,
  STEEL,
  type Svg,
  WHITE,
} from './svg';

const STRAW = '#E6B74E';

export function rotavator(colour: string): Svg {
  return group(
    hitch(-122, colour),
    line('M-150-42h300', INK, 13),
    repeat(9, (i) =>
      line(
        `M${i * 32 - 128}-72v50q0 16 ${i % 2 ? 14 : -14} 18`,
        i % 2 ? IRON : darker(STEEL, 0.2),
        9,
      ),
    ),
    line('M0-140h146', INK, 11),
    panel(-28, -162, 56, 44, IRON),
    disc(0, -140, 10, GOLD),
    panel(-156, -124, 312, 66, colour, 14),
    rect(-140, -98, 280, 10, WHITE),
    panel(-168, -128, 20, 112, IRON),
    panel(138, -158, 32, 142, darker(colour, 0.2), 14),
  );
}

export function cultivator(colour: string): Svg {
  const tine = (steel: string): Svg =>
    group(
      line('M0-110q22 46 2 84', steel, 9),
      shape('M-8-34h20L0 2z', darker(STEEL, 0.15)),
      repeat(5, (i) => line(`M-6 ${i * 7 - 104}l20-3`, GOLD, 4)),
    );
  return group(
    repeat(4, (i) => place(i * 72 - 110, -26, 1, tine(INK))),
    hitch(-146, colour),
    panel(-134, -152, 268, 18, darker(colour, 0.2), 4),
    line('M-128-144l-28 28M128-144l28 28M-46-144l-8 28M46-144l8 28', darker(colour, 0.3), 11),
    repeat(5, (i) => place(i * 72 - 146, 0, 1, tine(IRON))),
    panel(-166, -126, 332, 21, colour, 4),
  );
}

export function seedDrill(colour: string): Svg {
  const tyre = (x: number): Svg =>
    rect(x, -104, 24, 104, INK, 11) + repeat(8, (i) => rect(x + 3, i * 11 - 93, 18, 3, IRON));
  return group(
    line('M-120-160v96M120-160v96M-160-54h320', IRON, 9),
    repeat(9, (i) =>
      group(
        line(`M${i * 26 - 104}-150q0 40 ${i * 4 - 16} 76`, darker(STEEL, 0.1), 7),
        line(`M${i * 30 - 120}-66v44`, INK, 7),
        shape(`M${i * 30 - 128}-26h16l-8 26z`, IRON),
      ),
    ),
    panel(-142, -80, 284, 19, colour, 4),
    shape('M-142-214h284l-18 70h-248z', colour),
    shape('M-128-160h256l-4 16h-248z', darker(colour, 0.22)),
    rect(-110, -192, 220, 11, WHITE, 5),
    panel(-150, -230, 300, 20, GOLD),
    tyre(-172),
    tyre(148),
  );
}

export function thresher(colour: string): Svg {
  return group(
    line('M110-130v-70q0-28 44-28', darker(colour, 0.25), 26),
    line('M130-56H-166M-130-56v52m-10 0h20', IRON, 9),
    shape('M-142-232h104l-14 62h-56z', GOLD),
    rect(-148, -238, 116, 10, darker(GOLD, 0.2), 4),
    panel(-116, -180, 250, 118, colour, 16),
    rect(-116, -104, 250, 8, WHITE),
    vents(66, -160, 50, 5),
    line('M-54-172L30-146v38L-54-84', INK, 5),
    pulley(-56, -128, 46, '#CF3327'),
    pulley(30, -127, 21, STEEL),
    line('M122-80l24 24', IRON, 16),
    line('M150-46v24', STRAW, 6),
    shape('M112 0q38-56 72 0z', STRAW),
    wheel(40, 39),
  );
}

export function baler(colour: string): Svg {
  return group(
    disc(128, -50, 50, STRAW),
    line(
      'M128-50a7 7 0 0 1 12 6 17 17 0 0 1-32-8 26 26 0 0 1 50-4 34 34 0 0 1-66 20',
      darker(STRAW, 0.22),
      4,
    ),
    line('M-90-70l-80 20', IRON, 11),
    repeat(6, (i) => line(`M${i * 12 - 122}-46q-10 20-2 38`, IRON, 3)),
    panel(-112, -204, 196, 160, colour, 52),
    pulley(-14, -130, 44, GOLD),
    vents(42, -150, 28, 5),
    rect(-112, -134, 48, 9, WHITE),
    wheel(6, 38),
  );
}

export function leveller(colour: string): Svg {
  return group(
    line('M-146-196l-26 192M-146-196l26 192M-146-196V-10', darker(GOLD, 0.2), 5),
    panel(-162, -232, 32, 38, GOLD),
    repeat(8, (i) => line(`M${i * 19 - 122}-220h10`, '#E02020', 3)),
    line('M40-100v-110', IRON, 8),
    panel(27, -242, 26, 44, INK),
    disc(40, -220, 6, '#E02020'),
    line('M-40-70l-56 22M100-80l44 46', IRON, 11),
    wheel(144, 31),
    panel(-50, -108, 160, 96, colour),
    repeat(3, (i) => rect(i * 52 - 26, -98, 8, 80, darker(colour, 0.22))),
    shape('M-50-18h160l-6 18H-66z', STEEL),
  );
}

export function boomSprayer(colour: string): Svg {
  return group(
    repeat(8, (i) => shape(`M${i * 46 - 161}-84l-24 80h48z`, '#D6F1FFBB')),
    rect(-22, -236, 44, 18, INK, 5),
    panel(-76, -222, 152, 112, GOLD, 30),
    line('M-50-222v120M50-222v120', colour, 9),
    line(
      'M-172-92h344L76-124H-76zM-124-106l16 14 32-32 30 32L0-124l46 32 30-32 32 32 16-14',
      colour,
      6,
    ),
    repeat(8, (i) => rect(i * 46 - 166, -92, 10, 13, INK, 3)),
  );
}
