import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useCartCount } from '@/hooks/useCart';
import { useLocale } from '@/hooks/useLocale';

/** For the header of a shop page that covers the tab bar. */
export function CartButton(): ReactNode {
  const { t } = useLocale();
  const count = useCartCount();
  return (
    <IconButton
      icon="cart-outline"
      label={t('cart.title')}
      count={count}
      onPress={() => router.dismissTo('/cart')}
    />
  );
}
