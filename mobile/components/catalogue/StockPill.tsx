import { LOW_STOCK_UNITS } from '@halbeej/core/catalogue/stockMovement';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/hooks/useLocale';

export function StockPill({ units }: { units: number }): ReactNode {
  const { t } = useLocale();
  if (units === 0) return <Pill tone="red" label={t('cart.soldOut')} />;
  if (units <= LOW_STOCK_UNITS)
    return <Pill tone="amber" label={t('cart.onlyLeft', { qty: units })} />;
  return <Pill tone="green" label={t('catalogue.inStock')} />;
}
