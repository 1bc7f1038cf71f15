import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { OrderCard } from './OrderCard';
import { useOrders } from './useOrders';

export function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const query = useOrders();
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
            action={{ label: t('cart.browse'), onPress: () => router.dismissTo('/categories') }}
          />
        }
      />
    </Screen>
  );
}
