import { SECOND } from '@halbeej/core/values/time';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

interface Props {
  endsAt: string;
  /** Says "Deal of the day", where no heading does. */
  named?: boolean;
}

export function Countdown({ endsAt, named }: Props): ReactNode {
  const { t } = useLocale();
  const seconds = Math.max(differenceInSeconds(endsAt, useNow(SECOND)), 0);
  const time = [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  const left = t('offers.timeLeft', { time });
  return (
    <Pill tone="amber" icon="time-outline" label={named ? `${t('offers.deal')} · ${left}` : left} />
  );
}
