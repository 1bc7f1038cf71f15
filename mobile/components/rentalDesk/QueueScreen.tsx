import { type RentalQueue, rentalQueues } from '@halbeej/core/rentals/api';
import { type ReactNode, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useRentalQueueInfiniteQuery } from '@/store/endpoints/rentalDesk';
import { QueueCard } from './QueueCard';
import type { RentalTask } from './RentalSteps';
import { SearchedScreen } from './SearchedScreen';
import { StepDialog } from './StepDialog';

interface Props {
  queue: RentalQueue;
  onChoose: (queue: RentalQueue) => void;
}

export function QueueScreen({ queue: chosen, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim() || undefined);
  const queue = search ? 'all' : chosen;
  const query = useFreshOnFocus(
    useRentalQueueInfiniteQuery({ query: { queue, search } }, usePolling()),
  );
  const [task, setTask] = useState<RentalTask>();
  return (
    <SearchedScreen
      title={t('staff.pages.rentals')}
      searchLabel={t('rentalDesk.search')}
      search={typed}
      onSearch={setTyped}
    >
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
                onPress={() => {
                  setTyped('');
                  onChoose(one);
                }}
              />
            ))}
          </ChipRow>
        }
        renderItem={(rental) => <QueueCard rental={rental} onTask={setTask} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(search ? 'rentalDesk.notFound' : 'rentalDesk.emptyQueue')}
            hint={t(search ? 'rentalDesk.notFoundHint' : `rentalDesk.queueHints.${queue}`)}
          />
        }
      />
      {task && <StepDialog {...task} onClose={() => setTask(undefined)} />}
    </SearchedScreen>
  );
}
