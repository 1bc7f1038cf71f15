import { useRef, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

interface Submission {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** What the last attempt threw, for a `ProblemNotice`. */
  error: unknown;
}

/** Checks the form, then runs `send` once at a time. A failure leaves the fields as they are. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => unknown,
): Submission {
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<unknown>();
  const isRunning = useRef(false);

  const submit = async (): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(undefined);
    await form
      .handleSubmit((values) => send(values))()
      .catch(setError);
    isRunning.current = false;
  };
  return { submit, isSubmitting, error };
}
