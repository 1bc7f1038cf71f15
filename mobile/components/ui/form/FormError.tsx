import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { Notice, ProblemNotice } from '../Notice';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  error: unknown;
}

/** Sits by the submit button, since a field with an error may have scrolled out of sight. */
export function FormError<Values extends FieldValues, Output>({
  control,
  error,
}: Props<Values, Output>): ReactNode {
  const { t } = useLocale();
  const state = useFormState({ control });
  if (hasErrors(state)) return <Notice tone="red" text={t('common.form.checkFields')} />;
  return <ProblemNotice error={error} />;
}

// The form changes `errors` in place, so only the state around it shows that something changed.
function hasErrors(state: { errors: object }): boolean {
  return Object.keys(state.errors).length > 0;
}
