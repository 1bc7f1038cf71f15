import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { place, shape, type Svg } from './svg';

const fontFile = new URL('../../../../mobile/assets/fonts/Mukta-Bold.ttf', import.meta.url);
const font = create(readFileSync(fontFile)) as Font;

/** Text centred on x = 0 and shrunk to fit. It is drawn as outlines, so needs no installed font. */
export function lettering(text: string, y: number, size: number, fill: string, width: number): Svg {
  let pen = 0;
  let outlines = '';
  // Each word is shaped alone, since a line may mix Latin and Devanagari.
  for (const word of text.split(/( )/)) {
    const { glyphs, positions } = font.layout(word);
    positions.forEach(({ xOffset, yOffset, xAdvance }, index) => {
      outlines += place(pen + xOffset, yOffset, 1, shape(glyphs[index]?.path.toSVG() ?? '', fill));
      pen += xAdvance;
    });
  }
  const scale = Math.min(size / font.unitsPerEm, width / pen);
  return `<g transform="translate(${(-pen * scale) / 2} ${y}) scale(${scale} ${-scale})">${outlines}</g>`;
}
