import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkText } from '@/components/ui/LinkText';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useListingsInfiniteQuery } from '@/store/endpoints/rentals';
import { FilterBar, type ListingFilter } from './FilterBar';
import { ListingCard } from './ListingCard';

export function RentScreen(): ReactNode {
  const { t } = useLocale();
  const [filter, setFilter] = useState<ListingFilter>({});
  const query = useFreshOnFocus(useListingsInfiniteQuery({ query: filter }));
  const isFiltered = Boolean(filter.district ?? filter.equipmentType);
  const emptiness = isFiltered ? 'noMatch' : 'none';

  return (
    <Screen
      body="fixed"
      title={t('rentals.title')}
      actions={
        <View style={styles.link}>
          <LinkText label={t('rentals.mine.title')} onPress={() => router.push('/rentals')} />
        </View>
      }
      header={<FilterBar filter={filter} onChange={setFilter} />}
      query={query}
    >
      <PagedList
        query={query}
        skeletonHeight={160}
        renderItem={(listing) => <ListingCard listing={listing} />}
        empty={
          <EmptyState
            icon="tractor"
            title={t(`rentals.${emptiness}.title`)}
            hint={t(`rentals.${emptiness}.hint`)}
            action={
              isFiltered
                ? { label: t('rentals.seeMachines'), onPress: () => setFilter({}) }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: space.md } });
