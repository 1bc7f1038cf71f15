import type { Rental } from '@halbeej/core/rentals/api';
import { canMoveRental } from '@halbeej/core/rentals/status';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { useLocale } from '@/hooks/useLocale';
import { useCancelRentalMutation } from '@/store/endpoints/rentals';

/** The dialog outlives the button, to say why a machine handed over meanwhile was not cancelled. */
export function CancelRental({ rental: { id, status } }: { rental: Rental }): ReactNode {
  const { t } = useLocale();
  const [cancel] = useCancelRentalMutation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {canMoveRental(status, 'cancelled') && (
        <Button
          needsNetwork
          variant="danger"
          label={t('rentals.cancel.button')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          danger
          icon="close-circle-outline"
          title={t('rentals.cancel.title')}
          message={t('rentals.cancel.message')}
          confirmLabel={t('rentals.cancel.confirm')}
          cancelLabel={t('rentals.cancel.keep')}
          onConfirm={() => cancel({ params: { id } }).unwrap()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
