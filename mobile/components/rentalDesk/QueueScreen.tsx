import { type RentalQueue, rentalQueues } from '@halbeej/core/rentals/api';
import { type ReactNode, useState } from 'react';
import { usePolling } from '@/components/courier/usePolling';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useRentalQueueInfiniteQuery } from '@/store/endpoints/rentalDesk';
import { QueueCard } from './QueueCard';
import type { RentalTask } from './RentalSteps';
import { StepDialog } from './StepDialog';

interface Props {
  queue: RentalQueue;
  onChoose: (queue: RentalQueue) => void;
}

export function QueueScreen({ queue, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  const query = useFreshOnFocus(useRentalQueueInfiniteQuery({ query: { queue } }, usePolling()));
  const [task, setTask] = useState<RentalTask>();
  return (
    <Screen wide body="fixed" title={t('staff.pages.rentals')}>
      <PagedList
        query={query}
        skeletonHeight={260}
        header={
          <ChipRow>
            {rentalQueues.map((one) => (
              <Chip
                key={one}
                label={t(`rentalDesk.queues.${one}`)}
                selected={one === queue}
                onPress={() => onChoose(one)}
              />
            ))}
          </ChipRow>
        }
        renderItem={(rental) => <QueueCard rental={rental} onTask={setTask} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('rentalDesk.emptyQueue')}
            hint={t(`rentalDesk.queueHints.${queue}`)}
          />
        }
      />
      {task && <StepDialog {...task} onClose={() => setTask(undefined)} />}
    </Screen>
  );
}
