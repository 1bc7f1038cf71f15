import type { PricedCart } from '@halbeej/core/cart/api';
import { CASH_LIMIT_PAISE } from '@halbeej/core/cart/pricing';
import { formatRupees, groupDigits } from '@halbeej/core/values/money';
import { skipToken } from '@reduxjs/toolkit/query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useToast } from '@/components/ui/Toast';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLocale } from '@/hooks/useLocale';
import { usePhoneQuoteQuery, usePlacePhoneOrderMutation } from '@/store/endpoints/board';
import { CallerFields } from './CallerFields';
import { PhoneOrderFields } from './form';
import { ItemFields } from './ItemFields';

export function PhoneOrderScreen(): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const withKey = useIdempotencyKey('phone_order');
  const [place, { data: placed }] = usePlacePhoneOrderMutation();
  const form = useZodForm(PhoneOrderFields, {
    phone: '',
    address: {
      name: '',
      phone: '',
      pin: '',
      line: '',
      district: '',
      state: undefined,
      landmark: '',
    },
    items: [],
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { data: items } = PhoneOrderFields.shape.items.safeParse(
    useWatch({ control, name: 'items' }),
  );
  const quoting = usePhoneQuoteQuery(items ? { body: { items } } : skipToken);
  const totalPaise = quoting.currentData?.totalPaise;

  const { submit, isSubmitting, error } = useSubmit(form, async (fields) => {
    const body = { ...fields, expectedTotalPaise: totalPaise ?? 0 };
    const { number } = await withKey((headers) => place({ headers, body }).unwrap());
    toast(t('board.phoneOrder.done', { number }));
  });

  if (placed) return <Redirect href={`/staff/order/${placed.id}`} />;
  return (
    <Screen
      wide
      title={t('board.phoneOrder.title')}
      footer={
        <ActionBar
          amount={{ label: t('board.phoneOrder.toPay'), paise: totalPaise ?? 0 }}
          above={<FormError control={control} error={error} />}
        >
          <Button
            needsNetwork
            label={t('board.phoneOrder.submit')}
            disabled={items && totalPaise === undefined}
            loading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      <TwoColumns
        first={
          <>
            <SectionHeader title={t('orders.items')} />
            <ItemFields form={form} />
            {items && (
              <QueryState query={quoting} skeleton={<Skeleton height={160} />}>
                {(quote) => <Quote quote={quote} />}
              </QueryState>
            )}
          </>
        }
        second={
          <>
            <SectionHeader title={t('board.buyer')} />
            <CallerFields form={form} />
          </>
        }
      />
      <LeaveGuard dirty={isDirty && !isSubmitting} />
    </Screen>
  );
}

function Quote({ quote }: { quote: PricedCart }): ReactNode {
  const { t, local } = useLocale();
  return (
    <>
      {quote.adjustments.map(({ productId, name, qty }) => (
        <Notice
          key={productId}
          tone="red"
          text={t('board.phoneOrder.short', { name: local(name), units: groupDigits(qty) })}
        />
      ))}
      <OrderSummary totals={quote} />
      {!quote.cashAllowed && (
        <Notice
          tone="amber"
          text={t('board.phoneOrder.largeCash', { limit: formatRupees(CASH_LIMIT_PAISE) })}
        />
      )}
    </>
  );
}
