import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { OrdersScreen } from '@/components/orders/OrdersScreen';
import { useLocale } from '@/hooks/useLocale';

export default function OrdersRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly title={t('orders.title')} icon="cube-outline" hint={t('orders.emptyHint')}>
      <OrdersScreen />
    </SignedInOnly>
  );
}
