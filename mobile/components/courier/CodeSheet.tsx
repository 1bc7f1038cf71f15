import { DELIVERY_CODE_LENGTH, Handover, type Parcel } from '@halbeej/core/delivery/api';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { HelplineButton } from '@/components/contacts/HelplineButton';
import { Button } from '@/components/ui/Button';
import { CodeBoxes } from '@/components/ui/CodeBoxes';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';
import { useUser } from '@/hooks/useUser';
import { useDeliverMutation } from '@/store/endpoints/courier';
import { asProblem } from '@/store/problem';
import { CashDue } from './CashDue';
import { NewCodeButton } from './NewCodeButton';

interface Props {
  parcel: Omit<Parcel, 'failedBecause'>;
  onClose: () => void;
}

/** Where a courier, or staff on their behalf, enters the buyer's code. */
export function CodeSheet(props: Props): ReactNode {
  return props.parcel.codeTriesLeft > 0 ? <CodeEntry {...props} /> : <CodeLocked {...props} />;
}

function CodeEntry({ parcel, onClose }: Props): ReactNode {
  const { id, number, addressSnapshot, collectPaise, codeTriesLeft } = parcel;
  const { t } = useLocale();
  const toast = useToast();
  const [deliver, { error }] = useDeliverMutation();
  const form = useZodForm(Handover, { otp: '' });
  const { field } = useController({ control: form.control, name: 'otp' });
  const { submit, isSubmitting } = useSubmit(form, async (body) => {
    const outcome = await deliver({ params: { id }, body });
    if (!outcome.error) {
      onClose();
      toast(t('courier.code.done', { number }));
    } else if (asProblem(outcome.error).code === 'delivery_code_wrong') {
      // Cleared, so that a second tap cannot spend another try on the same digits.
      form.setValue('otp', '');
    }
  });

  return (
    <Sheet
      title={t('courier.code.title', { number })}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          label={t('courier.code.submit')}
          disabled={field.value.length < DELIVERY_CODE_LENGTH}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <CashDue paise={collectPaise} />
      <Text align="center">{t('courier.code.hint', { name: addressSnapshot.name })}</Text>
      <CodeBoxes
        label={t('courier.code.label')}
        length={DELIVERY_CODE_LENGTH}
        value={field.value}
        onChange={field.onChange}
      />
      {error ? (
        <ProblemNotice error={error} />
      ) : (
        <Text color="muted" align="center">
          {t('courier.code.triesLeft', { count: codeTriesLeft })}
        </Text>
      )}
    </Sheet>
  );
}

function CodeLocked({ parcel: { id, number }, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const isStaff = useUser()?.role === 'staff';
  const shopPhone = useShop()?.supportPhone;
  const callShop = shopPhone ? (
    <HelplineButton label={t('courier.code.callShop')} phone={shopPhone} />
  ) : null;
  return (
    <Sheet
      title={t('courier.code.title', { number })}
      onClose={onClose}
      footer={isStaff ? <NewCodeButton orderId={id} /> : callShop}
    >
      <Notice tone="red" text={t('courier.code.locked')} />
    </Sheet>
  );
}
