import type { PricedCart } from '@halbeej/core/cart/api';
import { type ReactNode, useEffect, useState } from 'react';
import { AddressBox } from '@/components/addresses/AddressBox';
import { AddressPicker } from '@/components/addresses/AddressPicker';
import { CashLimitNotice } from '@/components/cart/CashLimitNotice';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { OpenPaymentNotice } from '@/components/payments/OpenPaymentNotice';
import { PaymentChoices } from '@/components/payments/PaymentChoices';
import { DeliveryNote } from '@/components/places/DeliveryNote';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCart } from '@/hooks/useCart';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { checkoutChanged, selectCheckout } from '@/store/checkout';
import type { Problem } from '@/store/problem';
import { CartChangedSheet } from './CartChangedSheet';
import { type OrderChoices, useOrderChoices } from './useOrderChoices';
import { usePlaceOrder } from './usePlaceOrder';

export function CheckoutScreen(): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const query = useCart();
  const cart = query.currentData;
  const choices = useOrderChoices(cart);
  const { step } = useAppSelector(selectCheckout);
  const { place, problem, change, dismiss } = usePlaceOrder();
  const { address, needsAddress, choice, request } = choices;
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => () => void dispatch(checkoutChanged({ paymentFailed: false })), [dispatch]);

  const footer = cart && cart.items.length > 0 && (
    <ActionBar
      amount={{
        label: choice ? t(`payments.methods.${choice}`) : t('common.total'),
        paise: cart.totalPaise,
      }}
      above={choice ? <Setback problem={problem} /> : <CashLimitNotice />}
    >
      {needsAddress ? (
        <Button
          label={t(address ? 'addresses.change' : 'addresses.add')}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <Button
          needsNetwork
          label={t('checkout.place')}
          disabled={!request}
          loading={step !== undefined || query.isSaving}
          onPress={() => request && place(request)}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen title={t('checkout.title')} query={query} footer={footer}>
      <OpenPaymentNotice />
      <QueryState query={query} empty={<EmptyCart />}>
        {(loaded) => <Review cart={loaded} choices={choices} />}
      </QueryState>
      {isPicking && (
        <AddressPicker
          selectedId={address?.id}
          onSelect={({ id }) => dispatch(checkoutChanged({ addressId: id }))}
          onClose={() => setIsPicking(false)}
        />
      )}
      {change && <CartChangedSheet change={change} onConfirm={place} onClose={dismiss} />}
    </Screen>
  );
}

function Setback({ problem }: { problem: Problem | undefined }): ReactNode {
  const { t } = useLocale();
  const { paymentFailed } = useAppSelector(selectCheckout);
  if (paymentFailed) return <Notice tone="red" text={t('payments.failureHint')} />;
  if (problem && !problem.status) return <Notice tone="red" text={t('checkout.unanswered')} />;
  return <ProblemNotice error={problem} />;
}

function Review({ cart, choices }: { cart: PricedCart; choices: OrderChoices }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { address, offered, choice } = choices;
  return (
    <>
      <Section title={t('checkout.deliverTo')}>
        <AddressBox
          address={address}
          onSelect={({ id }) => dispatch(checkoutChanged({ addressId: id }))}
        />
        {address && <DeliveryNote pin={address.pin} />}
      </Section>
      <Section title={t('orders.items')}>
        <OrderLines items={cart.items} />
      </Section>
      <Section title={t('checkout.payBy')}>
        <PaymentChoices
          choices={offered}
          value={choice}
          overCashLimit={!cart.cashAllowed}
          onChange={(next) => dispatch(checkoutChanged({ choice: next }))}
        />
      </Section>
      <OrderSummary totals={cart} />
    </>
  );
}
