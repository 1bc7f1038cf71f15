import type { Rental } from '@halbeej/core/rentals/api';
import { calledOff } from '@halbeej/core/rentals/status';
import type { ReactNode } from 'react';
import { AddressText } from '@/components/addresses/AddressText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import { RentalPayment } from './RentalPayment';
import { RentalTimeline } from './RentalTimeline';

/** The part of a rental's page that the farmer and staff both see. */
export function RentalRecord({ rental }: { rental: Rental }): ReactNode {
  const { t } = useLocale();
  const { status, addressSnapshot } = rental;
  return (
    <>
      <Section title={t('rentals.progress')}>
        <RentalTimeline status={status} events={rental.events} />
      </Section>
      {!calledOff.includes(status) && (
        <Section title={t('rentals.payment')}>
          <RentalPayment rental={rental} />
        </Section>
      )}
      {addressSnapshot && (
        <Section title={t('rentals.address')}>
          <Card>
            <AddressText address={addressSnapshot} />
          </Card>
        </Section>
      )}
    </>
  );
}
