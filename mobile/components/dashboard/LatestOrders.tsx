import type { Dashboard } from '@halbeej/core/dashboard/api';
import { formatRupees } from '@halbeej/core/values/money';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OrderStatusPill } from '@/components/orders/OrderStatusPill';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { PanelRow } from './PanelRow';

export function LatestOrders({ orders }: { orders: Dashboard['latestOrders'] }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const router = useRouter();
  return (
    <Card>
      <SectionHeader
        title={t('dashboard.latestOrders')}
        onSeeAll={orders.length > 0 ? () => router.navigate('/staff/orders') : undefined}
      />
      <View>
        {orders.length === 0 && <Text color="muted">{t('dashboard.noOrders')}</Text>}
        {orders.map(({ id, number, status, buyerName, totalPaise, createdAt }) => (
          <PanelRow
            key={id}
            title={[buyerName, formatRupees(totalPaise)].filter(Boolean).join(' · ')}
            hint={`${number} · ${dates.time(createdAt)}`}
            onPress={() => router.push(`/staff/order/${id}`)}
          >
            <OrderStatusPill status={status} />
          </PanelRow>
        ))}
      </View>
    </Card>
  );
}
