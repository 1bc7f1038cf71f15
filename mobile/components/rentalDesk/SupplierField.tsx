import type { Supplier } from '@halbeej/core/rentals/suppliers';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/ui/form/Field';
import { useFieldErrorText } from '@/components/ui/form/fieldError';
import { PickerButton } from '@/components/ui/PickerButton';
import { useLocale } from '@/hooks/useLocale';
import { useSupplierQuery } from '@/store/endpoints/rentalDesk';
import { SupplierPicker } from './SupplierPicker';

export function SupplierField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onSelect,
}: FieldProps<Values, Output> & { onSelect: (supplier: Supplier) => void }): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  const { currentData: supplier } = useSupplierQuery(
    { params: { id: field.value } },
    { skip: !field.value },
  );
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field
      label={label}
      error={error}
      hint={supplier?.verified === false ? t('rentalDesk.listings.unverifiedHint') : undefined}
    >
      <PickerButton
        label={label}
        text={supplier?.name}
        placeholder={t(field.value ? 'common.loading' : 'common.form.choose')}
        icon="chevron-down"
        invalid={fieldState.invalid}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <SupplierPicker
          selectedId={field.value}
          onSelect={(picked) => {
            field.onChange(picked.id);
            onSelect(picked);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
