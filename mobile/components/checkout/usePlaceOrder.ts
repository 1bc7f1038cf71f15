import { Cart } from '@halbeej/core/cart/api';
import { type Href, router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { usePayForOrder } from '@/components/payments/useOrderPayment';
import { useToast } from '@/components/ui/Toast';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLocale } from '@/hooks/useLocale';
import { useAppStore } from '@/hooks/useStore';
import { receiveCart } from '@/store/cart/saving';
import { checkoutChanged, type PaymentChoice, selectCheckout } from '@/store/checkout';
import { ordersApi, usePlaceOrderMutation } from '@/store/endpoints/orders';
import { asProblem, type Problem } from '@/store/problem';
import { orderHref } from '@/components/orders/orderHref';

export const ORDER_PURPOSE = 'order';

export interface OrderRequest {
  addressId: string;
  choice: PaymentChoice;
  expectedTotalPaise: number;
}

/** A request that the server would not take as it stood, with the cart that it offers instead. */
export interface CartChange {
  request: OrderRequest;
  cart: Cart;
}

interface Placing {
  place(request: OrderRequest): Promise<void>;
  problem?: Problem;
  change?: CartChange;
  dismiss(): void;
}

export function usePlaceOrder(): Placing {
  const { t } = useLocale();
  const store = useAppStore();
  const navigation = useNavigation();
  const toast = useToast();
  const withKey = useIdempotencyKey(ORDER_PURPOSE);
  const payFor = usePayForOrder();
  const [placeOrder] = usePlaceOrderMutation();
  const [setback, setSetback] = useState<Pick<Placing, 'problem' | 'change'>>({});

  // The buyer may have left checkout while a slow reply was on its way.
  const moveOnTo = (href: Href): void =>
    navigation.isFocused() ? router.replace(href) : router.push(href);

  async function send({ choice, ...rest }: OrderRequest): Promise<void> {
    const body = { ...rest, paymentMethod: choice === 'cod' ? choice : ('online' as const) };
    const order = await withKey((headers) => placeOrder({ headers, body }).unwrap());
    const arg = { params: { id: order.id } };
    store.dispatch(
      ordersApi.util.upsertQueryEntries([{ endpointName: 'order', arg, value: order }]),
    );

    const mustPay = choice !== 'cod' && order.status === 'pending_payment';
    if (mustPay) store.dispatch(checkoutChanged({ step: 'paying', choice }));
    moveOnTo(orderHref(order));
    if (mustPay) await payFor(order.id, choice);
  }

  function explain(problem: Problem, request: OrderRequest): void {
    if (problem.code === 'cart_changed') {
      const cart = Cart.parse(problem.details);
      void store.dispatch(receiveCart(cart));
      setSetback({ change: { request, cart } });
    } else if (problem.code === 'earlier_order_paid' || problem.code === 'idempotency_key_reused') {
      toast(t('checkout.earlierOrder'));
      moveOnTo('/orders');
    } else {
      setSetback({ problem });
    }
  }

  async function place(request: OrderRequest): Promise<void> {
    if (selectCheckout(store.getState()).step) return;
    setSetback({});
    store.dispatch(checkoutChanged({ step: 'placing', paymentFailed: false }));
    await send(request)
      .finally(() => store.dispatch(checkoutChanged({ step: undefined })))
      .catch((error: unknown) => explain(asProblem(error), request));
  }

  return { place, ...setback, dismiss: () => setSetback({}) };
}
