import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../platform/refusal';

// API routes have no prefix, so the app's own `/cart` and `/orders` need one.
const BASE = '/app';

/** Serves the app's web export, for staff at a desk and for deleting an account from a browser. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect(`${BASE}/`));
  await app.register(
    async (pages) => {
      // Only pages get these headers: on API replies they would protect nothing and cost 700 bytes.
      await pages.register(helmet, {
        contentSecurityPolicy: {
          directives: {
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'data:', 'blob:'],
            upgradeInsecureRequests: null,
          },
        },
      });
      await pages.register(staticFiles, {
        root,
        cacheControl: false,
        // Every exported file but the page itself has a hash in its name.
        setHeaders: (reply, path) => {
          const isPage = path.endsWith('.html');
          reply.header(
            'cache-control',
            isPage ? 'no-cache' : 'public, max-age=31536000, immutable',
          );
        },
      });
      pages.setNotFoundHandler((request, reply) => {
        if (/\.\w+$/.test(request.url.split('?')[0] ?? '')) throw new Refusal('not_found');
        return reply.status(200).sendFile('index.html');
      });
    },
    { prefix: BASE },
  );
}
