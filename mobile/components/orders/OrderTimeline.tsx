import type { OrderEvent } from '@halbeej/core/orders/api';
import { isKnownReason } from '@halbeej/core/orders/reasons';
import { stepsAhead } from '@halbeej/core/orders/status';
import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  /** Oldest first. Staff also see who made each move. */
  events: (OrderEvent & { by?: string | null })[];
}

export function OrderTimeline({ events }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const latest = events.at(-1);

  const taken = events.map(({ status, at, reason, by }, index): TimelineStep => {
    const cameBack = status === 'shipped' && events[index - 1]?.status === 'out_for_delivery';
    const isStop = cameBack || status === 'cancelled' || status === 'payment_failed';
    const label =
      status === 'pending_payment' ? t('orders.paymentStarted') : t(`orders.status.${status}`);
    const details = [
      dates.dateTime(at),
      reason && isKnownReason(reason) ? t(`orders.reasons.${reason}`) : reason,
      by,
    ];
    return {
      label: cameBack ? t('orders.notDelivered') : label,
      detail: details.filter(Boolean).join(' · '),
      state: isStop ? 'stopped' : 'done',
    };
  });
  const ahead = (latest ? stepsAhead(latest.status) : []).map((status): TimelineStep => ({
    label: t(`orders.status.${status}`),
    state: 'ahead',
  }));

  return <Timeline steps={[...taken, ...ahead]} />;
}
