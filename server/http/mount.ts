import { RefusalReply } from '@halbeej/core/api/refusals';
import type { Route } from '@halbeej/core/api/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Shop } from '../shop';
import type { Caller, Endpoint } from './endpoint';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifySchema {
    /** A multipart body. It is only described, as its handler reads and checks it. */
    form?: z.ZodObject;
  }
}

/** Says who is calling, or refuses them. */
export type Gate = (access: Route['access'], authorization?: string) => Promise<Caller | null>;

function schemaOf(route: Route): FastifySchema {
  const { summary, access, params, query, headers, body, upload, reply } = route;
  const tokens: FastifySchema['security'] = access === 'public' ? [] : [{ bearer: [] }];
  const success = 'file' in reply ? { content: { [reply.file]: { schema: z.file() } } } : reply;
  return {
    summary,
    description: `Access: ${access}.`,
    security: access === 'optional' ? [...tokens, {}] : tokens,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    ...(upload && {
      consumes: ['multipart/form-data'],
      form: z.object({ file: z.file().max(upload.maxBytes), ...upload.fields?.shape }),
    }),
    response: { 200: success, default: RefusalReply },
  };
}

function addRoute(app: FastifyInstance, shop: Shop, gate: Gate, { route, handle }: Endpoint): void {
  app.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route),
    // The caller is checked before the body is read, so strangers cannot make us take uploads.
    onRequest: async (request, reply) => {
      // A browser's cache would keep one buyer's replies for the next person on the phone.
      reply.header('cache-control', request.headers.authorization ? 'no-store' : 'no-cache');
      reply.header('x-content-type-options', 'nosniff');
      request.caller = await gate(route.access, request.headers.authorization);
    },
    handler: (request, reply) => {
      const { caller: user, params, query, headers, body } = request;
      return handle({ shop, user, params, query, headers, body, request, reply });
    },
  });
}

export function mount(app: FastifyInstance, shop: Shop, gate: Gate, endpoints: Endpoint[]): void {
  app.decorateRequest('caller', null);
  for (const endpoint of endpoints) {
    if (!endpoint.route.rawBody) {
      addRoute(app, shop, gate, endpoint);
      continue;
    }
    void app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
      addRoute(scope, shop, gate, endpoint);
    });
  }
}
