import rateLimit from '@fastify/rate-limit';
import underPressure from '@fastify/under-pressure';
import { accountRoutes } from '@halbeej/core/accounts/api';
import { HOUR, MINUTE, SECOND } from '@halbeej/core/values/time';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Refusal } from '../platform/refusal';

/** What one network address may ask of one server process. A whole village can share an address. */
export interface Limits {
  requestsPerMinute: number;
  codesPerHour: number;
}

const LONGEST_DATABASE_QUEUE = 1000;

/** Refuses an address that asks too much, and everyone once work is queueing faster than it ends. */
export async function applyLimits(app: FastifyInstance, pool: Pool, limits: Limits): Promise<void> {
  await app.register(underPressure, { maxEventLoopDelay: SECOND, sampleInterval: 5 * SECOND });
  // The plugin's own hook would run after the access check, and never count a wrong token.
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({ max: limits.requestsPerMinute, timeWindow: MINUTE });
  const countCode = app.createRateLimit({ max: limits.codesPerHour, timeWindow: HOUR });

  app.addHook('onRequest', async (request, reply) => {
    if (pool.waitingCount > LONGEST_DATABASE_QUEUE) throw new Refusal('busy');
    const wantsCode =
      request.method === 'POST' && request.routeOptions.url === accountRoutes.requestCode.path;
    const count = await (wantsCode ? countCode : countRequest)(request);
    if (count.isAllowed || !count.isExceeded) return;
    reply.header('retry-after', count.ttlInSeconds);
    throw new Refusal('too_often');
  });
}
