import type { Ticket } from '@halbeej/core/tickets/api';
import { deadlinesLeft } from '@halbeej/core/tickets/deadlines';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SupportCard } from '@/components/help/SupportCard';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { usePolling } from '@/hooks/usePolling';
import { useTicketQuery } from '@/store/endpoints/tickets';
import { Replies } from './Replies';
import { ComplaintCard } from './TicketCard';

export function TicketScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useTicketQuery({ params: { id } }, usePolling());
  return (
    <Screen title={t('tickets.detailTitle')} query={query}>
      <QueryState query={query}>
        {(ticket) => (
          <>
            <ComplaintCard
              ticket={ticket}
              onOpenSubject={() => router.navigate(`/${ticket.about.kind}s/${ticket.about.id}`)}
            />
            <Replies ticket={ticket} />
            <WhatNext ticket={ticket} />
            <SupportCard />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function WhatNext({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const now = useNow();
  const [deadline] = deadlinesLeft(ticket);
  if (deadline && new Date(deadline.at) > now) {
    return (
      <Notice
        tone="blue"
        icon="time-outline"
        text={t(`tickets.promise.${deadline.to}`, { when: dates.dateTime(deadline.at) })}
      />
    );
  }
  return (
    <Notice
      tone={deadline ? 'amber' : 'blue'}
      text={t(deadline ? 'tickets.weAreLate' : 'tickets.notSatisfied')}
    >
      <LinkText
        chevron
        label={t('about.officer.title')}
        onPress={() => router.navigate('/about')}
      />
    </Notice>
  );
}
