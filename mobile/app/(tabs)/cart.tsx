import type { ReactNode } from 'react';
import { SignedInOnly } from '@/components/auth/SignedInOnly';
import { CartScreen } from '@/components/cart/CartScreen';
import { useLocale } from '@/hooks/useLocale';

export default function CartRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <SignedInOnly title={t('cart.title')} icon="cart-outline" hint={t('cart.signInHint')}>
      <CartScreen />
    </SignedInOnly>
  );
}
