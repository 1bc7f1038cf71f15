import type { NewTicket } from '@halbeej/core/tickets/api';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useTicketsInfiniteQuery } from '@/store/endpoints/tickets';
import { ReportSheet } from './ReportSheet';
import { TicketCard } from './TicketCard';

/** The tickets about an order or rental and, unless one is still waiting, a way to open another. */
export function ProblemReports({ about }: Pick<NewTicket, 'about'>): ReactNode {
  const { t } = useLocale();
  const [isReporting, setIsReporting] = useState(false);
  const { currentData } = useFreshOnFocus(
    useTicketsInfiniteQuery({ query: { aboutId: about.id } }),
  );
  const tickets = currentData?.pages[0]?.items ?? [];
  return (
    <>
      {tickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {tickets.every(({ status }) => status === 'closed') && (
        <Button
          variant="secondary"
          icon="alert-circle-outline"
          label={t('tickets.report.title')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && <ReportSheet about={about} onClose={() => setIsReporting(false)} />}
    </>
  );
}
