import { createHmac } from 'node:crypto';
import { paymentRoutes } from '@halbeej/core/payments/api';
import type {
  ChargeStatus,
  PaymentProvider,
  RefundRequest,
  RefundStatus,
} from '@halbeej/server/payments/provider';
import { Refusal } from '@halbeej/server/platform/refusal';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { Faults } from './faults';
import type { Memory } from './memory';

interface Bill {
  amountPaise: number;
  charge: ChargeStatus;
}

const SheetAction = z.object({
  reference: z.string().regex(/^pay_[\w-]{1,60}$/),
  action: z.enum(['capture', 'fail']),
});

function sign(body: Buffer | string): string {
  return createHmac('sha256', 'the stand-in webhook secret').update(body).digest('hex');
}

/** A payment provider that moves no money. Nothing is paid until `capture` is called. */
export class PaymentsStandIn implements PaymentProvider {
  readonly faults = new Faults<'create' | 'status' | 'refund'>();
  /** How it answers a refund that it has not yet finished. */
  refundOutcome: RefundStatus['state'] = 'processed';
  /** Every refund that this process paid out. */
  readonly paidOut: RefundRequest[] = [];
  private app: FastifyInstance | undefined;

  constructor(private readonly memory: Memory = new Map()) {}

  /** Sends its webhooks to this server, and adds the route that the development sheet calls. */
  mount(app: FastifyInstance): void {
    this.app = app;
    app.post<{ Body: z.output<typeof SheetAction> }>(
      '/dev/payments',
      { schema: { hide: true, body: SheetAction } },
      async ({ body: { action, reference } }) => {
        await this[action](reference);
        await this.sendWebhook(reference);
        return {};
      },
    );
  }

  create: PaymentProvider['create'] = ({ paymentId, amountPaise }) =>
    this.faults.around('create', async () => {
      const reference = `pay_${paymentId}`;
      if (!(await this.memory.get(reference))) {
        await this.memory.set(reference, { amountPaise, charge: { state: 'pending' } });
      }
      return { reference, sheet: { reference } };
    });

  status(reference: string): Promise<ChargeStatus> {
    return this.faults.around('status', async () => (await this.bill(reference)).charge);
  }

  refund(request: RefundRequest): Promise<RefundStatus> {
    return this.faults.around('refund', async () => {
      const earlier = (await this.memory.get(request.refundId)) as RefundStatus | undefined;
      if (earlier && earlier.state !== 'pending') return earlier;
      const reference = `RF${request.refundId.slice(-10).toUpperCase()}`;
      const refund = { state: this.refundOutcome, reference };
      const isPaidOut = this.paidOut.some(({ refundId }) => refundId === request.refundId);
      if (refund.state === 'processed' && !isPaidOut) this.paidOut.push(request);
      await this.memory.set(request.refundId, refund);
      return refund;
    });
  }

  readWebhook: PaymentProvider['readWebhook'] = async (body, headers) =>
    headers['x-signature'] === sign(body) ? JSON.parse(body.toString()) : null;

  /** Takes the money, however late, and even after a failure, as real providers do. */
  async capture(reference: string, amountPaise?: number): Promise<void> {
    const bill = await this.bill(reference);
    const charge: ChargeStatus = {
      state: 'captured',
      chargeId: `charge_${reference}`,
      amountPaise: amountPaise ?? bill.amountPaise,
    };
    await this.memory.set(reference, { ...bill, charge });
  }

  async fail(reference: string): Promise<void> {
    const bill = await this.bill(reference);
    if (bill.charge.state === 'captured') return;
    await this.memory.set(reference, { ...bill, charge: { state: 'failed' } });
  }

  /** The signed event for a payment as it now stands. */
  async webhook(reference: string): Promise<{ payload: string; headers: Record<string, string> }> {
    const { charge } = await this.bill(reference);
    const payload = JSON.stringify({ eventId: `${reference}.${charge.state}`, reference });
    const headers = { 'content-type': 'application/json', 'x-signature': sign(payload) };
    return { payload, headers };
  }

  /** Gives the shop's HTTP status. Calling it again repeats the event. */
  async sendWebhook(reference: string): Promise<number> {
    if (!this.app) throw new Error('Mount the payments stand-in on a server first');
    const event = await this.webhook(reference);
    const url = paymentRoutes.webhook.path;
    return (await this.app.inject({ method: 'POST', url, ...event })).statusCode;
  }

  private async bill(reference: string): Promise<Bill> {
    const bill = await this.memory.get(reference);
    if (!bill) throw new Refusal('not_found');
    return bill as Bill;
  }
}
