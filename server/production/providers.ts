import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Services } from '../shop';
import { Mistake } from './mistake';

type Providers = Pick<Services, 'payments' | 'uic' | 'push'>;

const methods: { [Name in keyof Providers]-?: (keyof NonNullable<Providers[Name]>)[] } = {
  payments: ['create', 'status', 'refund', 'readWebhook'],
  uic: ['balance', 'credit'],
  push: ['send'],
};

/** Loads the operator's module, so that a missing method stops the start and not a refund. */
export async function loadProviders(path: string | undefined): Promise<Providers> {
  if (!path) return {};
  const exported = await import(pathToFileURL(resolve(path)).href).catch((error: Error) => {
    throw new Mistake(`PROVIDERS_MODULE could not be loaded: ${error.message}`);
  });
  const given = Object.entries(methods).filter(([name]) => exported[name]);
  if (given.length === 0)
    throw new Mistake('PROVIDERS_MODULE exports none of payments, uic and push');
  const lacking = given.flatMap(([name, needed]) =>
    needed
      .filter((method) => typeof exported[name][method] !== 'function')
      .map((method) => `${name}.${method}`),
  );
  if (lacking.length > 0) throw new Mistake(`PROVIDERS_MODULE lacks ${lacking.join(', ')}`);
  return { payments: exported.payments, uic: exported.uic, push: exported.push };
}
