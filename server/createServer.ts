import type { FastifyInstance } from 'fastify';
import { run, type Runner } from 'graphile-worker';
import type { Logger } from 'pino';
import { admit } from './accounts/sessions';
import { createHttpApp } from './http/app';
import { applyLimits, type Limits } from './http/limits';
import { mount } from './http/mount';
import { serveWebApp } from './http/webApp';
import { openDatabase } from './platform/database';
import { withDeadlines } from './platform/deadlines';
import { JOB_CONNECTIONS, workerOptions } from './platform/worker';
import type { Services, Shop } from './shop';
import { endpoints, jobs } from './subjects';

export interface ServerOptions {
  databaseUrl: string;
  secret: string;
  smsPerDay: number;
  log: Logger;
  /** The folder of the app's web export, when this server is to serve it. */
  webRoot?: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  limits?: Limits;
}

export interface Server {
  app: FastifyInstance;
  shop: Shop;
  startJobs(): Promise<void>;
  close(): Promise<void>;
}

/** The whole server, on a database that is already migrated. Entry points hand in the services. */
export async function createServer(options: ServerOptions, services: Services): Promise<Server> {
  const { databaseUrl, secret, smsPerDay, log, webRoot, trustProxy, limits } = options;
  const shop: Shop = {
    ...openDatabase(databaseUrl, log),
    services: withDeadlines(services),
    now: () => services.clock.now(),
    log,
    secret,
    smsPerDay,
  };

  const app = await createHttpApp(log, trustProxy);
  if (limits) await applyLimits(app, shop.pool, limits);
  if (webRoot) await serveWebApp(app, webRoot);
  mount(app, shop, (access, authorization) => admit(shop, access, authorization), endpoints);

  // In the requests' queue for connections, a rush would hold up delivery codes for minutes.
  const backOffice: Shop = { ...shop, ...openDatabase(databaseUrl, log, JOB_CONNECTIONS) };
  let runner: Runner | undefined;
  return {
    app,
    shop,
    async startJobs() {
      runner = await run(workerOptions(backOffice, jobs));
    },
    async close() {
      await Promise.all([app.close(), runner?.stop()]);
      await Promise.all([shop.pool.end(), backOffice.pool.end()]);
    },
  };
}
