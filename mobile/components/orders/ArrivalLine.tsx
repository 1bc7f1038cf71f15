import type { Order } from '@halbeej/core/orders/api';
import { isOpen } from '@halbeej/core/orders/status';
import { istDate } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui/IconLine';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

interface Props {
  order: Pick<Order, 'status' | 'etaDate' | 'events'>;
}

/** When an order is expected, or when it came. Nothing for one that is not coming. */
export function ArrivalLine({ order: { status, etaDate, events } }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const isLate = etaDate < istDate(useNow());
  const handover = events.find((event) => event.status === 'delivered');

  if (handover) {
    const text = t('orders.deliveredOn', { date: dates.weekday(handover.at) });
    return <IconLine icon="checkmark-circle-outline" text={text} />;
  }
  if (!isOpen(status)) return null;
  if (status === 'out_for_delivery') {
    return <IconLine icon="cube-outline" color="green" text={t('orders.arrivingSoon')} />;
  }
  return (
    <IconLine
      icon="calendar-outline"
      color={isLate ? 'orange' : 'green'}
      text={t(isLate ? 'orders.late' : 'orders.expected', { date: dates.weekday(etaDate) })}
    />
  );
}
