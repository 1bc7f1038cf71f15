import type { PricedCart } from '@halbeej/core/cart/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { OpenPaymentNotice } from '@/components/payments/OpenPaymentNotice';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCart } from '@/hooks/useCart';
import { useLocale } from '@/hooks/useLocale';
import { useAddressesQuery } from '@/store/endpoints/addresses';
import { CartLineCard } from './CartLineCard';
import { CashLimitNotice } from './CashLimitNotice';
import { Coupon } from './Coupon';
import { EmptyCart } from './EmptyCart';
import { FreeDeliveryMeter } from './FreeDeliveryMeter';

export function CartScreen(): ReactNode {
  const { t } = useLocale();
  const query = useCart();
  const cart = query.currentData;
  // Read ahead, so that checkout opens ready on a slow link.
  useAddressesQuery();

  const footer = cart && cart.items.length > 0 && (
    <ActionBar
      amount={{ label: t('cart.items', { count: cart.items.length }), paise: cart.totalPaise }}
      above={!cart.cashAllowed && <CashLimitNotice />}
    >
      <Button
        needsNetwork
        label={t('cart.checkout')}
        onPress={() => router.navigate('/checkout')}
      />
    </ActionBar>
  );

  return (
    <Screen title={t('cart.title')} query={query} footer={footer}>
      <OpenPaymentNotice />
      <QueryState query={query}>{(loaded) => <Contents cart={loaded} />}</QueryState>
    </Screen>
  );
}

function Contents({ cart }: { cart: PricedCart }): ReactNode {
  const lines = [...cart.items, ...cart.adjustments.filter((line) => line.qty === 0)];
  if (lines.length === 0) return <EmptyCart />;

  const canOrder = cart.items.length > 0;
  return (
    <>
      {canOrder && <FreeDeliveryMeter missingPaise={cart.toFreeDeliveryPaise} />}
      {lines.map((line) => (
        <CartLineCard key={line.productId} line={line} />
      ))}
      {canOrder && (
        <Coupon coupon={cart.coupon} productIds={cart.items.map((line) => line.productId)} />
      )}
      {canOrder && <OrderSummary totals={cart} />}
    </>
  );
}
