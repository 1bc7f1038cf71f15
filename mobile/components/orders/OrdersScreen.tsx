import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useOrdersInfiniteQuery } from '@/store/endpoints/orders';
import { OrderCard } from './OrderCard';

export function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useOrdersInfiniteQuery({ query: { limit: 10 } }));
  return (
    <Screen title={t('orders.title')} query={query} body="fixed">
      <PagedList
        query={query}
        skeletonHeight={200}
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('orders.emptyTitle')}
            hint={t('orders.emptyHint')}
            action={{ label: t('cart.browse'), onPress: () => router.navigate('/categories') }}
          />
        }
      />
    </Screen>
  );
}
