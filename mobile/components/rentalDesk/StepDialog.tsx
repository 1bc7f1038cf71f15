import { MoveNote } from '@halbeej/core/rentals/api';
import { formatPhone } from '@halbeej/core/values/digits';
import { formatRupees } from '@halbeej/core/values/money';
import { istDate } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useToast } from '@/components/ui/Toast';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useMoveRentalMutation, useReturnDepositMutation } from '@/store/endpoints/rentalDesk';
import type { RentalTask } from './RentalSteps';

type Props<Step = RentalTask['step']> = RentalTask & { step: Step; onClose: () => void };

export function StepDialog({ rental, step, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const toast = useToast();
  const [move] = useMoveRentalMutation();
  const [returnDeposit] = useReturnDepositMutation();
  const isEarly = istDate(useNow()) < rental.startDate && step === 'in_use';
  if (step === 'rejected' || step === 'cancelled')
    return <CallOffSheet rental={rental} step={step} onClose={onClose} />;

  const take = async (): Promise<void> => {
    const params = { id: rental.id };
    await (
      step === 'deposit' ? returnDeposit({ params }) : move({ params, body: { status: step } })
    ).unwrap();
    toast(t(`rentalDesk.steps.${step}.done`));
  };
  return (
    <ConfirmDialog
      icon={step === 'deposit' ? 'cash-outline' : 'tractor'}
      title={t(isEarly ? 'rentalDesk.handOverEarly' : `rentalDesk.steps.${step}.title`)}
      message={t(`rentalDesk.steps.${step}.message`, {
        supplier: rental.supplier.name,
        phone: formatPhone(rental.supplier.phone),
        dates: dates.range(rental.startDate, rental.endDate),
        total: formatRupees(rental.totalPaise),
        deposit: formatRupees(rental.depositPaise),
      })}
      confirmLabel={t(`rentalDesk.steps.${step}.button`)}
      cancelLabel={t('rentalDesk.notYet')}
      onConfirm={take}
      onClose={onClose}
    />
  );
}

function CallOffSheet({
  rental: { id, number },
  step: status,
  onClose,
}: Props<'rejected' | 'cancelled'>): ReactNode {
  const { t } = useLocale();
  const [move] = useMoveRentalMutation();
  const form = useZodForm(MoveNote, { note: '' });
  return (
    <EditorSheet
      title={t(`rentalDesk.steps.${status}.title`, { number })}
      saveLabel={t(`rentalDesk.steps.${status}.button`)}
      savedMessage={t(`rentalDesk.steps.${status}.done`)}
      form={form}
      onSave={({ note }) => move({ params: { id }, body: { status, note } }).unwrap()}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('rentalDesk.reason')}
        hint={t('rentalDesk.reasonHint')}
      />
    </EditorSheet>
  );
}
