import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { OrderScreen } from '@/components/orders/OrderScreen';
import { useLocale } from '@/hooks/useLocale';

export default function OrderRoute(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly title={t('orders.detailTitle')} icon="cube-outline" hint={t('orders.emptyHint')}>
      <OrderScreen id={id} />
    </SignedInOnly>
  );
}
