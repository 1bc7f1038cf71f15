import type { FastifyInstance } from 'fastify';
import { databaseMemory } from './memory';
import { PaymentsStandIn } from './payments';

interface Providers {
  services: { payments: PaymentsStandIn };
  /** Adds the stand-ins' own routes. Call it before the server listens. */
  mount(app: FastifyInstance): void;
}

/** The stand-ins for the optional providers, for the dev server and the browser journeys. */
export async function createProviders(databaseUrl: string): Promise<Providers> {
  const memory = await databaseMemory(databaseUrl);
  const payments = new PaymentsStandIn(memory);
  return {
    services: { payments },
    mount(app) {
      payments.mount(app);
    },
  };
}
