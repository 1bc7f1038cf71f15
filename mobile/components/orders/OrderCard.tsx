import type { Order } from '@halbeej/core/orders/api';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { ArrivalLine } from './ArrivalLine';
import { OrderHeading } from './OrderHeading';
import { orderHref } from './orderHref';
import { OrderLines } from './OrderLines';

const LINES_SHOWN = 2;

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const hidden = order.items.length - LINES_SHOWN;
  return (
    <Card onPress={() => router.push(orderHref(order))}>
      <OrderHeading order={order} />
      <OrderLines items={order.items.slice(0, LINES_SHOWN)} />
      {hidden > 0 && <Text color="muted">{t('orders.moreItems', { count: hidden })}</Text>}
      <Row>
        <View style={styles.news}>
          <ArrivalLine order={order} />
          {order.deliveryOtp ? (
            <IconLine
              icon="key-outline"
              color="blue"
              text={`${t('orders.code.title')}: ${order.deliveryOtp}`}
            />
          ) : null}
          {order.refunds.map(({ id, amountPaise, status }) => (
            <IconLine
              key={id}
              icon="return-down-back"
              text={`${t('payments.refund.title', { amount: formatRupees(amountPaise) })} · ${t(`payments.refund.status.${status}`)}`}
            />
          ))}
        </View>
        <Text variant="price">{formatRupees(order.totalPaise)}</Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ news: { flex: 1 } });
