import type { ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { TabNavigator } from './TabNavigator';

export function StaffTabs(): ReactNode {
  const { t } = useLocale();
  return (
    <TabNavigator
      tabs={[
        { name: 'index', label: t('staff.tabs.home'), icon: 'stats-chart' },
        { name: 'orders', label: t('staff.tabs.orders'), icon: 'receipt' },
        { name: 'products', label: t('staff.tabs.products'), icon: 'cube' },
        { name: 'more', label: t('staff.tabs.more'), icon: 'apps' },
      ]}
    />
  );
}
