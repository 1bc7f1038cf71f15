export type ChargeStatus =
  { state: 'pending' | 'failed' } | { state: 'captured'; chargeId: string; amountPaise: number };

export interface RefundRequest {
  refundId: string;
  chargeId: string;
  amountPaise: number;
}

/** `failed` must be final, since staff may then pay another way. When in doubt, throw. */
export interface RefundStatus {
  state: 'pending' | 'processed' | 'failed';
  reference?: string;
}

export interface PaymentProvider {
  /** `sheet` is passed, unread, to the app's `PaymentGateway`. */
  create(payment: {
    paymentId: string;
    amountPaise: number;
  }): Promise<{ reference: string; sheet: Record<string, string> }>;
  status(reference: string): Promise<ChargeStatus>;
  /** Asking again with the same `refundId` must report on the first refund, not make a second. */
  refund(request: RefundRequest): Promise<RefundStatus>;
  /** Checks the signature, and gives null when it is wrong. */
  readWebhook(
    body: Buffer,
    headers: Record<string, string | string[] | undefined>,
  ): Promise<{ eventId: string; reference: string } | null>;
}
