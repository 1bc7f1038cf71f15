import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useTicketsInfiniteQuery } from '@/store/endpoints/tickets';
import { TicketCard } from './TicketCard';

export function TicketsScreen(): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useTicketsInfiniteQuery({ query: {} }));
  return (
    <Screen title={t('account.rows.tickets.title')} query={query} body="fixed">
      <PagedList
        query={query}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('tickets.emptyTitle')}
            hint={t('tickets.howToReport')}
            action={{
              label: t('account.rows.orders.title'),
              onPress: () => router.navigate('/orders'),
            }}
          />
        }
      />
    </Screen>
  );
}
