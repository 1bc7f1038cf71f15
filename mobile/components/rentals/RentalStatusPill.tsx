import type { RentalStatus } from '@halbeej/core/rentals/status';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export const rentalTones: Record<RentalStatus, Tone> = {
  requested: 'amber',
  confirmed: 'blue',
  in_use: 'blue',
  returned: 'green',
  rejected: 'red',
  cancelled: 'red',
};

export function RentalStatusPill({ status }: { status: RentalStatus }): ReactNode {
  const { t } = useLocale();
  return <Pill label={t(`rentals.status.${status}`)} tone={rentalTones[status]} />;
}
