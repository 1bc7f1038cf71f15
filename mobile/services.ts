import type { NoticeKind } from '@halbeej/core/notifications/kinds';
import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import type { PaymentSheet } from '@halbeej/core/payments/api';

export type PaymentOutcome = 'success' | 'failed' | 'cancelled';

export interface PaymentGateway {
  /**
   * Opens the provider's sheet for an order or a recharge. The outcome is only a report: the
   * server asks the provider before it believes that money arrived.
   */
  pay(orderId: string, method: OnlineMethod): Promise<PaymentOutcome>;
}

export interface NotifierMessage {
  about: { kind: NoticeKind; id: string };
  /** True when the person tapped the notification, false when it only arrived. */
  opened: boolean;
}

export interface Notifier {
  /** Called on each return to the app, so it must prompt at most once a run, and then only report. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** The token by which the server's push sender reaches this phone. Give each person a new one. */
  registerDevice(): Promise<string>;
  /** Gives the function that stops listening. */
  onMessage(handler: (message: NotifierMessage) => void): () => void;
}

/** The outside world, handed in by an entry point. A missing service hides its feature. */
export interface Services {
  apiUrl: string;
  /** `loadSheet` gives what the provider's sheet needs for an order or a recharge. */
  payments?: (loadSheet: (id: string) => Promise<PaymentSheet>) => PaymentGateway;
  notifier?: Notifier;
  clock: { now(): Date };
}
