import type { Address } from '@halbeej/core/addresses/api';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { useAddressesQuery } from '@/store/endpoints/addresses';
import { AddressSheet } from './AddressSheet';
import { placeOf } from './AddressText';

interface Props {
  selectedId?: string;
  onSelect: (address: Address) => void;
  onClose: () => void;
}

/** A sheet of saved addresses. With none saved, it opens as the form. */
export function AddressPicker({ selectedId, onSelect, onClose }: Props): ReactNode {
  const { t, language } = useLocale();
  const query = useAddressesQuery();
  const [openedEmpty] = useState(query.data?.items.length === 0);
  const [editor, setEditor] = useState<{ address?: Address }>();
  const choose = (address: Address): void => {
    onSelect(address);
    onClose();
  };

  if (openedEmpty) return <AddressSheet onSaved={onSelect} onClose={onClose} />;
  return (
    <Sheet
      title={t('addresses.choose')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('addresses.add')}
          onPress={() => setEditor({})}
        />
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          items.map((address) => (
            <ChoiceRow
              key={address.id}
              title={address.name}
              hint={placeOf(address, language)}
              selected={address.id === selectedId}
              onPress={() => choose(address)}
              action={
                <IconButton
                  icon="create-outline"
                  color="blue"
                  label={t('addresses.editOf', { place: address.line })}
                  onPress={() => setEditor({ address })}
                />
              }
            />
          ))
        }
      </QueryState>
      {editor && <AddressSheet {...editor} onSaved={choose} onClose={() => setEditor(undefined)} />}
    </Sheet>
  );
}
