import type { StaffListing } from '@halbeej/core/rentals/listings';
import { type ReactNode, useState } from 'react';
import { DailyRate } from '@/components/rentals/DailyRate';
import { AddCard } from '@/components/ui/AddCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WideCard } from '@/components/ui/WideCard';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useStaffListingsInfiniteQuery } from '@/store/endpoints/rentalDesk';
import { ListingSheet } from './ListingSheet';
import { SearchedScreen } from './SearchedScreen';

export function StaffListingsScreen(): ReactNode {
  const { t, local } = useLocale();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<{ listing?: StaffListing }>();
  const query = useFreshOnFocus(
    useStaffListingsInfiniteQuery({ query: { search: useDebounced(search) } }),
  );
  return (
    <SearchedScreen
      title={t('staff.pages.listings')}
      searchLabel={t('rentalDesk.listings.search')}
      search={search}
      onSearch={setSearch}
    >
      <PagedList
        query={query}
        skeletonHeight={150}
        header={
          <AddCard
            title={t('rentalDesk.listings.add')}
            hint={t('rentalDesk.listings.addHint')}
            onPress={() => setEditing({})}
          />
        }
        empty={
          <EmptyState
            icon="tractor"
            title={t('rentalDesk.listings.empty')}
            hint={t('rentalDesk.listings.emptyHint')}
          />
        }
        renderItem={(listing) => (
          <WideCard
            picture={listing.images[0]}
            title={local(listing.title)}
            onPress={() => setEditing({ listing })}
          >
            <Text variant="caption" color="muted">
              {listing.supplier.name} · {listing.district}
            </Text>
            <DailyRate paise={listing.dailyRatePaise} />
            {!listing.active && <Pill tone="grey" label={t('rentalDesk.listings.hidden')} />}
            {!listing.supplier.verified && (
              <Pill tone="amber" label={t('rentalDesk.listings.unverified')} />
            )}
          </WideCard>
        )}
      />
      {editing && <ListingSheet {...editing} onClose={() => setEditing(undefined)} />}
    </SearchedScreen>
  );
}
