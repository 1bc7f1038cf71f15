import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { PaymentScreen } from '@/components/payments/PaymentScreen';
import { useLocale } from '@/hooks/useLocale';

export default function PaymentRoute(): ReactNode {
  const { t } = useLocale();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <SignedInOnly title={t('payments.title')} icon="cube-outline" hint={t('orders.emptyHint')}>
      <PaymentScreen orderId={orderId} />
    </SignedInOnly>
  );
}
