import type { NewTicket } from '@halbeej/core/tickets/api';
import { deadlinesFrom } from '@halbeej/core/tickets/deadlines';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../accounts/lock';
import { notify } from '../notifications/notify';
import { orders } from '../orders/tables';
import { only, type Tx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { rentals } from '../rentals/tables';
import { ticketNotice } from './notices';
import { aboutId, isWaiting, tickets } from './tables';

/**
 * Opens a ticket, and gives its id. An order or rental has one waiting at a time, so a report that
 * is sent again finds its own ticket.
 */
export async function reportProblem(
  tx: Tx,
  userId: string,
  { about, problem, text }: NewTicket,
  now: Date,
): Promise<string> {
  await lockUser(tx, userId);
  const table = about.kind === 'order' ? orders : rentals;
  const isTheirs = await tx.$count(table, and(eq(table.id, about.id), eq(table.userId, userId)));
  if (!isTheirs) throw new Refusal('not_found');

  const [waiting] = await tx
    .select()
    .from(tickets)
    .where(and(eq(aboutId, about.id), isWaiting));
  if (waiting?.problem === problem && waiting.text === text) return waiting.id;
  if (waiting) throw new Refusal('ticket_already_open', { number: waiting.number });

  const ticket = only(
    await tx
      .insert(tickets)
      .values({
        ...(about.kind === 'order' ? { orderId: about.id } : { rentalId: about.id }),
        ...deadlinesFrom(now),
        userId,
        problem,
        text,
        status: 'open',
        createdAt: now,
      })
      .returning(),
  );
  await notify(tx, userId, ticketNotice(ticket, 'open'), now);
  return ticket.id;
}
