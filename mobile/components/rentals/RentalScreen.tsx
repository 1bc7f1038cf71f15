import type { Rental } from '@halbeej/core/rentals/api';
import { calledOff } from '@halbeej/core/rentals/status';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContactRow } from '@/components/contacts/ContactRow';
import { ProblemReports } from '@/components/tickets/ProblemReports';
import { Card } from '@/components/ui/Card';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { CancelRental } from './CancelRental';
import { RentalCard } from './RentalCard';
import { RentalRecord } from './RentalRecord';
import { rentalTones } from './RentalStatusPill';
import { useLiveRental } from './useMyRentals';

export function RentalScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useLiveRental(id);
  return (
    <Screen title={t('rentals.detailTitle')} query={query}>
      <QueryState query={query}>{(rental) => <Details rental={rental} />}</QueryState>
    </Screen>
  );
}

function Details({ rental }: { rental: Rental }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { status, supplier } = rental;
  const whatNext = t(`rentals.next.${status}`, {
    start: dates.weekday(rental.startDate),
    end: dates.weekday(rental.endDate),
    amount: formatRupees(rental.totalPaise),
  });
  const { note, reason } = rental.events.at(-1) ?? {};
  const why = note ?? (reason && t(`rentals.reasons.${reason}`));
  return (
    <>
      <RentalCard rental={rental} />
      <Notice tone={rentalTones[status]} icon="information-circle-outline" text={whatNext}>
        {calledOff.includes(status) && (
          <>
            {why ? <Text variant="strong">{why}</Text> : null}
            <LinkText label={t('rentals.seeMachines')} onPress={() => router.dismissTo('/rent')} />
          </>
        )}
      </Notice>
      <Section title={t('rentals.supplier')}>
        <Card variant="gold">
          {supplier.phone ? (
            <ContactRow contact={{ name: supplier.name, phone: supplier.phone }} />
          ) : (
            <View>
              <Text variant="strong">{supplier.name}</Text>
              {status === 'requested' && <Text color="muted">{t('rentals.numberLater')}</Text>}
            </View>
          )}
        </Card>
      </Section>
      <RentalRecord rental={rental} />
      <ProblemReports about={{ kind: 'rental', id: rental.id }} />
      <CancelRental rental={rental} />
    </>
  );
}
