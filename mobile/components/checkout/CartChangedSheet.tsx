import type { Adjustment } from '@halbeej/core/cart/api';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CashLimitNotice } from '@/components/cart/CashLimitNotice';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { CartChange, OrderRequest } from './usePlaceOrder';

interface Props {
  change: CartChange;
  onConfirm: (request: OrderRequest) => void;
  onClose: () => void;
}

export function CartChangedSheet({ change, onConfirm, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const { request, cart } = change;
  const [before, now] = [formatRupees(request.expectedTotalPaise), formatRupees(cart.totalPaise)];
  const hasItems = cart.items.length > 0;
  const outgrewCash = request.choice === 'cod' && !cart.cashAllowed;

  const backToCart = (): void => {
    onClose();
    router.dismissTo('/cart');
  };
  const footer = (
    <>
      {outgrewCash && <Button label={t('checkout.changed.chooseMethod')} onPress={onClose} />}
      {hasItems && !outgrewCash && (
        <Button
          needsNetwork
          label={t('checkout.changed.confirm', { amount: now })}
          onPress={() => onConfirm({ ...request, expectedTotalPaise: cart.totalPaise })}
        />
      )}
      <Button variant="secondary" label={t('checkout.backToCart')} onPress={backToCart} />
    </>
  );

  return (
    <Sheet title={t('checkout.changed.title')} onClose={onClose} footer={footer}>
      <Text>
        {t(cart.adjustments.length > 0 ? 'checkout.changed.stock' : 'checkout.changed.prices')}{' '}
        {t('checkout.changed.hint')}
      </Text>
      {cart.adjustments.length > 0 && (
        <OrderLines items={cart.adjustments} below={(line) => <WhatChanged line={line} />} />
      )}
      {hasItems && before !== now && (
        <Notice tone="amber" text={t('checkout.changed.total', { before, now })} />
      )}
      {outgrewCash && <CashLimitNotice />}
      {hasItems && <OrderSummary totals={cart} />}
    </Sheet>
  );
}

function WhatChanged({ line: { qty, requestedQty, onSale } }: { line: Adjustment }): ReactNode {
  const { t } = useLocale();
  return (
    <Row wrap>
      {qty > 0 ? (
        <Pill tone="amber" label={t('cart.onlyLeft', { qty })} />
      ) : (
        <Pill tone="red" label={t(onSale ? 'cart.soldOut' : 'cart.withdrawn')} />
      )}
      <Text color="muted">{t('checkout.changed.quantity', { requestedQty })}</Text>
    </Row>
  );
}
