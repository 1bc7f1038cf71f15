import type { ServerOptions } from '@halbeej/server/createServer';
import type { Services } from '@halbeej/server/shop';
import { afterAll, afterEach, inject } from 'vitest';
import { createScratchDatabase } from './databases';
import { startTestServer } from './server';

/** A server on its own empty database, for one test file: `const server = await emptyShop()`. */
export async function emptyShop(services?: Partial<Services>, options?: Partial<ServerOptions>) {
  const database = await createScratchDatabase(inject('template'));
  const server = await startTestServer(database.url, services, options);
  afterEach(() => server.clock.reset());
  afterAll(async () => {
    await server.close();
    await database.drop();
  });
  return server;
}
