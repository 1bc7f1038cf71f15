import type { OnlineMethod } from '@halbeej/core/orders/paymentMethods';
import type { Route } from '@react-navigation/native';
import { router, useNavigationContainerRef, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { attemptAnswered, attemptStarted } from '@/store/attempts';
import { checkoutChanged, selectCheckout } from '@/store/checkout';
import { type PaymentResult, usePay, usePaymentVerdict } from './useOnlinePayment';

// Android often ends the app while the UPI app is in front, so the order being paid is saved.
const purpose = 'payment';

export function useOrderBeingPaid(): string | undefined {
  return useAppSelector((state) => state.attempts.keys[purpose]);
}

function useConclude(): (orderId: string, result: PaymentResult) => void {
  const { t } = useLocale();
  const store = useAppStore();
  const toast = useToast();
  const navigation = useNavigationContainerRef();
  const isOnScreen = (orderId: string): boolean => {
    const route = navigation.getCurrentRoute() as Route<string> | undefined;
    return Object.values(route?.params ?? {}).includes(orderId);
  };

  return (orderId, { status, outcome }) => {
    if (status === 'pending' || store.getState().attempts.keys[purpose] !== orderId) return;
    store.dispatch(attemptAnswered({ purpose, key: orderId }));
    store.dispatch(checkoutChanged({ paymentFailed: status !== 'paid' }));
    const failure = outcome === 'cancelled' ? outcome : 'failed';
    if (status !== 'paid') toast(t(`payments.failure.${failure}`));
    else if (!isOnScreen(orderId)) toast(t('orders.placed'));
  };
}

export function usePayForOrder(): (orderId: string, method: OnlineMethod) => Promise<void> {
  const store = useAppStore();
  const pay = usePay();
  const conclude = useConclude();

  return async (orderId, method) => {
    store.dispatch(attemptStarted({ purpose, key: orderId }));
    await store.persistor.flush();
    conclude(orderId, await pay(orderId, method));
  };
}

/** Follows a payment whose verdict was missed, and shows it first if the app has just restarted. */
export function useOpenPaymentWatch(): void {
  const orderId = useOrderBeingPaid();
  const isCheckingOut = useAppSelector((state) => selectCheckout(state).step !== undefined);
  const status = usePaymentVerdict(isCheckingOut ? undefined : orderId);
  const conclude = useConclude();
  const isAtHome = usePathname() === '/';
  const [interruptedId] = useState(isAtHome ? orderId : undefined);

  useEffect(() => {
    if (interruptedId) router.push(`/payment/${interruptedId}`);
  }, [interruptedId]);

  useEffect(() => {
    if (orderId) conclude(orderId, { status });
  }, [conclude, orderId, status]);
}
