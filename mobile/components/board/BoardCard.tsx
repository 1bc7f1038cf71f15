import type { StaffOrder } from '@halbeej/core/orders/board';
import { isOpen, onTheRoad } from '@halbeej/core/orders/status';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/contacts/nameOf';
import { useContents } from '@/components/courier/useContents';
import { OrderStatusPill } from '@/components/orders/OrderStatusPill';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { StaffCard } from '@/components/ui/StaffCard';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { NextStepButton } from './NextStepButton';

interface Props {
  order: StaffOrder;
  isSelected: boolean;
  onToggle: () => void;
  onEnterCode: () => void;
}

export function BoardCard({ order, isSelected, onToggle, onEnterCode }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const contents = useContents(order.items);
  const { id, number, status, courier, isOverdue, addressSnapshot: address } = order;
  const noCourier = onTheRoad.includes(status) ? t('board.courier.none') : null;
  const expected = dates.weekday(order.etaDate);

  return (
    <StaffCard
      title={number}
      tag={<OrderStatusPill status={status} />}
      onPress={() => router.push(`/staff/order/${id}`)}
      rows={[
        { label: t('board.buyer'), value: address.name },
        {
          label: t('board.place'),
          value: [address.line, address.district].filter(Boolean).join(', '),
        },
        { label: t('orders.items'), value: contents },
        {
          label: t('board.amount'),
          value: `${formatRupees(order.totalPaise)} · ${t(`orders.paymentState.${order.paymentState}`)}`,
        },
        { label: t('board.expected'), value: isOpen(status) && !isOverdue ? expected : null },
        { label: t('board.courier.title'), value: courier ? nameOf(courier) : noCourier },
      ]}
    >
      {isOverdue && (
        <IconLine
          icon="alert-circle-outline"
          color="red"
          text={t('orders.late', { date: expected })}
        />
      )}
      {isOpen(status) && (
        <Row>
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('board.select', { number })}
            onPress={onToggle}
            style={styles.checkbox}
          >
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={24}
              color={isSelected ? 'green' : 'inputOutline'}
            />
          </Touchable>
          <View style={styles.step}>
            <NextStepButton key={id} compact order={order} onEnterCode={onEnterCode} />
          </View>
        </Row>
      )}
    </StaffCard>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: layout.touch, height: layout.touch, justifyContent: 'center' },
  step: { flex: 1 },
});
