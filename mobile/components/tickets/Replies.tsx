import type { Ticket } from '@halbeej/core/tickets/api';
import type { ReactNode } from 'react';
import { RefundCard } from '@/components/payments/RefundCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

export function Replies({ ticket: { replies, refund } }: { ticket: Ticket }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  if (replies.length === 0) return null;
  return (
    <Section title={t('tickets.replies')}>
      {replies.map(({ id, text, at }) => (
        <Card key={id} variant="cream">
          <Text selectable variant="large">
            {text}
          </Text>
          <Text variant="caption" color="muted">
            {dates.dateTime(at)}
          </Text>
        </Card>
      ))}
      {refund && <RefundCard refund={refund} />}
    </Section>
  );
}
