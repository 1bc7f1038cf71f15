import type { Order } from '@halbeej/core/orders/api';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useOrderInvoicesQuery } from '@/store/endpoints/invoices';
import { InvoiceRow } from './InvoiceRow';

/** An order's invoice and credit notes, for its buyer or staff. Nothing until it has shipped. */
export function InvoiceLinks({
  order,
}: {
  order: Pick<Order, 'id' | 'status' | 'events' | 'refunds'>;
}): ReactNode {
  if (!order.events.some((event) => event.status === 'shipped')) return null;
  // Cancelling and refunding bring a credit note, so each starts the list afresh.
  const credits = order.refunds.length + Number(order.status === 'cancelled');
  return <Documents key={credits} orderId={order.id} />;
}

function Documents({ orderId }: { orderId: string }): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const isStaff = useUser()?.role === 'staff';
  const query = useFreshOnFocus(useOrderInvoicesQuery({ params: { id: orderId } }));
  const documents = query.currentData;

  if (!documents) {
    return (
      query.isError && (
        <Notice tone="grey" text={t('invoices.notLoaded')}>
          <LinkText label={t('common.retry')} onPress={query.refetch} />
        </Notice>
      )
    );
  }
  if (documents.isWaiting) {
    return isStaff ? (
      <Notice tone="amber" text={t('invoices.waitingForStaff')}>
        <LinkText
          chevron
          label={t('invoices.seeMissing')}
          onPress={() => router.push('/staff/invoices')}
        />
      </Notice>
    ) : (
      <Notice tone="blue" text={t('invoices.waitingForBuyer')} />
    );
  }
  return (
    <View style={styles.list}>
      {documents.items.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
