import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';

export function EmptyCart(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('cart.emptyTitle')}
      hint={t('cart.emptyHint')}
      action={{ label: t('cart.browse'), onPress: () => router.navigate('/categories') }}
    />
  );
}
