import type { FastifyInstance } from 'fastify';
import { databaseMemory } from './memory';
import { PaymentsStandIn } from './payments';
import { PushStandIn } from './push';
import { UicStandIn } from './uic';

interface Providers {
  services: { payments: PaymentsStandIn; uic: UicStandIn; push: PushStandIn };
  /** Adds the stand-ins' own routes. Call it before the server listens. */
  mount(app: FastifyInstance): void;
}

/** The stand-ins for the optional providers, for the dev server and the browser journeys. */
export async function createProviders(databaseUrl: string): Promise<Providers> {
  const memory = await databaseMemory(databaseUrl);
  const payments = new PaymentsStandIn(memory);
  const push = new PushStandIn();
  return {
    services: { payments, uic: new UicStandIn(memory), push },
    mount(app) {
      payments.mount(app);
      push.mount(app);
    },
  };
}
