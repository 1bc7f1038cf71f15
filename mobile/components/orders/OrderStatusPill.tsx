import type { OrderStatus } from '@halbeej/core/orders/status';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const statusTones: Record<OrderStatus, Tone> = {
  pending_payment: 'amber',
  placed: 'blue',
  confirmed: 'blue',
  shipped: 'blue',
  out_for_delivery: 'amber',
  delivered: 'green',
  cancelled: 'red',
  payment_failed: 'red',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useLocale();
  return <Pill label={t(`orders.status.${status}`)} tone={statusTones[status]} />;
}
