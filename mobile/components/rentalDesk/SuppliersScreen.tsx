import type { Supplier } from '@halbeej/core/rentals/suppliers';
import { formatPhone } from '@halbeej/core/values/digits';
import { type ReactNode, useState } from 'react';
import { VerifiedPill } from '@/components/rentals/VerifiedPill';
import { AddCard } from '@/components/ui/AddCard';
import { PagedList } from '@/components/ui/PagedList';
import { StaffCard } from '@/components/ui/StaffCard';
import { useDates } from '@/hooks/useDates';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useSuppliersInfiniteQuery } from '@/store/endpoints/rentalDesk';
import { NoSuppliers } from './NoSuppliers';
import { SearchedScreen } from './SearchedScreen';
import { SupplierSheet } from './SupplierSheet';

export function SuppliersScreen(): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<{ supplier?: Supplier }>();
  const query = useFreshOnFocus(
    useSuppliersInfiniteQuery({ query: { search: useDebounced(search) } }),
  );
  return (
    <SearchedScreen
      title={t('staff.pages.suppliers')}
      searchLabel={t('rentalDesk.suppliers.search')}
      search={search}
      onSearch={setSearch}
    >
      <PagedList
        query={query}
        skeletonHeight={140}
        header={
          <AddCard
            title={t('rentalDesk.suppliers.add')}
            hint={t('rentalDesk.suppliers.addHint')}
            onPress={() => setEditing({})}
          />
        }
        empty={<NoSuppliers />}
        renderItem={(supplier) => (
          <StaffCard
            title={supplier.name}
            tag={<VerifiedPill verified={supplier.verified} />}
            onPress={() => setEditing({ supplier })}
            rows={[
              { label: t('rentals.district'), value: supplier.district },
              { label: t('rentalDesk.suppliers.phone'), value: formatPhone(supplier.phone) },
              {
                label: t('rentalDesk.suppliers.verifiedOn'),
                value: supplier.verifiedAt && dates.date(supplier.verifiedAt),
              },
            ]}
          />
        )}
      />
      {editing && <SupplierSheet {...editing} onClose={() => setEditing(undefined)} />}
    </SearchedScreen>
  );
}
