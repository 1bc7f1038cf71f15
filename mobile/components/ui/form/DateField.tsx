import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DateInput } from '../DateInput';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';

/** The value and its limits are `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...limits
}: FieldProps<Values, Output> & { min?: string; max?: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput
        {...limits}
        label={label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
