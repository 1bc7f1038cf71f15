import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../Toggle';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FieldProps<Values, Output> & { disabled?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  return (
    <Field error={error}>
      <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />
    </Field>
  );
}
