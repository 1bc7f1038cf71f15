import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';

// Checkout lies on top of the tabs, and the cart is one of them.
function browse(): void {
  if (router.canDismiss()) router.dismissTo('/categories');
  else router.navigate('/categories');
}

export function EmptyCart(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('cart.emptyTitle')}
      hint={t('cart.emptyHint')}
      action={{ label: t('cart.browse'), onPress: browse }}
    />
  );
}
