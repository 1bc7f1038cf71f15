import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui/IconLine';
import { useDates } from '@/hooks/useDates';
import { useDeliveryEstimate } from '@/hooks/useDeliveryEstimate';
import { useLocale } from '@/hooks/useLocale';

/** When an order to this PIN would arrive, or that the shop does not deliver there. */
export function DeliveryNote({ pin }: { pin: string }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const estimate = useDeliveryEstimate(pin);
  if (!estimate) return null;
  if (!estimate.etaDate) {
    return (
      <IconLine icon="close-circle-outline" color="red" text={t('places.notServed', { pin })} />
    );
  }
  const date = dates.weekday(estimate.etaDate);
  return <IconLine icon="cube-outline" color="green" text={t('places.arrives', { pin, date })} />;
}
