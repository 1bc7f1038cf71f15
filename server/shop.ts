import type { Logger } from 'pino';
import type { PushSender } from './notifications/sender';
import type { PaymentProvider } from './payments/provider';
import type { Database } from './platform/database';
import type { SmsSender } from './sms/sender';
import type { UicOperator } from './uic/operator';

/** The outside world, handed in by an entry point. A missing provider switches its feature off. */
export interface Services {
  sms: SmsSender;
  payments?: PaymentProvider;
  uic?: UicOperator;
  push?: PushSender;
  clock: { now(): Date };
}

/** What every route and job works with. */
export interface Shop extends Database {
  services: Services;
  now(): Date;
  log: Logger;
  /** Keys the hashes of codes and the encryption of UIC numbers. */
  secret: string;
  smsPerDay: number;
}
