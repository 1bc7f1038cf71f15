import type { OrderStatus } from '@halbeej/core/orders/status';
import { DAY, MINUTE } from '@halbeej/core/values/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readyToOrder, wrongCode } from '../../test/support/orders';
import { brokenInvariants } from '../../test/support/invariants';
import { payingShop } from '../../test/support/payingShop';
import { newPerson, type Person } from '../../test/support/people';
import { newProduct } from '../../test/support/products';

const server = await payingShop();
const { payments, staff } = server;

const STOCK = 9;
const PRICE = 60_000;

interface Expected {
  id: string;
  buyer: Person;
  qty: number;
  status: OrderStatus;
  /** Blank for a cash order. */
  reference: string;
  isCaptured: boolean;
}

const path: OrderStatus[] = ['placed', 'confirmed', 'shipped', 'out_for_delivery', 'delivered'];
const isDead = ({ status }: Expected) => status === 'cancelled' || status === 'payment_failed';

/** What should happen, worked out without the server's own rules. Each action does it and checks. */
class Model {
  readonly orders: Expected[] = [];

  constructor(
    readonly buyers: Person[],
    readonly product: { id: string },
  ) {}

  get available() {
    return this.orders.reduce((left, order) => left - (isDead(order) ? 0 : order.qty), STOCK);
  }

  settle(order: Expected, givesUp: boolean) {
    if (order.status !== 'pending_payment') return;
    if (order.isCaptured) order.status = 'placed';
    else if (givesUp) order.status = 'payment_failed';
  }

  async order(pick: number, paymentMethod: 'cod' | 'online') {
    const [buyer, qty] = [this.buyers[pick % 2] as Person, (pick % 3) + 1];
    const body = await readyToOrder(buyer, [{ ...this.product, qty }], { paymentMethod });
    const reply = await buyer.try.post('/orders', { ...body, expectedTotalPaise: qty * PRICE });

    const unpaid = this.orders.find(
      (order) => order.buyer === buyer && order.status === 'pending_payment',
    );
    if (unpaid) this.settle(unpaid, true);
    if (unpaid?.isCaptured) return expect(reply.code).toBe('earlier_order_paid');
    if (qty > this.available) return expect(reply.code).toBe('cart_changed');

    const { id } = reply.body;
    const reference =
      paymentMethod === 'online' ? (await buyer.post(`/payments/${id}/sheet`)).sheet.reference : '';
    const status = reference ? 'pending_payment' : 'placed';
    this.orders.push({ id, buyer, qty, status, reference, isCaptured: false });
  }

  async expire() {
    await server.passTime(15 * MINUTE);
    for (const order of this.orders) this.settle(order, true);
  }

  async act(action: OrderAction, order: Expected) {
    const { id, buyer, reference, status } = order;
    const tries = async (call: Promise<{ status: number }>, from: OrderStatus[], to = status) => {
      expect((await call).status).toBe(from.includes(status) ? 200 : 409);
      if (from.includes(status)) order.status = to;
    };
    const staffMove = (body: object) => staff.try.post(`/staff/orders/${id}/status`, body);
    const { deliveryOtp } = await buyer.get(`/orders/${id}`);

    switch (action) {
      case 'pay':
      case 'pay unheard':
        if (!reference) return;
        await payments.capture(reference);
        order.isCaptured = true;
        if (action === 'pay unheard') return;
        await payments.sendWebhook(reference);
        return this.settle(order, false);
      case 'close sheet':
        if (reference) await buyer.post(`/payments/${id}/report`, { outcome: 'cancelled' });
        return this.settle(order, true);
      case 'buyer cancels':
        return tries(buyer.try.post(`/orders/${id}/cancel`), path.slice(0, 2), 'cancelled');
      case 'staff cancel':
        payments.faults.loseNextReply('refund');
        return tries(
          staffMove({ status: 'cancelled', reason: 'duplicate' }),
          path.slice(0, 4),
          'cancelled',
        );
      case 'nobody home':
        return tries(
          staff.try.post(`/courier/parcels/${id}/fail`, { reason: 'nobody_home' }),
          ['out_for_delivery'],
          'shipped',
        );
      case 'next step': {
        const next = path[path.indexOf(status) + 1] ?? 'delivered';
        if (deliveryOtp) {
          expect((await staffMove({ status: next, otp: wrongCode(deliveryOtp) })).status).toBe(422);
        }
        return tries(
          staffMove({ status: next, otp: deliveryOtp ?? undefined }),
          path.slice(0, 4),
          next,
        );
      }
    }
  }

  async check() {
    const ids = this.orders.map((order) => order.id);
    const actual = await server.sql(
      'select id, status from orders where id = any($1) order by id',
      [ids],
    );
    expect(actual).toEqual(this.orders.map(({ id, status }) => ({ id, status })));
    const { onHand, held } = await server.stockOf(this.product);
    expect(onHand - held).toBe(this.available);
  }
}

const orderActions = {
  pay: 3,
  'pay unheard': 2,
  'close sheet': 2,
  'buyer cancels': 1,
  'staff cancel': 1,
  'nobody home': 1,
  'next step': 10,
};
type OrderAction = keyof typeof orderActions;
const weights = { cod: 2, online: 4, expire: 1, ...orderActions };

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(weights).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof weights),
      weight,
    })),
  ),
  pick: fc.nat(5),
});

it(
  'keeps stock, money and statuses right through any sequence of actions',
  { timeout: 180_000 },
  async () => {
    const endings = new Set<string>();

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 20, maxLength: 60, size: 'max' }),
        async (steps) => {
          const buyers = [await newPerson(server), await newPerson(server)];
          const model = new Model(
            buyers,
            await newProduct(server, { stock: STOCK, pricePaise: PRICE }),
          );
          for (const { action, pick } of steps) {
            const recent = model.orders.at(-1 - (pick % 2)) ?? model.orders[0];
            if (action === 'cod' || action === 'online') await model.order(pick, action);
            else if (action === 'expire') await model.expire();
            else if (recent) await model.act(action, recent);
            await model.check();
          }

          await model.expire();
          payments.faults.clear();
          await server.passTime(5 * DAY);
          await model.check();
          expect(await brokenInvariants(server.shop.pool)).toEqual([]);
          for (const order of model.orders.filter(({ reference }) => reference)) {
            const isOwed = order.isCaptured && isDead(order);
            expect(server.paidOutOn(order)).toEqual(isOwed ? [order.qty * PRICE] : []);
            if (order.isCaptured) endings.add(order.status);
          }
        },
      ),
      { numRuns: 25 },
    );

    // The sequences prove little unless they took paid orders to every kind of end.
    expect([...endings]).toEqual(
      expect.arrayContaining(['delivered', 'cancelled', 'payment_failed']),
    );
  },
);
