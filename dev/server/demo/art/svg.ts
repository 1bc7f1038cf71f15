/** A piece of SVG markup. */
export type Svg = string;

export const WHITE = '#FFFFFF';
export const INK = '#26302B';
export const GOLD = '#FFCA28';
export const LEAF = '#5DAE3C';
export const DARK_LEAF = '#2F7F35';
export const SOIL = '#6C3B1C';
export const STEEL = '#B4BEC4';
export const IRON = '#48535A';

export function rect(x: number, y: number, w: number, h: number, fill: string, radius = 0): Svg {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string, turn = 0): Svg {
  return place(x, y, 1, `<ellipse rx="${rx}" ry="${ry}" fill="${fill}"/>`, turn);
}

export function disc(x: number, y: number, radius: number, fill: string): Svg {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): Svg {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number): Svg {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function group(...parts: Svg[]): Svg {
  return parts.join('');
}

export function place(x: number, y: number, scale: number, art: Svg, turn = 0): Svg {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${art}</g>`;
}

export function turned(degrees: number, art: Svg): Svg {
  return place(0, 0, 1, art, degrees);
}

export function repeat(count: number, draw: (index: number) => Svg): Svg {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

let clips = 0;

export function inside(outline: string, ...parts: Svg[]): Svg {
  const id = `clip${clips++}`;
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">${group(...parts)}</g>`;
}

function mix(colour: string, target: number, share: number): string {
  return colour.replace(/\w\w/g, (channel) =>
    Math.round(parseInt(channel, 16) * (1 - share) + target * share)
      .toString(16)
      .padStart(2, '0'),
  );
}

export const lighter = (colour: string, share: number): string => mix(colour, 255, share);
export const darker = (colour: string, share: number): string => mix(colour, 0, share);

/** Light and shadow are gradients, which cost far less to draw than blur filters. */
export const gradients: Svg = `
  <linearGradient id="sheen">
    <stop stop-opacity=".16"/><stop offset=".09" stop-opacity="0"/>
    <stop offset=".09" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".17" stop-color="#fff" stop-opacity=".24"/>
    <stop offset=".36" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".7" stop-opacity="0"/><stop offset="1" stop-opacity=".24"/>
  </linearGradient>
  <radialGradient id="shadow"><stop stop-opacity=".42"/><stop offset="1" stop-opacity="0"/></radialGradient>`;

export const SHEEN = 'url(#sheen)';

export function shadow(x: number, y: number, halfWidth: number): Svg {
  return oval(x, y, halfWidth, 14, 'url(#shadow)');
}
