import type { Supplier } from '@halbeej/core/rentals/suppliers';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { layout } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useSuppliersInfiniteQuery } from '@/store/endpoints/rentalDesk';
import { NoSuppliers } from './NoSuppliers';
import { SupplierSheet } from './SupplierSheet';

interface Props {
  selectedId: string;
  onSelect: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierPicker({ selectedId, onSelect, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useFreshOnFocus(
    useSuppliersInfiniteQuery({ query: { search: useDebounced(search) } }),
  );
  return (
    <Sheet
      body="fixed"
      title={t('rentals.supplier')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('rentalDesk.suppliers.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <PagedList
        query={query}
        skeletonHeight={60}
        minItemWidth={layout.wideColumn}
        header={
          <SearchField
            label={t('rentalDesk.suppliers.search')}
            value={search}
            onChange={setSearch}
          />
        }
        empty={<NoSuppliers />}
        renderItem={(supplier) => (
          <ChoiceRow
            title={supplier.name}
            hint={`${supplier.district} · ${t(supplier.verified ? 'rentals.verified' : 'rentals.unverified')}`}
            selected={supplier.id === selectedId}
            onPress={() => onSelect(supplier)}
          />
        )}
      />
      {isAdding && <SupplierSheet onSaved={onSelect} onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}
