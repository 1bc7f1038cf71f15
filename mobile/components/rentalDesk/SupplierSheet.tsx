import { type Supplier, SupplierEdit } from '@halbeej/core/rentals/suppliers';
import { formatPhone } from '@halbeej/core/values/digits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { VersionedEditorSheet } from '@/components/ui/form/VersionedEditorSheet';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import {
  useAddSupplierMutation,
  useEditSupplierMutation,
  useLazySupplierQuery,
} from '@/store/endpoints/rentalDesk';

const blank = { name: '', phone: '', district: '', verified: false, version: 1 };

function valuesOf({ name, phone, district, verified, version }: Supplier): SupplierEdit {
  return { name, phone: formatPhone(phone), district, verified, version };
}

interface Props {
  supplier?: Supplier;
  onSaved?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier, onSaved, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [add] = useAddSupplierMutation();
  const [edit] = useEditSupplierMutation();
  const [read] = useLazySupplierQuery();
  const form = useZodForm(SupplierEdit, supplier ? valuesOf(supplier) : blank);
  const { control } = form;
  const verified = useWatch({ control, name: 'verified' });
  const params = supplier && { id: supplier.id };

  return (
    <VersionedEditorSheet
      title={t(supplier ? 'rentalDesk.suppliers.edit' : 'rentalDesk.suppliers.add')}
      form={form}
      readLatest={params && (() => read({ params }).unwrap().then(valuesOf))}
      onSave={(body) => (params ? edit({ params, body }) : add({ body })).unwrap().then(onSaved)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('rentalDesk.suppliers.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('rentalDesk.suppliers.phone')}
        hint={t('rentalDesk.suppliers.phoneHint')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="district"
        label={t('rentals.district')}
        autoCapitalize="words"
      />
      <SwitchField
        control={control}
        name="verified"
        label={t('rentals.verified')}
        hint={t('rentalDesk.suppliers.verifiedHint')}
      />
      {supplier?.verified && !verified && (
        <Notice tone="amber" text={t('rentalDesk.suppliers.losing')} />
      )}
    </VersionedEditorSheet>
  );
}
