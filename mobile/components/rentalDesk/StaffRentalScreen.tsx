import { type ReactNode, useState } from 'react';
import { ContactRow } from '@/components/contacts/ContactRow';
import { RentalCard } from '@/components/rentals/RentalCard';
import { RentalRecord } from '@/components/rentals/RentalRecord';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { usePolling } from '@/hooks/usePolling';
import { useStaffRentalQuery } from '@/store/endpoints/rentalDesk';
import { RentalSteps, type RentalTask } from './RentalSteps';
import { StepDialog } from './StepDialog';

export function StaffRentalScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const query = useStaffRentalQuery({ params: { id } }, usePolling());
  const [task, setTask] = useState<RentalTask>();
  return (
    <Screen title={t('rentals.detailTitle')} query={query}>
      <QueryState query={query}>
        {(rental) => (
          <>
            <RentalCard rental={rental} />
            <RentalSteps rental={rental} onTask={setTask} />
            <Card variant="gold">
              <ContactRow caption={t('rentals.supplier')} contact={rental.supplier} />
              {rental.buyer && (
                <ContactRow caption={t('rentalDesk.farmer')} contact={rental.buyer} />
              )}
            </Card>
            <RentalRecord rental={rental} />
          </>
        )}
      </QueryState>
      {task && <StepDialog {...task} onClose={() => setTask(undefined)} />}
    </Screen>
  );
}
