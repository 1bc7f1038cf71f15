import type { Order } from '@halbeej/core/orders/api';
import type { ReactNode } from 'react';
import { RefundCard } from '@/components/payments/RefundCard';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const stateTones: Record<Order['paymentState'], Tone> = {
  checking: 'amber',
  due_on_delivery: 'amber',
  paid: 'green',
  paid_late: 'amber',
  not_charged: 'grey',
};

interface Props {
  order: Pick<Order, 'paymentMethod' | 'paymentState' | 'refunds'>;
}

/** Where an order's money is. */
export function OrderPayment({ order }: Props): ReactNode {
  const { t } = useLocale();
  const { paymentMethod, paymentState, refunds } = order;
  return (
    <>
      <Row spread wrap>
        <Text variant="label">{t(`payments.methods.${paymentMethod}`)}</Text>
        <Pill label={t(`orders.paymentState.${paymentState}`)} tone={stateTones[paymentState]} />
      </Row>
      {refunds.map((refund) => (
        <RefundCard key={refund.id} refund={refund} />
      ))}
    </>
  );
}
