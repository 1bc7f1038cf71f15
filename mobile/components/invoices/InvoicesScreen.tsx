import { SECOND } from '@halbeej/core/values/time';
import { type ReactNode, useEffect, useState } from 'react';
import { EditProductSheet } from '@/components/productEditor/ProductSheets';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useInvoicesInfiniteQuery, useWaitingInvoicesQuery } from '@/store/endpoints/invoices';
import { InvoiceRow } from './InvoiceRow';
import { WaitingInvoices } from './WaitingInvoices';

export function InvoicesScreen(): ReactNode {
  const { t } = useLocale();
  const [editedId, setEditedId] = useState<string>();
  const invoices = useInvoicesInfiniteQuery({ query: {} });
  const { data: waiting } = useWaitingInvoicesQuery(undefined, usePolling(5 * SECOND));

  // The server issues waiting invoices in the background, and the count shows when it has.
  const { refetch } = invoices;
  const waitingCount = waiting?.orders;
  useEffect(() => void refetch(), [refetch, waitingCount]);

  return (
    <Screen wide body="fixed" title={t('staff.pages.invoices')} query={invoices}>
      <PagedList
        query={invoices}
        skeletonHeight={66}
        header={
          waiting && waiting.orders > 0 && <WaitingInvoices {...waiting} onEdit={setEditedId} />
        }
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          !waitingCount && (
            <EmptyState
              icon="document-text-outline"
              title={t('invoices.emptyTitle')}
              hint={t('invoices.emptyHint')}
            />
          )
        }
      />
      {editedId && (
        <EditProductSheet id={editedId} startAt="hsn" onClose={() => setEditedId(undefined)} />
      )}
    </Screen>
  );
}
