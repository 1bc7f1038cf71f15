import { panel, pulley, vents, wheel } from './parts';
import {
  darker,
  disc,
  GOLD,
  group,
  INK,
  IRON,
  lighter,
  line,
  oval,
  place,
  rect,
  repeat,
  shape,
  STEEL,
  type Svg,
  turned,
  WHITE,
} from './svg';

export function tractor(colour: string): Svg {
  return group(
    line('M-98-140v-76q0-10 10-14', INK, 7),
    rect(-106, -200, 16, 42, IRON, 6),
    line('M140-140l-6-106M30-150l8-96', IRON, 6),
    shape('M14-244q4-18 26-18h96q20 0 22 18z', colour),
    rect(12, -247, 148, 6, darker(colour, 0.3), 3),
    rect(-150, -92, 230, 40, INK, 6),
    panel(-112, -102, 92, 42, IRON),
    vents(-100, -88, 44, 3),
    panel(-172, -82, 28, 32, IRON),
    line('M0-140l20-30M6-180l30 18', INK, 6),
    line('M70-152h40l10-40', INK, 14),
    shape('M-158-86v-38q0-20 24-22L4-154l14 66-30-12h-100l-8 14z', colour),
    line('M-138-139L-2-147', lighter(colour, 0.4), 4),
    shape('M-116-126L6-130l2 11-128 2z', WHITE),
    vents(-154, -112, 26, 3),
    rect(-161, -131, 20, 13, '#FFF1B0', 5),
    rect(-22, -54, 48, 7, STEEL, 3),
    shape('M4-72a86 86 0 0 1 164-36l-14 6-66 30z', darker(colour, 0.12)),
    wheel(90, 73),
    wheel(-112, 44),
  );
}

export function combine(colour: string): Svg {
  const reel = repeat(6, (i) => turned(i * 60, line('M0 0V-36L31-18M0-36l-5-9', GOLD, 4)));
  return group(
    line('M50-186l108-40 10 12', darker(colour, 0.3), 13),
    shape('M0-170l-8-34h108l-10 34z', darker(colour, 0.2)),
    shape('M2-204q42-30 88 0z', '#EDB63E'),
    panel(-40, -172, 204, 122, colour, 14),
    rect(-30, -128, 194, 10, WHITE),
    vents(96, -158, 50, 3),
    pulley(62, -92, 19, STEEL),
    pulley(104, -96, 13, STEEL),
    shape('M-86-104l8-98h66v98z', INK),
    shape('M-78-124l6-70h52v70z', '#BDE4F4'),
    line('M-64-146l22-36', WHITE, 5),
    panel(-90, -214, 88, 16, colour),
    panel(-88, -112, 80, 38, colour),
    line('M-60-78l-58 46', IRON, 28),
    shape('M-182-4l34-18 22-38h28v56z', darker(colour, 0.2)),
    place(-142, -56, 1, reel + disc(0, 0, 7, INK)),
    wheel(-22, 52, GOLD),
    wheel(122, 33, GOLD),
  );
}

export function trolley(colour: string): Svg {
  const bag = (x: number, y: number): Svg => panel(x, y, 76, 38, '#DDBB82', 17);
  return group(
    repeat(2, (i) => bag(i * 78 - 46, -226)),
    repeat(3, (i) => bag(i * 78 - 86, -196)),
    line('M140-70H-100l-66 18M-128-60v56m-10 0h20', IRON, 10),
    disc(-168, -52, 10, INK),
    panel(-104, -166, 268, 92, colour),
    repeat(6, (i) => rect(i * 51 - 102, -162, 9, 86, darker(colour, 0.25))),
    repeat(5, (i) => place(i * 51 - 72, -126, 1, rect(-8, -8, 16, 16, GOLD, 2), 45)),
    rect(-110, -170, 280, 10, darker(colour, 0.35), 4),
    wheel(52, 47),
  );
}

export function drone(colour: string): Svg {
  const rotor = (x: number, y: number): Svg =>
    group(
      oval(x, y - 20, 56, 8, '#26302B33'),
      line(`M${x - 44} ${y - 21}l88 2`, INK, 3),
      rect(x - 10, y - 18, 20, 26, colour, 5),
    );
  const spray = (x: number): Svg =>
    group(shape(`M${x}-150l-46 130h92z`, '#FFFFFF88'), line(`M${x}-190v40`, IRON, 5));
  return group(
    spray(-122),
    spray(122),
    line('M-70-232L0-200l70-32M-122-190L0-200l122 10', INK, 9),
    rotor(-70, -232),
    rotor(70, -232),
    rotor(-122, -190),
    rotor(122, -190),
    line('M-34-190l-22 84h-16M34-190l22 84h16', IRON, 6),
    panel(-32, -186, 64, 60, WHITE, 16),
    panel(-48, -222, 96, 42, colour, 20),
    disc(0, -198, 8, INK),
  );
}
