import type { Order } from '@halbeej/core/orders/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { OrderStatusPill } from './OrderStatusPill';

interface Props {
  order: Pick<Order, 'number' | 'createdAt' | 'status'>;
}

export function OrderHeading({ order }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  return (
    <Row spread wrap>
      <View>
        <Text variant="strong">{t('orders.number', { number: order.number })}</Text>
        <Text variant="caption" color="muted">
          {dates.date(order.createdAt)}
        </Text>
      </View>
      <OrderStatusPill status={order.status} />
    </Row>
  );
}
