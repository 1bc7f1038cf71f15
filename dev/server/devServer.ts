import { Phone } from '@halbeej/core/accounts/api';
import { createServer, type Server } from '@halbeej/server/createServer';
import { createLog } from '@halbeej/server/platform/log';
import { Refusal } from '@halbeej/server/platform/refusal';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { ClockStandIn } from './standIns/clock';
import { createProviders } from './standIns/providers';
import { SmsStandIn } from './standIns/sms';

export const DEV_SECRET = 'a secret for development only';

const loopback = /^(127\.|::1$|::ffff:127\.)/;

function serveInbox(app: FastifyInstance, sms: SmsStandIn): void {
  app.get<{ Querystring: { phone: string } }>(
    '/dev/sms',
    { schema: { hide: true, querystring: z.object({ phone: Phone }) } },
    async ({ ip, query }, reply) => {
      if (!loopback.test(ip)) throw new Refusal('not_found');
      // Otherwise any site open in the developer's browser could read the codes.
      reply.removeHeader('access-control-allow-origin');
      return { items: sms.sentTo(query.phone).map(({ text, variables }) => ({ text, variables })) };
    },
  );
}

/** The real server on stand-ins. It has no request-rate limits, as all calls share one address. */
export async function createDevServer(
  databaseUrl: string,
  sms: SmsStandIn = new SmsStandIn(),
): Promise<Server> {
  const providers = await createProviders(databaseUrl);
  const server = await createServer(
    { databaseUrl, secret: DEV_SECRET, smsPerDay: 1_000_000, log: createLog('warn') },
    { sms, clock: new ClockStandIn(), ...providers.services },
  );
  providers.mount(server.app);
  serveInbox(server.app, sms);
  return server;
}
