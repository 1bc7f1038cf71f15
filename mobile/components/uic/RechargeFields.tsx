import { type OnlineMethod, onlineMethods } from '@halbeej/core/orders/paymentMethods';
import { MAX_RECHARGE_PAISE, MIN_RECHARGE_PAISE, type NewRecharge } from '@halbeej/core/uic/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { PaymentChoices } from '@/components/payments/PaymentChoices';
import { Accordion } from '@/components/ui/Accordion';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MoneyField } from '@/components/ui/form/NumberField';
import { useLocale } from '@/hooks/useLocale';

const quickAmounts = [100_00, 200_00, 500_00, 1_000_00];
const limits = { min: formatRupees(MIN_RECHARGE_PAISE), max: formatRupees(MAX_RECHARGE_PAISE) };

interface Props {
  form: UseFormReturn<NewRecharge>;
  method: OnlineMethod;
  onMethodChange: (method: OnlineMethod) => void;
}

export function RechargeFields({ form, method, onMethodChange }: Props): ReactNode {
  const { t } = useLocale();
  const { control, setValue } = form;
  const chosen = useWatch({ control, name: 'amountPaise' });
  return (
    <>
      <MoneyField
        control={control}
        name="amountPaise"
        label={t('uic.amount')}
        hint={t('uic.amountHint', limits)}
        inputMode="numeric"
      />
      <ChipRow>
        {quickAmounts.map((amount) => (
          <Chip
            key={amount}
            label={formatRupees(amount)}
            selected={amount === chosen}
            onPress={() => setValue('amountPaise', amount, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <Accordion title={t('checkout.payBy')} summary={t(`payments.methods.${method}`)}>
        <PaymentChoices choices={onlineMethods} value={method} onChange={onMethodChange} />
      </Accordion>
    </>
  );
}
