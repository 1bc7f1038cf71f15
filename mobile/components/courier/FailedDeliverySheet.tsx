import { FailedDelivery } from '@halbeej/core/delivery/api';
import { failedDeliveryReasons } from '@halbeej/core/orders/reasons';
import type { ReactNode } from 'react';
import { unlessAlready } from '@/components/orders/unlessAlready';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useLocale } from '@/hooks/useLocale';
import { useFailDeliveryMutation } from '@/store/endpoints/courier';

interface Props {
  orderId: string;
  onClose: () => void;
}

export function FailedDeliverySheet({ orderId, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [fail] = useFailDeliveryMutation();
  const form = useZodForm(FailedDelivery, { reason: undefined });
  return (
    <EditorSheet
      title={t('courier.fail.button')}
      form={form}
      savedMessage={t('courier.fail.done')}
      onSave={(body) =>
        fail({ params: { id: orderId }, body })
          .unwrap()
          .catch(unlessAlready('shipped'))
      }
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="reason"
        label={t('courier.fail.title')}
        choose="one"
        options={failedDeliveryReasons.map((value) => ({
          value,
          label: t(`orders.reasons.${value}`),
        }))}
      />
    </EditorSheet>
  );
}
