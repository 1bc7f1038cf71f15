import type { StaffOrder } from '@halbeej/core/orders/board';
import { nextStep } from '@halbeej/core/orders/status';
import { type ReactNode, useState } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { LinkText } from '@/components/ui/LinkText';
import { ProblemNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMoveOrdersMutation } from '@/store/endpoints/board';
import { AssignSheet } from './AssignSheet';
import type { BulkReport } from './useBulkReport';

const movableTogether = ['placed', 'confirmed', 'shipped'] as const;

interface Props {
  selected: StaffOrder[];
  selectable: StaffOrder[];
  /** The list goes on beyond `selectable`. */
  hasMore: boolean;
  onSelect: (orders: StaffOrder[]) => void;
  onDone: BulkReport;
}

export function BulkBar({ selected, selectable, hasMore, onSelect, onDone }: Props): ReactNode {
  const { t } = useLocale();
  const [moveOrders, { isLoading, error }] = useMoveOrdersMutation();
  const [isAssigning, setIsAssigning] = useState(false);
  const shared = movableTogether.find((status) =>
    selected.every((order) => order.status === status),
  );

  const moveOn = async (from: (typeof movableTogether)[number]): Promise<void> => {
    const ids = selected.map((order) => order.id);
    const { data } = await moveOrders({ body: { ids, status: nextStep[from] } });
    if (!data) return;
    onSelect([]);
    onDone(selected, data);
  };

  return (
    <>
      <ActionBar
        above={
          <>
            <ProblemNotice error={error} />
            <Row spread wrap>
              <Text variant="strong" aria-live="polite">
                {t('board.selected', { count: selected.length })}
              </Text>
              <Row gap="xl">
                {selected.length < selectable.length && (
                  <LinkText
                    label={t(hasMore ? 'board.selectFirst' : 'board.selectAll', {
                      count: selectable.length,
                    })}
                    onPress={() => onSelect(selectable)}
                  />
                )}
                <LinkText label={t('board.clearSelection')} onPress={() => onSelect([])} />
              </Row>
            </Row>
          </>
        }
      >
        <Button
          variant="secondary"
          label={t('board.courier.assign')}
          onPress={() => setIsAssigning(true)}
        />
        {shared && (
          <Button
            needsNetwork
            label={`${t(`board.steps.${nextStep[shared]}`)} (${selected.length})`}
            loading={isLoading}
            onPress={() => moveOn(shared)}
          />
        )}
      </ActionBar>
      {isAssigning && (
        <AssignSheet orders={selected} onDone={onDone} onClose={() => setIsAssigning(false)} />
      )}
    </>
  );
}
