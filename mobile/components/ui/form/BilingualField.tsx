import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** Two fields for an `{ en, hi }` value. */
export function BilingualField<Values extends FieldValues, Output>({
  name,
  label,
  hint,
  ...shared
}: FieldProps<Values, Output> & { multiline?: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <TextField
        {...shared}
        name={`${name}.en` as FieldPath<Values>}
        label={t('common.form.inEnglish', { label })}
      />
      <TextField
        {...shared}
        name={`${name}.hi` as FieldPath<Values>}
        label={t('common.form.inHindi', { label })}
        hint={hint}
      />
    </>
  );
}
