import type { Order } from '@halbeej/core/orders/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { IconLine } from '@/components/ui/IconLine';
import { PriceSummary } from '@/components/ui/PriceSummary';
import { useLocale } from '@/hooks/useLocale';

type Totals = Pick<
  Order,
  'subtotalPaise' | 'discountPaise' | 'deliveryPaise' | 'totalPaise' | 'couponCode'
> & { savedPaise?: number };

/** The sums of an order, or of a cart that is about to become one. */
export function OrderSummary({ totals }: { totals: Totals }): ReactNode {
  const { t } = useLocale();
  const { subtotalPaise, discountPaise, deliveryPaise, couponCode, savedPaise } = totals;
  return (
    <PriceSummary
      totalPaise={totals.totalPaise}
      lines={[
        { label: t('orders.subtotal'), amount: subtotalPaise },
        {
          label: couponCode ? t('orders.discountWith', { code: couponCode }) : t('orders.discount'),
          amount: -discountPaise,
          color: discountPaise > 0 ? 'green' : 'text',
        },
        {
          label: t('orders.delivery'),
          amount: deliveryPaise,
          color: deliveryPaise > 0 ? 'text' : 'green',
        },
      ]}
    >
      {savedPaise ? (
        <IconLine
          icon="pricetag-outline"
          color="green"
          text={t('orders.saved', { amount: formatRupees(savedPaise) })}
        />
      ) : null}
    </PriceSummary>
  );
}
