import type { StaffOrder } from '@halbeej/core/orders/board';
import { isOpen, stillInShop } from '@halbeej/core/orders/status';
import { type ReactNode, useState } from 'react';
import { InvoiceLinks } from '@/components/invoices/InvoiceLinks';
import { ArrivalLine } from '@/components/orders/ArrivalLine';
import { OrderHeading } from '@/components/orders/OrderHeading';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderPayment } from '@/components/orders/OrderPayment';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useStaffOrderQuery } from '@/store/endpoints/board';
import { CancelSheet } from './CancelSheet';
import { DeliveryPanel } from './DeliveryPanel';
import { LotsSheet } from './LotsSheet';
import { NextStepButton } from './NextStepButton';
import { StaffCodeSheet } from './StaffCodeSheet';

const sheets = { code: StaffCodeSheet, lots: LotsSheet, cancel: CancelSheet };
type SheetName = keyof typeof sheets;

export function StaffOrderScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useStaffOrderQuery({ params: { id } }, usePolling()));
  const [sheet, setSheet] = useState<SheetName>();
  const order = query.currentData;
  const OpenSheet = sheet && sheets[sheet];

  return (
    <Screen
      wide
      title={t('orders.detailTitle')}
      query={query}
      footer={
        order &&
        isOpen(order.status) && (
          <ActionBar
            amount={{
              label: t(`orders.paymentState.${order.paymentState}`),
              paise: order.totalPaise,
            }}
          >
            <NextStepButton order={order} onEnterCode={() => setSheet('code')} />
          </ActionBar>
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => <Details order={loaded} onOpen={setSheet} />}
      </QueryState>
      {order && OpenSheet && <OpenSheet order={order} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

function Details({
  order,
  onOpen,
}: {
  order: StaffOrder;
  onOpen: (sheet: SheetName) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <TwoColumns
      first={
        <>
          <Card variant="gold">
            <OrderHeading order={order} />
            <ArrivalLine order={order} />
            {order.byPhone && <IconLine icon="call-outline" text={t('board.byPhone')} />}
          </Card>
          <Section title={t('orders.items')}>
            <OrderLines items={order.items} />
            {stillInShop.includes(order.status) && (
              <Button
                compact
                variant="secondary"
                icon="create-outline"
                label={t('board.lots.title')}
                onPress={() => onOpen('lots')}
              />
            )}
          </Section>
          <DeliveryPanel order={order} />
        </>
      }
      second={
        <>
          <Section title={t('orders.progress')}>
            <OrderTimeline events={order.events} />
          </Section>
          <Section title={t('orders.payment')}>
            <OrderPayment order={order} />
            <OrderSummary totals={order} />
            <InvoiceLinks order={order} />
          </Section>
          {isOpen(order.status) && (
            <Button
              variant="danger"
              label={t('orders.cancel.button')}
              onPress={() => onOpen('cancel')}
            />
          )}
        </>
      }
    />
  );
}
