import { MAX_PICTURE_BYTES, mediaRoutes } from '@halbeej/core/media/api';
import type { FastifyReply } from 'fastify';
import { serve, type Subject } from '../http/endpoint';
import { readUpload } from '../http/upload';
import { readPicture, storePicture } from './pictures';

function cachedForever(reply: FastifyReply, picture: Buffer): Buffer {
  reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
  return picture;
}

export const mediaSubject: Subject = {
  endpoints: [
    serve(mediaRoutes.picture, async ({ shop, params, reply }) =>
      cachedForever(reply, await readPicture(shop.db, params.hash, 'detail')),
    ),
    serve(mediaRoutes.thumbnail, async ({ shop, params, reply }) =>
      cachedForever(reply, await readPicture(shop.db, params.hash, 'thumbnail')),
    ),
    serve(mediaRoutes.upload, async ({ shop, request }) => {
      const { bytes } = await readUpload(request, MAX_PICTURE_BYTES);
      return { path: await storePicture(shop.db, bytes) };
    }),
  ],
};
