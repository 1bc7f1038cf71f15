import type { Refund } from '@halbeej/core/payments/api';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

export function RefundCard({ refund }: { refund: Refund }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { amountPaise, status, reason, reference, createdAt } = refund;
  const isDone = status === 'processed';
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong">
          {t('payments.refund.title', { amount: formatRupees(amountPaise) })}
        </Text>
        <Pill label={t(`payments.refund.status.${status}`)} tone={isDone ? 'green' : 'amber'} />
      </Row>
      <Text>{`${t(`payments.refund.reasons.${reason}`)} · ${dates.date(createdAt)}`}</Text>
      {reference ? (
        <Text selectable variant="label">
          {t('payments.refund.reference', { reference })}
        </Text>
      ) : null}
      {(!isDone || reference !== null) && (
        <Text color="muted">{t(`payments.refund.hints.${status}`)}</Text>
      )}
    </Card>
  );
}
