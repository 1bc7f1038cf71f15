import type { Rental } from '@halbeej/core/rentals/api';
import { calledOff, type RentalStatus, rentalStepsAhead } from '@halbeej/core/rentals/status';
import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  status: RentalStatus;
  /** Staff also see who made each move. */
  events: (Rental['events'][number] & { by?: string | null })[];
}

export function RentalTimeline({ status: current, events }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const taken = events.map(({ status, at, reason, note, by }): TimelineStep => ({
    label: t(`rentals.status.${status}`),
    detail: [dates.dateTime(at), reason && t(`rentals.reasons.${reason}`), note, by]
      .filter(Boolean)
      .join(' · '),
    state: calledOff.includes(status) ? 'stopped' : 'done',
  }));
  const ahead = rentalStepsAhead(current).map((status): TimelineStep => ({
    label: t(`rentals.status.${status}`),
    state: 'ahead',
  }));
  return <Timeline steps={[...taken, ...ahead]} />;
}
