import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { Svg } from './svg';

// Fluent Emoji is © Microsoft Corporation, under the MIT licence.
const iconsFile = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');

interface IconSet {
  icons: Record<string, { body: string }>;
}

const wanted = new Set<string>();
let bitmaps: Promise<{ name: string; image: Svg }[]> | undefined;

/** Declares an emoji, 100 wide and centred on the origin. Call it as a module loads. */
export function emoji(name: string): Svg {
  wanted.add(name);
  return `<use href="#${name}"/>`;
}

/** The emoji are full of slow filters, so each is drawn once and reused as a bitmap. */
function drawWanted(): NonNullable<typeof bitmaps> {
  const { icons } = JSON.parse(readFileSync(iconsFile, 'utf8')) as IconSet;
  return Promise.all(
    [...wanted].map(async (name) => {
      const icon = icons[name];
      if (!icon) throw new Error(`Fluent Emoji has no "${name}"`);
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 32 32">${icon.body}</svg>`;
      const png = (await sharp(Buffer.from(svg)).png().toBuffer()).toString('base64');
      const image = `<image id="${name}" x="-50" y="-50" width="100" height="100" href="data:image/png;base64,${png}"/>`;
      return { name, image };
    }),
  );
}

/** The definitions of the emoji that a drawing uses. */
export async function emojiIn(art: Svg): Promise<Svg> {
  bitmaps ??= drawWanted();
  return (await bitmaps)
    .filter(({ name }) => art.includes(`"#${name}"`))
    .map(({ image }) => image)
    .join('');
}
