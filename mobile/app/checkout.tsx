import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { CheckoutScreen } from '@/components/checkout/CheckoutScreen';
import { useLocale } from '@/hooks/useLocale';

export default function CheckoutRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly title={t('checkout.title')} icon="cart-outline" hint={t('cart.signInHint')}>
      <CheckoutScreen />
    </SignedInOnly>
  );
}
