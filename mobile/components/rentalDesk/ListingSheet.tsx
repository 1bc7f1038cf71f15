import { equipmentLabels } from '@halbeej/core/rentals/equipment';
import {
  ListingEdit,
  MAX_LISTING_PICTURES,
  type StaffListing,
} from '@halbeej/core/rentals/listings';
import type { Supplier } from '@halbeej/core/rentals/suppliers';
import type { ReactNode } from 'react';
import { BilingualField } from '@/components/ui/form/BilingualField';
import { Pair } from '@/components/ui/form/Field';
import { MoneyField } from '@/components/ui/form/NumberField';
import { PicturesField } from '@/components/ui/form/PicturesField';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { VersionedEditorSheet } from '@/components/ui/form/VersionedEditorSheet';
import { useLocale } from '@/hooks/useLocale';
import { useOptions } from '@/hooks/useOptions';
import {
  useAddListingMutation,
  useEditListingMutation,
  useLazyStaffListingQuery,
} from '@/store/endpoints/rentalDesk';
import { SupplierField } from './SupplierField';

const blank = {
  supplierId: '',
  title: { en: '', hi: '' },
  district: '',
  depositPaise: 0,
  images: [],
  driverIncluded: false,
  fuelIncluded: false,
  active: true,
  version: 1,
};

export function ListingSheet({
  listing,
  onClose,
}: {
  listing?: StaffListing;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const types = useOptions(equipmentLabels);
  const [add] = useAddListingMutation();
  const [edit] = useEditListingMutation();
  const [read] = useLazyStaffListingQuery();
  const form = useZodForm(ListingEdit, listing ?? blank);
  const { control } = form;
  const params = listing && { id: listing.id };

  const suggestDistrict = ({ district }: Supplier): void => {
    if (!form.getValues('district')) form.setValue('district', district, { shouldValidate: true });
  };

  return (
    <VersionedEditorSheet
      title={t(listing ? 'rentalDesk.listings.edit' : 'rentalDesk.listings.add')}
      form={form}
      refusedAt={{ listing_has_rentals: 'supplierId', unknown_picture: 'images' }}
      readLatest={params && (() => read({ params }).unwrap())}
      onSave={(body) => (params ? edit({ params, body }) : add({ body })).unwrap()}
      onClose={onClose}
    >
      <SupplierField
        control={control}
        name="supplierId"
        label={t('rentals.supplier')}
        onSelect={suggestDistrict}
      />
      <Pair>
        <SelectField
          control={control}
          name="equipmentType"
          label={t('rentals.equipmentType')}
          options={types}
        />
        <TextField
          control={control}
          name="district"
          label={t('rentals.district')}
          autoCapitalize="words"
        />
      </Pair>
      <BilingualField control={control} name="title" label={t('rentalDesk.listings.title')} />
      <Pair>
        <MoneyField control={control} name="dailyRatePaise" label={t('rentalDesk.listings.rate')} />
        <MoneyField
          control={control}
          name="depositPaise"
          label={t('rentalDesk.listings.deposit')}
        />
      </Pair>
      <PicturesField
        control={control}
        name="images"
        label={t('rentalDesk.listings.pictures')}
        max={MAX_LISTING_PICTURES}
      />
      <SwitchField
        control={control}
        name="driverIncluded"
        label={t('rentals.driverIncluded.yes')}
      />
      <SwitchField control={control} name="fuelIncluded" label={t('rentals.fuelIncluded.yes')} />
      <SwitchField
        control={control}
        name="active"
        label={t('rentalDesk.listings.active')}
        hint={t('rentalDesk.listings.activeHint')}
      />
    </VersionedEditorSheet>
  );
}
