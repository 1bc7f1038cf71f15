import { type Address, AddressInput } from '@halbeej/core/addresses/api';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';
import {
  useAddAddressMutation,
  useAddressesQuery,
  useEditAddressMutation,
} from '@/store/endpoints/addresses';
import { AddressFields } from './AddressFields';

const AddressForm = z.object({ address: AddressInput });

interface Props {
  /** Left out, the sheet adds a new one. */
  address?: Address;
  onSaved?: (address: Address) => void;
  onClose: () => void;
}

export function AddressSheet({ address, onSaved, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const isFirst = useAddressesQuery().data?.items.length === 0;
  const [add] = useAddAddressMutation();
  const [edit] = useEditAddressMutation();
  const person = address ?? user;
  const form = useZodForm(AddressForm, {
    address: {
      pin: '',
      line: '',
      district: '',
      state: undefined,
      isDefault: false,
      ...address,
      name: person?.name,
      phone: person?.phone.replace('+91', ''),
      landmark: address?.landmark ?? '',
    },
  });

  const save = async ({ address: body }: z.output<typeof AddressForm>): Promise<void> => {
    const saved = await (
      address ? edit({ params: { id: address.id }, body }) : add({ body })
    ).unwrap();
    onSaved?.(saved);
  };

  return (
    <EditorSheet
      title={t(address ? 'addresses.edit' : 'addresses.add')}
      form={form}
      onSave={save}
      onClose={onClose}
      saveLabel={t('addresses.save')}
      savedMessage={t('addresses.saved')}
    >
      <AddressFields form={form} />
      {!isFirst && !address?.isDefault && (
        <SwitchField
          control={form.control}
          name="address.isDefault"
          label={t('addresses.fields.isDefault')}
        />
      )}
    </EditorSheet>
  );
}
