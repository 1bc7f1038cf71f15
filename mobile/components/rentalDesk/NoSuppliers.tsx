import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';

export function NoSuppliers(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('rentalDesk.suppliers.empty')}
      hint={t('rentalDesk.suppliers.emptyHint')}
    />
  );
}
