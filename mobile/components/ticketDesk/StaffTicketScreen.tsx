import type { StaffTicket } from '@halbeej/core/tickets/api';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ContactRow } from '@/components/contacts/ContactRow';
import { Replies } from '@/components/tickets/Replies';
import { ComplaintCard } from '@/components/tickets/TicketCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRows } from '@/components/ui/DetailRows';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useStaffTicketQuery } from '@/store/endpoints/tickets';
import { CloseSheet, ReplySheet } from './AnswerSheets';
import { DeadlinePill } from './DeadlinePill';
import { useDeadlineRows } from './useDeadlineRows';

export function StaffTicketScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useStaffTicketQuery({ params: { id } }, usePolling());
  const [sheet, setSheet] = useState<'reply' | 'close'>();
  const ticket = query.currentData;
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Screen
      wide
      title={t('tickets.detailTitle')}
      query={query}
      footer={
        ticket &&
        ticket.status !== 'closed' && (
          <ActionBar>
            <Button
              variant="secondary"
              label={t('tickets.desk.reply')}
              onPress={() => setSheet('reply')}
            />
            <Button label={t('tickets.desk.close')} onPress={() => setSheet('close')} />
          </ActionBar>
        )
      }
    >
      <QueryState query={query}>{(loaded) => <Details ticket={loaded} />}</QueryState>
      {ticket && sheet === 'reply' && <ReplySheet ticket={ticket} onClose={closeSheet} />}
      {ticket && sheet === 'close' && <CloseSheet ticket={ticket} onClose={closeSheet} />}
    </Screen>
  );
}

function Details({ ticket }: { ticket: StaffTicket }): ReactNode {
  const { t } = useLocale();
  const deadlineRows = useDeadlineRows();
  const { about, buyer, status } = ticket;
  return (
    <TwoColumns
      first={
        <>
          <ComplaintCard
            ticket={ticket}
            onOpenSubject={() => router.push(`/staff/${about.kind}/${about.id}`)}
          />
          <Replies ticket={ticket} />
        </>
      }
      second={
        <>
          <Card>
            <ContactRow contact={buyer} caption={t('tickets.desk.buyer')} />
          </Card>
          {status !== 'closed' && (
            <Card variant="inset">
              <DeadlinePill ticket={ticket} />
              <DetailRows rows={deadlineRows(ticket)} />
            </Card>
          )}
        </>
      }
    />
  );
}
