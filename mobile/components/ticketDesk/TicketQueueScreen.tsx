import { type QueueView, queueViews, type TicketSummary } from '@halbeej/core/tickets/api';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { nameOf } from '@/components/contacts/nameOf';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StaffCard } from '@/components/ui/StaffCard';
import { Text } from '@/components/ui/Text';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useTicketQueueInfiniteQuery } from '@/store/endpoints/tickets';
import { DeadlinePill } from './DeadlinePill';
import { useDeadlineRows } from './useDeadlineRows';

export function TicketQueueScreen(): ReactNode {
  const { t } = useLocale();
  const [show, setShow] = useState<QueueView>('waiting');
  const query = useFreshOnFocus(useTicketQueueInfiniteQuery({ query: { show } }, usePolling()));
  return (
    <Screen wide body="fixed" title={t('staff.pages.tickets')}>
      <PagedList
        query={query}
        skeletonHeight={180}
        header={
          <>
            <ChipRow>
              {queueViews.map((view) => (
                <Chip
                  key={view}
                  label={t(`tickets.desk.views.${view}`)}
                  selected={view === show}
                  onPress={() => setShow(view)}
                />
              ))}
            </ChipRow>
            {show === 'waiting' && <Text color="muted">{t('tickets.desk.rule')}</Text>}
          </>
        }
        renderItem={(ticket) => <QueueCard ticket={ticket} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t(`tickets.desk.empty.${show}`)}
            hint={t('tickets.desk.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function QueueCard({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { t } = useLocale();
  const deadlineRows = useDeadlineRows();
  const { id, number, about, problem, buyer } = ticket;
  return (
    <StaffCard
      title={number}
      tag={<DeadlinePill ticket={ticket} />}
      rows={[
        { label: t('tickets.desk.problem'), value: t(`tickets.problems.${about.kind}.${problem}`) },
        { label: t('tickets.desk.about'), value: t(`tickets.about.${about.kind}`, about) },
        { label: t('tickets.desk.buyer'), value: nameOf(buyer) },
        ...deadlineRows(ticket),
      ]}
      onPress={() => router.push(`/staff/ticket/${id}`)}
    />
  );
}
