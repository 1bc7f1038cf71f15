import { DEV_SECRET } from '@halbeej/dev-server/devServer';
import { createProviders } from '@halbeej/dev-server/standIns/providers';
import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { join } from 'node:path';
import { createScratchDatabase } from './databases';
import { type Phone, phoneOn } from './phone';
import { startTestServer } from './server';

const webRoot = join(import.meta.dirname, '../../dev/mobile/dist');

async function startShop(databaseUrl: string) {
  const { services, mount } = await createProviders(databaseUrl);
  const server = await startTestServer(databaseUrl, services, { webRoot, secret: DEV_SECRET });
  mount(server.app);
  // The app sets its clock by this header, so it has to follow a clock that a journey moves.
  server.app.addHook('onRequest', async (_, reply) => {
    reply.header('date', server.clock.now().toUTCString());
  });
  const origin = await server.app.listen({ port: 0, host: '127.0.0.1' });
  await server.startJobs();
  return { ...server, ...services, origin };
}

export type JourneyServer = Awaited<ReturnType<typeof startShop>>;

interface Fixtures {
  /** Which shop a journey starts from: `test.use({ shop: 'empty' })`. */
  shop: 'demo' | 'empty';
  /** The real server on a database of its own, with its jobs running and its stand-ins at hand. */
  server: JourneyServer;
  /** The app in `page`. */
  app: Phone;
  /** The app on somebody else's phone. */
  anotherPhone(options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  shop: ['demo', { option: true }],

  server: async ({ shop }, use) => {
    const database = await createScratchDatabase(JSON.parse(process.env.JOURNEY_TEMPLATES!)[shop]);
    const server = await startShop(database.url);
    await use(server);
    server.app.server.closeAllConnections();
    await server.close();
    await database.drop();
  },

  baseURL: ({ server }, use) => use(server.origin),

  app: [
    async ({ page, server }, use) => {
      const phone = await phoneOn(page, server);
      await use(phone);
      expect(phone.faults).toEqual([]);
    },
    { auto: true },
  ],

  anotherPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      const phone = await phoneOn(await context.newPage(), server);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export { expect };
