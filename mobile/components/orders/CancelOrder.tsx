import type { Order } from '@halbeej/core/orders/api';
import { buyerCanCancel } from '@halbeej/core/orders/status';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useCancelOrderMutation } from '@/store/endpoints/orders';
import { unlessAlready } from './unlessAlready';

/** The dialog outlives the button, to say why an order that shipped meanwhile was not cancelled. */
export function CancelOrder({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const [cancelOrder] = useCancelOrderMutation();
  const [isAsking, setIsAsking] = useState(false);

  const cancel = async (): Promise<void> => {
    await cancelOrder({ params: { id: order.id } })
      .unwrap()
      .catch(unlessAlready('cancelled'));
    toast(t('orders.cancel.done'));
  };

  return (
    <>
      {buyerCanCancel(order.status) && (
        <Button
          needsNetwork
          variant="danger"
          label={t('orders.cancel.button')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          danger
          icon="close-circle-outline"
          title={t('orders.cancel.title')}
          message={t(order.paymentState === 'paid' ? 'orders.cancel.paid' : 'orders.cancel.cash')}
          confirmLabel={t('orders.cancel.confirm')}
          cancelLabel={t('orders.cancel.keep')}
          onConfirm={cancel}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
