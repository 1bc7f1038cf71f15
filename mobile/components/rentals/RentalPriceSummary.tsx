import type { Rental } from '@halbeej/core/rentals/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { PriceSummary } from '@/components/ui/PriceSummary';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  price: Pick<Rental, 'days' | 'dailyRatePaise' | 'depositPaise' | 'totalPaise'>;
  children?: ReactNode;
}

export function RentalPriceSummary({ price, children }: Props): ReactNode {
  const { t } = useLocale();
  const { days, dailyRatePaise, depositPaise, totalPaise } = price;
  const rent = {
    label: `${t('common.time.days', { count: days })} × ${formatRupees(dailyRatePaise)}`,
    amount: totalPaise - depositPaise,
  };
  const deposit = { label: t('rentals.deposit.label'), amount: depositPaise };
  return (
    <PriceSummary lines={depositPaise > 0 ? [rent, deposit] : [rent]} totalPaise={totalPaise}>
      {children}
    </PriceSummary>
  );
}
