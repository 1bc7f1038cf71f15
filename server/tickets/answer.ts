import type { TicketClosing } from '@halbeej/core/tickets/api';
import { eq } from 'drizzle-orm';
import type { Author } from '../history/record';
import { notify } from '../notifications/notify';
import { lockOrder } from '../orders/move';
import { refundOrder } from '../orders/refund';
import { lockBuyer } from '../payments/lockBuyer';
import type { Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { ticketNotice } from './notices';
import { repliesTo } from './reading';
import { ticketReplies, type TicketRow, tickets } from './tables';

/** Every change to a ticket is made under its buyer's lock, so the ticket needs none of its own. */
async function lockWaitingTicket(tx: Tx, id: string): Promise<TicketRow> {
  const read = async (): Promise<TicketRow> =>
    found(await tx.select().from(tickets).where(eq(tickets.id, id)));
  await lockBuyer(tx, (await read()).userId);
  const ticket = await read();
  if (ticket.status === 'closed') throw new Refusal('ticket_closed');
  return ticket;
}

interface Answer {
  text: string;
  status: 'acknowledged' | 'closed';
  refundId?: string;
}

/** The one place where a ticket's status changes: it writes the reply and tells the buyer. */
async function answer(
  tx: Tx,
  ticket: TicketRow,
  { id: authorId, at }: Author,
  { text, ...change }: Answer,
): Promise<void> {
  await tx.update(tickets).set(change).where(eq(tickets.id, ticket.id));
  await tx.insert(ticketReplies).values({ ticketId: ticket.id, text, authorId, at });
  await notify(tx, ticket.userId, ticketNotice(ticket, change.status), at);
}

export async function replyToTicket(
  tx: Tx,
  author: Author,
  id: string,
  text: string,
): Promise<void> {
  const ticket = await lockWaitingTicket(tx, id);
  const isSentAgain = (await repliesTo(tx, id)).at(-1)?.text === text;
  if (!isSentAgain) await answer(tx, ticket, author, { text, status: 'acknowledged' });
}

export async function closeTicket(
  tx: Tx,
  author: Author,
  id: string,
  { text, refundPaise, reference }: TicketClosing,
): Promise<void> {
  const ticket = await lockWaitingTicket(tx, id);
  if (!refundPaise) return answer(tx, ticket, author, { text, status: 'closed' });

  if (!ticket.orderId) throw new Refusal('refund_too_large', { refundablePaise: 0 });
  const order = await lockOrder(tx, ticket.orderId);
  const refund = await refundOrder(tx, order, author, { amountPaise: refundPaise, reference });
  await answer(tx, ticket, author, { text, status: 'closed', refundId: refund.id });
}
