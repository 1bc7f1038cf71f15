import { SECOND } from '@halbeej/core/values/time';
import pTimeout from 'p-timeout';
import type { Services } from '../shop';

// Two calls in a row must still leave a 2G phone its answer within the app's 15 seconds.
const DEADLINE = 6 * SECOND;

function withDeadline<Provider extends object>(provider: Provider): Provider {
  return new Proxy({} as Provider, {
    get:
      (_, method) =>
      async (...input: unknown[]) => {
        const call = provider[method as keyof Provider] as (...input: unknown[]) => unknown;
        return pTimeout(Promise.resolve(call.apply(provider, input)), { milliseconds: DEADLINE });
      },
  });
}

/** A provider that hangs becomes one that throws, which every caller already handles. */
export function withDeadlines({ sms, payments, uic, push, clock }: Services): Services {
  return {
    sms: withDeadline(sms),
    payments: payments && withDeadline(payments),
    uic: uic && withDeadline(uic),
    push: push && withDeadline(push),
    clock,
  };
}
