import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '@/hooks/useOptions';
import { Select } from '../Select';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: Option<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  return (
    <Field label={label} hint={hint} error={error}>
      <Select
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
