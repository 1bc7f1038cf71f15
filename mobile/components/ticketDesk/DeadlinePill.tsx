import type { TicketSummary } from '@halbeej/core/tickets/api';
import { deadlinesLeft } from '@halbeej/core/tickets/deadlines';
import { DAY } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { TicketPill } from '@/components/tickets/TicketPill';
import { Pill } from '@/components/ui/Pill';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

/** What is due next on a ticket, and how long is left for it. */
export function DeadlinePill({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const now = useNow();
  const [deadline] = deadlinesLeft(ticket);
  if (!deadline) return <TicketPill status={ticket.status} />;

  const left = +new Date(deadline.at) - +now;
  const span = dates.span(Math.abs(left));
  return left < 0 ? (
    <Pill tone="red" icon="alarm-outline" label={t(`tickets.desk.late.${deadline.to}`, { span })} />
  ) : (
    <Pill
      tone={left < 3 * DAY ? 'amber' : 'blue'}
      icon="time-outline"
      label={t(`tickets.desk.due.${deadline.to}`, { span })}
    />
  );
}
