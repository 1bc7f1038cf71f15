import * as z from 'zod';
import { route } from '../api/route';

export const MAX_PICTURE_BYTES = 15 * 1024 * 1024;

/** A picture's address on our server. It holds a hash of the content, so it never goes stale. */
export const PicturePath = z.string().regex(/^\/media\/[\w-]{16}$/);

export function thumbnailOf(picturePath: string): string {
  return `${picturePath}/thumb`;
}

const ByHash = z.object({ hash: z.string().regex(/^[\w-]{16}$/) });

export const mediaRoutes = {
  picture: route({
    method: 'GET',
    path: '/media/:hash',
    access: 'public',
    summary: 'A picture at detail size',
    params: ByHash,
    reply: { file: 'image/webp' },
  }),
  thumbnail: route({
    method: 'GET',
    path: '/media/:hash/thumb',
    access: 'public',
    summary: 'A picture at card size',
    params: ByHash,
    reply: { file: 'image/webp' },
  }),
  upload: route({
    method: 'POST',
    path: '/staff/media',
    access: 'staff',
    summary: 'Store a picture',
    upload: { maxBytes: MAX_PICTURE_BYTES },
    reply: z.object({ path: z.string() }),
  }),
};
