import { LOW_STOCK_UNITS } from '@halbeej/core/catalogue/stockMovement';
import { groupDigits } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/hooks/useLocale';

export function OnHandPill({ units }: { units: number }): ReactNode {
  const { t } = useLocale();
  if (units === 0) return <Pill tone="red" label={t('cart.soldOut')} />;
  return (
    <Pill
      tone={units <= LOW_STOCK_UNITS ? 'amber' : 'green'}
      label={t('productEditor.stock.onHand', { units: groupDigits(units) })}
    />
  );
}
