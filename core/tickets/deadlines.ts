import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { DAY, daysBetween, HOUR, istDate, localDate } from '../values/time';
import type { TicketSummary } from './api';

/**
 * The Consumer Protection (E-Commerce) Rules, 2020 give a shop 48 hours to acknowledge a complaint
 * and one month to redress it.
 */
export function deadlinesFrom(reportedAt: Date): { acknowledgeBy: Date; resolveBy: Date } {
  const day = istDate(reportedAt);
  const daysInMonth = daysBetween(day, localDate(addMonths(parseISO(day), 1)));
  return {
    acknowledgeBy: new Date(+reportedAt + 48 * HOUR),
    resolveBy: new Date(+reportedAt + daysInMonth * DAY),
  };
}

interface Deadline {
  to: 'acknowledge' | 'resolve';
  at: string;
}

/** What the shop has yet to do, soonest first. */
export function deadlinesLeft({ status, acknowledgeBy, resolveBy }: TicketSummary): Deadline[] {
  if (status === 'closed') return [];
  const last: Deadline = { to: 'resolve', at: resolveBy };
  return status === 'open' ? [{ to: 'acknowledge', at: acknowledgeBy }, last] : [last];
}
