import type { StaffOrder } from '@halbeej/core/orders/board';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { nameOf } from '@/components/contacts/nameOf';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProblemNotice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { useAssignCourierMutation } from '@/store/endpoints/board';
import { useCouriersQuery } from '@/store/endpoints/courier';
import type { BulkReport } from './useBulkReport';

interface Props {
  orders: StaffOrder[];
  onDone: BulkReport;
  onClose: () => void;
}

export function AssignSheet({ orders, onDone, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const couriers = useCouriersQuery();
  const [assign, { isLoading, error }] = useAssignCourierMutation();
  const [courierId, setCourierId] = useState<string | null>();

  const save = async (): Promise<void> => {
    const ids = orders.map((order) => order.id);
    const { data } = await assign({ body: { ids, courierId: courierId ?? null } });
    if (!data) return;
    onClose();
    onDone(orders, data);
  };
  const openTeam = (): void => {
    onClose();
    router.push('/staff/team');
  };

  return (
    <Sheet
      title={t('board.courier.assign')}
      onClose={onClose}
      footer={
        <>
          <ProblemNotice error={error} />
          <Button
            needsNetwork
            label={t('common.save')}
            disabled={courierId === undefined}
            loading={isLoading}
            onPress={save}
          />
        </>
      }
    >
      <QueryState
        query={couriers}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('board.courier.empty')}
            hint={t('board.courier.emptyHint')}
            action={{ label: t('board.courier.openTeam'), onPress: openTeam }}
          />
        }
      >
        {({ items }) =>
          items
            .filter((courier) => courier.isActive)
            .map((courier) => (
              <ChoiceRow
                key={courier.id}
                title={nameOf(courier)}
                hint={t('board.courier.parcels', { count: courier.openParcels })}
                selected={courier.id === courierId}
                onPress={() => setCourierId(courier.id)}
              />
            ))
        }
      </QueryState>
      {orders.some((order) => order.courierId) && (
        <ChoiceRow
          title={t('board.courier.none')}
          selected={courierId === null}
          onPress={() => setCourierId(null)}
        />
      )}
    </Sheet>
  );
}
