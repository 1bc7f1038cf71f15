import type { StaffRental } from '@halbeej/core/rentals/api';
import { booked, isDepositOwed, type RentalMove, rentalMoves } from '@halbeej/core/rentals/status';
import { istDate } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Pair } from '@/components/ui/form/Field';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

export interface RentalTask {
  rental: StaffRental;
  step: RentalMove | 'deposit';
}

interface Props {
  rental: StaffRental;
  onTask: (task: RentalTask) => void;
}

function warningsOf(
  { status, supplier, startDate, endDate }: StaffRental,
  today: string,
): ('flagged' | 'notHandedOver' | 'notBack')[] {
  const warnings = [
    booked.includes(status) && !supplier.verified && 'flagged',
    status === 'confirmed' && startDate < today && 'notHandedOver',
    status === 'in_use' && endDate < today && 'notBack',
  ] as const;
  return warnings.filter((warning) => warning !== false);
}

/** What is amiss with a rental, and the buttons that move it on or call it off. */
export function RentalSteps({ rental, onTask }: Props): ReactNode {
  const { t } = useLocale();
  const today = istDate(useNow());
  const [forward, stop] = isDepositOwed(rental)
    ? (['deposit'] as const)
    : rentalMoves[rental.status];
  return (
    <>
      {warningsOf(rental, today).map((warning) => (
        <Notice key={warning} tone="amber" text={t(`rentalDesk.warnings.${warning}`)} />
      ))}
      {forward && (
        <Pair>
          {[stop, forward].map(
            (step) =>
              step && (
                <Button
                  key={step}
                  compact
                  needsNetwork
                  variant={step === stop ? 'danger' : 'primary'}
                  label={t(`rentalDesk.steps.${step}.button`)}
                  aria-label={`${t(`rentalDesk.steps.${step}.button`)} ${rental.number}`}
                  onPress={() => onTask({ rental, step })}
                />
              ),
          )}
        </Pair>
      )}
    </>
  );
}
