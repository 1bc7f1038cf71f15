import { CASH_LIMIT_PAISE } from '@halbeej/core/cart/pricing';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { useCanPayOnline } from '@/components/payments/useOnlinePayment';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';

export function CashLimitNotice(): ReactNode {
  const { t } = useLocale();
  const words = useCanPayOnline() ? 'cart.overCashLimit' : 'cart.overCashLimitCashOnly';
  const limit = formatRupees(CASH_LIMIT_PAISE);
  return <Notice tone="amber" icon="cash-outline" text={t(words, { limit })} />;
}
