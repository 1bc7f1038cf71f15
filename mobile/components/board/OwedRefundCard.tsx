import type { OwedRefund } from '@halbeej/core/payments/api';
import { formatRupees } from '@halbeej/core/values/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactRow } from '@/components/contacts/ContactRow';
import { Button } from '@/components/ui/Button';
import { Pair } from '@/components/ui/form/Field';
import { Pill } from '@/components/ui/Pill';
import { StaffCard } from '@/components/ui/StaffCard';
import { useAttempt } from '@/components/ui/useAttempt';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useRetryRefundMutation } from '@/store/endpoints/board';

const tones = { refused: 'red', late: 'amber', sent: 'blue' } as const;

interface Props {
  refund: OwedRefund;
  onPaidByHand: () => void;
}

export function OwedRefundCard({ refund, onPaidByHand }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { id, subjectId, orderNumber: number, buyer, isStuck } = refund;
  const waiting = isStuck ? 'late' : 'sent';
  const state = refund.status === 'failed' ? 'refused' : waiting;

  return (
    <StaffCard
      title={formatRupees(refund.amountPaise)}
      tag={<Pill label={t(`board.refunds.${state}`)} tone={tones[state]} />}
      onPress={number ? () => router.push(`/staff/order/${subjectId}`) : undefined}
      rows={[
        {
          label: t('board.refunds.for'),
          value: number ? t('orders.number', { number }) : t('board.refunds.recharge'),
        },
        { label: t('board.refunds.since'), value: dates.dateTime(refund.createdAt) },
        { label: t('board.refunds.reference'), value: refund.reference },
      ]}
    >
      {buyer && <ContactRow contact={buyer} />}
      {isStuck && (
        <Pair>
          {state === 'refused' && (
            <Button
              compact
              variant="secondary"
              label={t('board.refunds.byHand')}
              onPress={onPaidByHand}
            />
          )}
          <RetryButton key={id} id={id} />
        </Pair>
      )}
    </StaffCard>
  );
}

function RetryButton({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const attempt = useAttempt();
  const [retry, { isLoading }] = useRetryRefundMutation();
  return (
    <Button
      compact
      needsNetwork
      label={t('board.refunds.retry')}
      loading={isLoading}
      onPress={() =>
        attempt(retry({ params: { id } }).unwrap(), ({ status }) =>
          t(`board.refunds.afterRetry.${status}`),
        )
      }
    />
  );
}
