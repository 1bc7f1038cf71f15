import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values, Output> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...input}
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
