import type { OfferPhase, StaffOfferRow } from '@halbeej/core/offers/api';
import { type ReactNode, useState } from 'react';
import { AddCard } from '@/components/ui/AddCard';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useEndOfferMutation, useStaffOffersInfiniteQuery } from '@/store/endpoints/staffOffers';
import { EditOfferSheet, NewOfferSheet } from './OfferSheets';
import { StaffOfferCard } from './StaffOfferCard';

type Task = { kind: 'add' } | { kind: 'edit' | 'end'; offer: StaffOfferRow };

export function StaffOffersScreen(): ReactNode {
  const { t, local } = useLocale();
  const [phase, setPhase] = useState<OfferPhase>();
  const [task, setTask] = useState<Task>();
  const offers = useFreshOnFocus(useStaffOffersInfiniteQuery({ query: { phase } }));
  const [end] = useEndOfferMutation();
  const close = (): void => setTask(undefined);

  const phases = (
    <ChipRow scroll>
      {([undefined, 'live', 'upcoming', 'ended'] as const).map((option) => (
        <Chip
          key={option ?? 'all'}
          label={t(`offerEditor.phases.${option ?? 'all'}`)}
          selected={option === phase}
          onPress={() => setPhase(option)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen wide body="fixed" title={t('staff.pages.offers')} header={phases}>
      <PagedList
        query={offers}
        skeletonHeight={170}
        header={
          <AddCard
            title={t('offerEditor.add')}
            hint={t('offerEditor.addHint')}
            onPress={() => setTask({ kind: 'add' })}
          />
        }
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('offerEditor.empty')}
            hint={t('offerEditor.emptyHint')}
          />
        }
        renderItem={(offer) => (
          <StaffOfferCard
            offer={offer}
            onEdit={() => setTask({ kind: 'edit', offer })}
            onEnd={() => setTask({ kind: 'end', offer })}
          />
        )}
      />
      {task?.kind === 'add' && <NewOfferSheet onClose={close} />}
      {task?.kind === 'edit' && <EditOfferSheet id={task.offer.id} onClose={close} />}
      {task?.kind === 'end' && (
        <ConfirmDialog
          danger
          icon="pricetag-outline"
          title={t('offerEditor.endTitle', { title: local(task.offer.title) })}
          message={t('offerEditor.endMessage')}
          confirmLabel={t('offerEditor.end')}
          onConfirm={() => end({ params: { id: task.offer.id } }).unwrap()}
          onClose={close}
        />
      )}
    </Screen>
  );
}
