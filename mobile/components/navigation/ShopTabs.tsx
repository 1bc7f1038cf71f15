import type { ReactNode } from 'react';
import { useCartCount } from '@/hooks/useCart';
import { useLocale } from '@/hooks/useLocale';
import { TabNavigator } from './TabNavigator';

export function ShopTabs(): ReactNode {
  const { t } = useLocale();
  const cartCount = useCartCount();
  return (
    <TabNavigator
      tabs={[
        { name: 'index', label: t('account.tabs.home'), icon: 'home' },
        { name: 'categories', label: t('account.tabs.categories'), icon: 'grid' },
        { name: 'rent', label: t('account.tabs.rent'), icon: 'tractor' },
        { name: 'cart', label: t('account.tabs.cart'), icon: 'cart', count: cartCount },
        { name: 'account', label: t('account.tabs.account'), icon: 'person' },
      ]}
    />
  );
}
