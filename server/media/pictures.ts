import { hash as digest } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Sharp } from 'sharp';
import type { Db } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { pictures } from './tables';

type Size = 'thumbnail' | 'detail';

const THUMBNAIL_MAX_BYTES = 12_000;
const formats = ['jpeg', 'png', 'webp', 'heif', 'gif'];

function toWebp(upright: Sharp, side: number, quality: number): Promise<Buffer> {
  return upright
    .clone()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
}

/** A busy photograph gives up detail until it fits a 2G link. */
async function toThumbnail(upright: Sharp, side = 320, quality = 72): Promise<Buffer> {
  const thumbnail = await toWebp(upright, side, quality);
  if (thumbnail.length <= THUMBNAIL_MAX_BYTES) return thumbnail;
  return toThumbnail(upright, Math.round(side * 0.85), Math.max(quality - 15, 30));
}

async function toSizes(file: Buffer): Promise<Record<Size, Buffer>> {
  // Loaded on first use: most server processes never see an upload.
  const { default: sharp } = await import('sharp');
  try {
    // By default a mere warning fails, and Samsung's cameras write JPEGs that raise one.
    const upright = sharp(file, { autoOrient: true, failOn: 'error' });
    if (!formats.includes((await upright.metadata()).format)) throw new Error('Not a photograph');
    return { thumbnail: await toThumbnail(upright), detail: await toWebp(upright, 800, 72) };
  } catch {
    throw new Refusal('not_a_picture');
  }
}

/** Stores a picture upright, resized and without its metadata, and gives its address. */
export async function storePicture(db: Db, file: Buffer): Promise<string> {
  const sizes = await toSizes(file);
  const hash = digest('sha256', sizes.detail, 'base64url').slice(0, 16);
  await db
    .insert(pictures)
    .values({ hash, ...sizes })
    .onConflictDoNothing();
  return `/media/${hash}`;
}

export async function readPicture(db: Db, hash: string, size: Size): Promise<Buffer> {
  const rows = await db
    .select({ bytes: pictures[size] })
    .from(pictures)
    .where(eq(pictures.hash, hash));
  return found(rows).bytes;
}
