import { MAX_BULK_ORDERS, type StaffOrder } from '@halbeej/core/orders/board';
import { isOpen } from '@halbeej/core/orders/status';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useBoardInfiniteQuery } from '@/store/endpoints/board';
import { BoardCard } from './BoardCard';
import { BoardFilters, type Shown, toShown } from './BoardFilters';
import { BulkBar } from './BulkBar';
import { StaffCodeSheet } from './StaffCodeSheet';
import { useBulkReport } from './useBulkReport';

export function BoardScreen({
  status,
  phone = '',
}: {
  status?: string;
  phone?: string;
}): ReactNode {
  const { t } = useLocale();
  const [typed, setTyped] = useState(phone);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [deliveringId, setDeliveringId] = useState<string>();
  const [report, reportSheet] = useBulkReport();

  // A caller's order must be found whatever step it is at.
  const search = useDebounced(typed.trim() || undefined);
  const shown = search ? 'all' : toShown(status);
  const filter = { status: shown === 'all' ? undefined : shown, query: search };
  const query = useFreshOnFocus(useBoardInfiniteQuery({ query: filter }, usePolling()));

  const open = (query.currentData?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((order) => isOpen(order.status));
  const selected = open.filter((order) => selectedIds.includes(order.id));
  const delivering = open.find((order) => order.id === deliveringId);

  const select = (orders: StaffOrder[]): void =>
    setSelectedIds(orders.slice(0, MAX_BULK_ORDERS).map((order) => order.id));
  const toggle = (order: StaffOrder): void =>
    select(
      selected.includes(order) ? selected.filter((other) => other !== order) : [...selected, order],
    );
  const show = (view: Shown): void => {
    setTyped('');
    select([]);
    router.setParams({ status: view, phone: undefined });
  };

  return (
    <Screen
      wide
      body="fixed"
      title={t('board.title')}
      actions={
        <IconButton
          icon="add-circle-outline"
          color="green"
          label={t('board.phoneOrder.title')}
          onPress={() => router.push('/staff/phone-order')}
        />
      }
      header={<BoardFilters shown={shown} onShow={show} typed={typed} onType={setTyped} />}
      footer={
        selected.length > 0 && (
          <BulkBar
            selected={selected}
            selectable={open.slice(0, MAX_BULK_ORDERS)}
            hasMore={query.hasNextPage || open.length > MAX_BULK_ORDERS}
            onSelect={select}
            onDone={report}
          />
        )
      }
    >
      <PagedList
        key={shown}
        query={query}
        skeletonHeight={230}
        minItemWidth={320}
        renderItem={(order) => (
          <BoardCard
            order={order}
            isSelected={selected.includes(order)}
            onToggle={() => toggle(order)}
            onEnterCode={() => setDeliveringId(order.id)}
          />
        )}
        empty={
          search ? (
            <EmptyState icon="search" title={t('board.notFound')} hint={t('board.notFoundHint')} />
          ) : (
            <EmptyState icon="cube-outline" title={t('board.empty')} hint={t('board.emptyHint')} />
          )
        }
      />
      {delivering && (
        <StaffCodeSheet order={delivering} onClose={() => setDeliveringId(undefined)} />
      )}
      {reportSheet}
    </Screen>
  );
}
