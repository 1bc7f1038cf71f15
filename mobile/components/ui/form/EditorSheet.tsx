import type { ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { useToast } from '../Toast';
import { FormError } from './FormError';
import { useIsPictureOnItsWay } from './usePictureUpload';
import { useSubmit } from './useSubmit';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** When it resolves the sheet closes. If it throws, the sheet stays and shows why. */
  onSave: (values: Output) => unknown;
  onClose: () => void;
  saveLabel?: string;
  savedMessage?: string;
  children: ReactNode;
}

export function EditorSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onClose,
  saveLabel,
  savedMessage,
  children,
}: Props<Values, Output>): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const isPictureOnItsWay = useIsPictureOnItsWay();
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting, error } = useSubmit(form, async (values) => {
    await onSave(values);
    onClose();
    toast(savedMessage ?? t('common.saved'));
  });

  return (
    <Sheet
      title={title}
      dirty={isDirty || isPictureOnItsWay}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} error={error} />
          <Button
            label={saveLabel ?? t('common.save')}
            needsNetwork
            disabled={isPictureOnItsWay}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
