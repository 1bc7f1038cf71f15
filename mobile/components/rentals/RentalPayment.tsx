import type { Rental } from '@halbeej/core/rentals/api';
import { isDepositOwed } from '@halbeej/core/rentals/status';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui/IconLine';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { Inclusions } from './Inclusions';
import { RentalPriceSummary } from './RentalPriceSummary';

export function RentalPayment({ rental }: { rental: Rental }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { depositReturnedAt } = rental;
  return (
    <RentalPriceSummary price={rental}>
      <Inclusions terms={rental} />
      {isDepositOwed(rental) && (
        <IconLine icon="time-outline" color="orange" text={t('rentals.deposit.owed')} />
      )}
      {depositReturnedAt ? (
        <IconLine
          icon="return-down-back"
          color="green"
          text={t('rentals.deposit.returned', { date: dates.date(depositReturnedAt) })}
        />
      ) : null}
    </RentalPriceSummary>
  );
}
