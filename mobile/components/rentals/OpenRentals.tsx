import { rentalMoves } from '@halbeej/core/rentals/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import { RentalCard } from './RentalCard';
import { useMyRentals } from './useMyRentals';

/** A request leaves its days open on the calendar, so without this a farmer would send it again. */
export function OpenRentals({ listingId }: { listingId: string }): ReactNode {
  const { t } = useLocale();
  const open = useMyRentals()
    .currentData?.pages.flatMap((page) => page.items)
    .filter((rental) => rental.listingId === listingId && rentalMoves[rental.status].length > 0);
  if (!open?.length) return null;
  return (
    <Section title={t('rentals.alreadyAsked')}>
      {open.map((rental) => (
        <RentalCard
          key={rental.id}
          rental={rental}
          onPress={() => router.push(`/rentals/${rental.id}`)}
        />
      ))}
    </Section>
  );
}
