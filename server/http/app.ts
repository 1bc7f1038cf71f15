import { hash, randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MINUTE } from '@halbeej/core/values/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { Refusal } from '../platform/refusal';
import { sendError } from './errors';
import { allowEmptyBody, forgivingValidator } from './plainRequests';
import { RequestLog } from './requestLog';

/** Parsing drops every field that the contract does not name, so a spare column cannot leak. */
function serializerFor(schema: z.ZodType): (reply: unknown) => string {
  // Compiled on first use, since compiling every route's would slow the start.
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

/** Fastify with everything that does not depend on a subject. */
export async function createHttpApp(
  log: FastifyBaseLogger,
  trustProxy?: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    frameworkErrors: sendError,
    trustProxy,
    // Long enough for a large spreadsheet on a slow link.
    requestTimeout: 10 * MINUTE,
    // Requests on open connections are finished during a shutdown, since the database closes last.
    return503OnClosing: false,
  });

  app.addHook('onRequest', allowEmptyBody);
  app.setValidatorCompiler(forgivingValidator);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  // A connection that was busy when the shutdown began would stay open, and hold it up, for 72 s.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  // Tokens travel in a header, never a cookie, so another origin gains nothing by calling us.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date', 'etag', 'content-disposition'],
    maxAge: 86_400,
  });
  // Encoded once here, and not again for its tag, its length and the socket.
  app.addHook('onSend', (_request, _reply, payload, done) => {
    done(null, typeof payload === 'string' ? Buffer.from(payload) : payload);
  });
  await app.register(etag, { weak: true, hashFn: (payload) => hash('sha1', payload, 'base64') });
  // Up to this size, setting up a stream costs more than compressing on the spot.
  await app.register(compress, { globalDecompression: false, syncThreshold: 32 * 1024 });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'HalBeej API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema: { form, ...schema } = {}, ...route }) =>
      jsonSchemaTransform({ ...route, schema: { body: form, ...schema } }),
  });
  return app;
}
