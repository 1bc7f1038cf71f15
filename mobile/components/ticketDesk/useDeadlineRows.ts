import type { TicketSummary } from '@halbeej/core/tickets/api';
import { deadlinesLeft } from '@halbeej/core/tickets/deadlines';
import type { Detail } from '@/components/ui/DetailRows';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

export function useDeadlineRows(): (ticket: TicketSummary) => Detail[] {
  const { t } = useLocale();
  const dates = useDates();
  return (ticket) =>
    deadlinesLeft(ticket).map(({ to, at }) => ({
      label: t(`tickets.desk.by.${to}`),
      value: dates.dateTime(at),
    }));
}
