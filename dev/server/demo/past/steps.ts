import { fulfilmentSteps } from '@halbeej/core/orders/status';
import { assignTo } from '@halbeej/server/delivery/couriers';
import { bringBack, deliver, setOut } from '@halbeej/server/delivery/handover';
import type { Author } from '@halbeej/server/history/record';
import { cancelOwnOrder } from '@halbeej/server/orders/cancel';
import { staffMove } from '@halbeej/server/orders/fulfilment';
import { changeOrder, type OrderChange } from '@halbeej/server/orders/move';
import type { Tx } from '@halbeej/server/platform/database';
import { writeReview } from '@halbeej/server/reviews/writing';
import type { Shop } from '@halbeej/server/shop';
import { closeTicket, replyToTicket } from '@halbeej/server/tickets/answer';
import { reportProblem } from '@halbeej/server/tickets/report';
import { buy, smallestPackId } from './buy';
import type { Sale } from './sales';

type Act = (shop: Shop) => Promise<unknown>;

export interface Step {
  daysAgo: number;
  hour: number;
  act: Act;
}

export interface Crew {
  staffId: string;
  courierId: string;
}

const handOver: OrderChange = (tx, order, author) =>
  deliver(order.deliveryOtp ?? undefined)(tx, order, author);

/** What each person did to bring a sale to its end, and when. */
export function stepsOf(sale: Sale, { staffId, courierId }: Crew): Step[] {
  const { userId, lines, ends, complaint } = sale;
  const made = { orderId: '', ticketId: '' };
  const steps: Step[] = [];
  const on = (day: number, hour: number, act: Act): number =>
    steps.push({ daysAgo: sale.daysAgo - day, hour, act });
  const change =
    (id: string, how: OrderChange): Act =>
    (shop) =>
      changeOrder(shop, id, made.orderId, how);
  const by =
    (id: string, work: (tx: Tx, author: Author) => Promise<unknown>): Act =>
    (shop) =>
      shop.transaction((tx) => work(tx, { id, at: shop.now() }));
  const reaches = (status: (typeof fulfilmentSteps)[number]): boolean =>
    fulfilmentSteps.slice(fulfilmentSteps.indexOf(status)).some((later) => later === ends);

  on(0, 10, async (shop) => (made.orderId = await buy(shop, sale)));
  if (ends === 'cancelled') on(0, 15, change(userId, cancelOwnOrder));
  if (reaches('confirmed')) on(0, 16, change(staffId, staffMove({ status: 'confirmed' })));
  if (reaches('shipped')) {
    on(1, 11, change(staffId, assignTo(courierId)));
    on(1, 11, change(staffId, staffMove({ status: 'shipped' })));
  }
  if (reaches('out_for_delivery') || sale.nobodyWasHome) on(2, 9, change(courierId, setOut));
  if (sale.nobodyWasHome) on(2, 13, change(courierId, bringBack('nobody_home')));
  if (reaches('delivered')) on(2, 13, change(courierId, handOver));

  for (const { code, review } of lines) {
    if (!review) continue;
    const write = by(userId, async (tx, { at }) => {
      const productId = await smallestPackId(tx, code);
      await writeReview(tx, userId, { ...review, productId, orderId: made.orderId }, at);
    });
    on(Math.min(10, sale.daysAgo), 19, write);
  }

  if (!complaint) return steps;
  const { reply, closing, ...words } = complaint;
  const report = by(userId, async (tx, { at }) => {
    const about = { kind: 'order', id: made.orderId } as const;
    made.ticketId = await reportProblem(tx, userId, { ...words, about }, at);
  });
  on(3, 8, report);
  if (reply)
    on(
      3,
      12,
      by(staffId, (tx, author) => replyToTicket(tx, author, made.ticketId, reply)),
    );
  if (closing)
    on(
      4,
      12,
      by(staffId, (tx, author) => closeTicket(tx, author, made.ticketId, closing)),
    );
  return steps;
}
