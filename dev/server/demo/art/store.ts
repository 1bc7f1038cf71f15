import { storePicture } from '@halbeej/server/media/pictures';
import type { Db } from '@halbeej/server/platform/database';
import sharp from 'sharp';
import { emojiIn } from './emoji';
import { gradients, type Svg } from './svg';

const PIXELS_PER_UNIT = 1.6;

export interface Drawing {
  width: number;
  height: number;
  art: Svg;
}

/** Stores a drawing just as a staff upload is stored, and gives its address. */
export async function storeDrawing(db: Db, { width, height, art }: Drawing): Promise<string> {
  const size = `width="${width * PIXELS_PER_UNIT}" height="${height * PIXELS_PER_UNIT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}"><defs>${gradients}${await emojiIn(art)}</defs>${art}</svg>`;
  const file = await sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
  return storePicture(db, file);
}
