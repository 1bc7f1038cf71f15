import { RentalDates } from '@halbeej/core/rentals/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { layout } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';
import { rentalsApi, useListingQuery } from '@/store/endpoints/rentals';
import { asProblem } from '@/store/problem';
import { ListingSummary } from './ListingSummary';
import { NoMachine } from './NoMachine';
import { RequestPage } from './RequestPage';

const selectList = rentalsApi.endpoints.listings.select({ query: {} });

export function ListingScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useListingQuery({ params: { id } }));
  // Held above the loaded page, so that the dates outlast a sign-in and the refetch after it.
  const form = useZodForm(RentalDates, { startDate: '', endDate: '' });
  const pages = useAppSelector((state) => selectList(state).data?.pages);
  const listed = pages?.flatMap((page) => page.items).find((listing) => listing.id === id);

  if (asProblem(query.error).code === 'not_found') {
    return (
      <Screen title={t('rentals.title')}>
        <NoMachine title={t('rentals.withdrawn.title')} hint={t('rentals.withdrawn.hint')} />
      </Screen>
    );
  }
  if (query.currentData)
    return <RequestPage listing={query.currentData} form={form} query={query} />;
  return (
    <Screen body="flush" title={t('rentals.title')} query={query}>
      {listed && <ListingSummary listing={listed} />}
      <View style={styles.rest}>
        <QueryState query={query}>{() => null}</QueryState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ rest: { padding: layout.gutter } });
