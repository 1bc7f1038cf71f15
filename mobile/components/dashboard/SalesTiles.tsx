import type { Dashboard } from '@halbeej/core/dashboard/api';
import { formatRupees, groupDigits } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { FigureTiles } from './FigureTiles';
import { useShortRupees } from './useShortRupees';

const WIDEST_EXACT_PAISE = 9_999_900;

export function SalesTiles({ days, months }: Pick<Dashboard, 'days' | 'months'>): ReactNode {
  const { t } = useLocale();
  const shortRupees = useShortRupees();
  const rupees = (paise = 0): string =>
    paise > WIDEST_EXACT_PAISE ? shortRupees(paise) : formatRupees(Math.round(paise / 100) * 100);
  const today = days.at(-1);
  const tiles = [
    { label: t('dashboard.ordersToday'), figure: groupDigits(today?.orders ?? 0) },
    { label: t('dashboard.salesToday'), figure: rupees(today?.salesPaise) },
    { label: t('dashboard.salesThisMonth'), figure: rupees(months.at(-1)?.salesPaise) },
  ];
  return <FigureTiles tiles={tiles} />;
}
