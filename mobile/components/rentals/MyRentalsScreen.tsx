import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { NoMachine } from './NoMachine';
import { RentalCard } from './RentalCard';
import { useMyRentals } from './useMyRentals';

export function MyRentalsScreen(): ReactNode {
  const { t } = useLocale();
  const query = useMyRentals();
  return (
    <Screen title={t('rentals.mine.title')} query={query} body="fixed">
      <PagedList
        query={query}
        skeletonHeight={150}
        renderItem={(rental) => (
          <RentalCard rental={rental} onPress={() => router.push(`/rentals/${rental.id}`)} />
        )}
        empty={<NoMachine title={t('rentals.mine.empty')} hint={t('rentals.mine.hint')} />}
      />
    </Screen>
  );
}
