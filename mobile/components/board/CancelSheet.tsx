import { because } from '@halbeej/core/api/fields';
import { CancelReason, type StaffOrder } from '@halbeej/core/orders/board';
import { cancelReasons } from '@halbeej/core/orders/reasons';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useMoveOrderMutation } from '@/store/endpoints/board';

const CancelForm = z
  .object({ choice: z.enum([...cancelReasons, 'other']), words: CancelReason })
  .refine(({ choice, words }) => choice !== 'other' || words, {
    path: ['words'],
    ...because('required'),
  })
  .transform(({ choice, words }) => ({ reason: choice === 'other' ? words : choice }));

interface Props {
  order: StaffOrder;
  onClose: () => void;
}

export function CancelSheet({ order: { id, refundablePaise }, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [move] = useMoveOrderMutation();
  const form = useZodForm(CancelForm, { choice: undefined, words: '' });
  const choice = useWatch({ control: form.control, name: 'choice' });
  const options = [
    ...cancelReasons.map((value) => ({ value, label: t(`orders.reasons.${value}`) })),
    { value: 'other', label: t('board.cancel.other') },
  ];
  const effect =
    refundablePaise > 0
      ? t('board.cancel.refunds', { amount: formatRupees(refundablePaise) })
      : t('board.cancel.restocks');

  return (
    <EditorSheet
      title={t('orders.cancel.title')}
      form={form}
      saveLabel={t('orders.cancel.confirm')}
      savedMessage={t('orders.cancel.done')}
      onSave={({ reason }) =>
        move({ params: { id }, body: { status: 'cancelled', reason } }).unwrap()
      }
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="choice"
        label={t('board.cancel.reason')}
        choose="one"
        options={options}
      />
      {choice === 'other' && (
        <TextField multiline control={form.control} name="words" label={t('board.cancel.words')} />
      )}
      <Notice tone="amber" text={effect} />
    </EditorSheet>
  );
}
