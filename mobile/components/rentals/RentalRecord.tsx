import type { Rental } from '@halbeej/core/rentals/api';
import { calledOff } from '@halbeej/core/rentals/status';
import type { ReactNode } from 'react';
import { AddressText } from '@/components/addresses/AddressText';
import { OrderSection } from '@/components/orders/OrderSection';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/hooks/useLocale';
import { RentalPayment } from './RentalPayment';
import { RentalTimeline } from './RentalTimeline';

/** The part of a rental's page that the farmer and staff both see. */
export function RentalRecord({ rental }: { rental: Rental }): ReactNode {
  const { t } = useLocale();
  const { status, addressSnapshot } = rental;
  return (
    <>
      <OrderSection title={t('rentals.progress')}>
        <RentalTimeline status={status} events={rental.events} />
      </OrderSection>
      {!calledOff.includes(status) && (
        <OrderSection title={t('rentals.payment')}>
          <RentalPayment rental={rental} />
        </OrderSection>
      )}
      {addressSnapshot && (
        <OrderSection title={t('rentals.address')}>
          <Card>
            <AddressText address={addressSnapshot} />
          </Card>
        </OrderSection>
      )}
    </>
  );
}
