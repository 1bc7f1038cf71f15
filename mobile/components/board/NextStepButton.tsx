import type { StaffOrder } from '@halbeej/core/orders/board';
import { isOpen, nextStep } from '@halbeej/core/orders/status';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAttempt } from '@/components/ui/useAttempt';
import { useLocale } from '@/hooks/useLocale';
import { useMoveOrderMutation } from '@/store/endpoints/board';

interface Props {
  order: StaffOrder;
  /** The last step needs the buyer's code. */
  onEnterCode: () => void;
  compact?: boolean;
}

export function NextStepButton({
  order: { id, number, status },
  onEnterCode,
  compact,
}: Props): ReactNode {
  const { t } = useLocale();
  const attempt = useAttempt();
  const [move, { isLoading }] = useMoveOrderMutation();
  if (!isOpen(status)) return null;

  const next = nextStep[status];
  const label = t(`board.steps.${next}`);
  const takeStep = (): Promise<void> =>
    attempt(move({ params: { id }, body: { status: next } }).unwrap(), () =>
      t('board.moved', { number, status: t(`orders.status.${next}`) }),
    );
  return (
    <Button
      needsNetwork
      compact={compact}
      label={label}
      aria-label={`${label}: ${number}`}
      loading={isLoading}
      onPress={next === 'delivered' ? onEnterCode : takeStep}
    />
  );
}
