import type { TicketSummary } from '@halbeej/core/tickets/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkText } from '@/components/ui/LinkText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { TicketPill } from './TicketPill';

function Heading({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  return (
    <Row spread wrap>
      <View>
        <Text variant="strong">{t('tickets.number', { number: ticket.number })}</Text>
        <Text variant="caption" color="muted">
          {dates.dateTime(ticket.createdAt)}
        </Text>
      </View>
      <TicketPill status={ticket.status} />
    </Row>
  );
}

export function TicketCard({ ticket }: { ticket: TicketSummary }): ReactNode {
  const { t } = useLocale();
  const { id, problem, about } = ticket;
  return (
    <Card onPress={() => router.push(`/tickets/${id}`)}>
      <Heading ticket={ticket} />
      <Row>
        <Text style={styles.words}>
          {`${t(`tickets.problems.${about.kind}.${problem}`)} · ${t(`tickets.about.${about.kind}`, about)}`}
        </Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
    </Card>
  );
}

/** All that the buyer reported, with a link to the order or rental. */
export function ComplaintCard({
  ticket,
  onOpenSubject,
}: {
  ticket: TicketSummary;
  onOpenSubject: () => void;
}): ReactNode {
  const { t } = useLocale();
  const { problem, about, text } = ticket;
  return (
    <Card style={styles.endsInLink}>
      <Heading ticket={ticket} />
      <View>
        <Text variant="strong" color="brown">
          {t(`tickets.problems.${about.kind}.${problem}`)}
        </Text>
        {text ? (
          <Text selectable variant="large">
            {text}
          </Text>
        ) : null}
        <LinkText
          chevron
          label={t(`tickets.about.${about.kind}`, about)}
          onPress={onOpenSubject}
          style={styles.link}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  endsInLink: { paddingBottom: 0 },
  link: { alignSelf: 'flex-start' },
});
