import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MINUTE } from '@halbeej/core/values/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { Refusal } from '../platform/refusal';
import { sendError } from './errors';
import { allowEmptyBody, forgivingValidator } from './plainRequests';
import { RequestLog } from './requestLog';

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
  // Parsing drops every field that the contract does not name, so a spare column cannot leak.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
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
  await app.register(etag, { weak: true });
  await app.register(compress, { globalDecompression: false });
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
