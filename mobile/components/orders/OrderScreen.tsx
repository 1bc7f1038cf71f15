import type { Order } from '@halbeej/core/orders/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AddressText } from '@/components/addresses/AddressText';
import { InvoiceLinks } from '@/components/invoices/InvoiceLinks';
import { ReviewLink } from '@/components/reviews/ReviewLink';
import { ProblemReports } from '@/components/tickets/ProblemReports';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import { ArrivalLine } from './ArrivalLine';
import { CancelOrder } from './CancelOrder';
import { Handover } from './Handover';
import { OrderHeading } from './OrderHeading';
import { OrderLines } from './OrderLines';
import { OrderPayment } from './OrderPayment';
import { OrderSummary } from './OrderSummary';
import { OrderTimeline } from './OrderTimeline';
import { Thanks } from './Thanks';
import { useLiveOrder } from './useOrders';

export function OrderScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useLiveOrder(id);
  // Cancelling starts the page afresh: at the top, where the refund is, and with no question open.
  const phase = query.currentData?.status === 'cancelled' ? 'cancelled' : 'standing';
  return (
    <Screen key={phase} title={t('orders.detailTitle')} query={query}>
      <QueryState query={query}>{(order) => <Details order={order} />}</QueryState>
    </Screen>
  );
}

function Details({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const isMoneyTheNews = order.refunds.length > 0 || order.status === 'payment_failed';
  return (
    <>
      {order.status === 'placed' && <Thanks order={order} />}
      <Card>
        <OrderHeading order={order} />
        <ArrivalLine order={order} />
      </Card>
      <Handover order={order} />
      {isMoneyTheNews && <OrderPayment order={order} />}
      {isMoneyTheNews && order.refunds.length === 0 && (
        <Notice tone="blue" text={t('payments.failureHint')} />
      )}
      <Section title={t('orders.progress')}>
        <OrderTimeline events={order.events} />
      </Section>
      <Section title={t('orders.items')}>
        <OrderLines
          items={order.items}
          onOpen={({ productId }) => router.push(`/product/${productId}`)}
          below={({ productId: id, name, image }) =>
            order.status === 'delivered' && (
              <ReviewLink product={{ id, name, image }} orderId={order.id} />
            )
          }
        />
      </Section>
      <Section title={t('orders.payment')}>
        {!isMoneyTheNews && <OrderPayment order={order} />}
        <OrderSummary totals={order} />
        <InvoiceLinks order={order} />
      </Section>
      <Section title={t('orders.address')}>
        <Card>
          <AddressText address={order.addressSnapshot} />
        </Card>
      </Section>
      <ProblemReports about={{ kind: 'order', id: order.id }} />
      <CancelOrder order={order} />
    </>
  );
}
