import type { Order } from '@halbeej/core/orders/api';
import { formatRupees } from '@halbeej/core/values/money';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';
import { selectCheckout } from '@/store/checkout';
import { useOrderQuery } from '@/store/endpoints/orders';
import { NotPaidButton } from './NotPaidButton';
import { usePaymentVerdict } from './useOnlinePayment';
import { useOrderBeingPaid } from './useOrderPayment';

export function PaymentScreen({ orderId }: { orderId: string }): ReactNode {
  const { t } = useLocale();
  const query = useOrderQuery({ params: { id: orderId } });
  const isPaying = useAppSelector((state) => selectCheckout(state).step === 'paying');
  const isRemembered = useOrderBeingPaid() === orderId;
  const status = query.currentData?.status;
  const isOpen = status === 'pending_payment';
  usePaymentVerdict(isOpen && !isPaying ? orderId : undefined);

  if (status && !isOpen && !isPaying) {
    return <Redirect href={status === 'payment_failed' ? '/checkout' : `/orders/${orderId}`} />;
  }
  // A buyer whose money is in doubt is told so even when the order cannot be read.
  const waiting = <Waiting orderId={orderId} order={query.currentData} isPaying={isPaying} />;
  return (
    <Screen title={t('payments.title')} query={query}>
      {isRemembered ? waiting : <QueryState query={query}>{() => waiting}</QueryState>}
    </Screen>
  );
}

interface WaitingProps {
  orderId: string;
  order: Order | undefined;
  isPaying: boolean;
}

function Waiting({ orderId, order, isPaying }: WaitingProps): ReactNode {
  const { t } = useLocale();
  const { choice } = useAppSelector(selectCheckout);
  const method = t(`payments.methods.${isPaying && choice ? choice : 'online'}`);

  return (
    <>
      {order && (
        <View style={styles.amount}>
          <Text variant="amount" color="green">
            {formatRupees(order.totalPaise)}
          </Text>
          <Text color="muted" align="center">
            {`${method} · ${t('orders.number', { number: order.number })}`}
          </Text>
        </View>
      )}
      <View aria-live="polite" style={styles.progress}>
        <Spinner size="large" />
        <Text role="heading" variant="heading" align="center">
          {t(isPaying ? 'payments.paying' : 'payments.checking')}
        </Text>
        <Text color="muted" align="center">
          {t(isPaying ? 'payments.payingHint' : 'payments.checkingHint')}
        </Text>
      </View>
      {!isPaying && <NotPaidButton id={orderId} />}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', paddingTop: space.xxl },
  progress: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.xl },
});
