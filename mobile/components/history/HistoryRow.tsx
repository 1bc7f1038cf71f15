import type { Role } from '@halbeej/core/accounts/api';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { stockReasonLabels } from '@halbeej/core/catalogue/stockMovement';
import type { HistoryEntry } from '@halbeej/core/history/api';
import { isKnownReason } from '@halbeej/core/orders/reasons';
import type { OrderStatus } from '@halbeej/core/orders/status';
import { formatRupees, groupDigits } from '@halbeej/core/values/money';
import type { Vocabulary } from '@halbeej/core/values/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { scale, type Tone, tones } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { type Locale, useLocale } from '@/hooks/useLocale';

const looks: Record<HistoryEntry['kind'], { icon: IconName; tone: Tone }> = {
  price: { icon: 'pricetag-outline', tone: 'green' },
  mrp: { icon: 'pricetag-outline', tone: 'green' },
  daily_rate: { icon: 'tractor', tone: 'green' },
  deposit: { icon: 'tractor', tone: 'green' },
  stock: { icon: 'cube-outline', tone: 'amber' },
  order: { icon: 'receipt-outline', tone: 'blue' },
  role: { icon: 'people-outline', tone: 'grey' },
};

function whatChanged({ kind, before, after }: HistoryEntry, { t }: Locale): string {
  if (kind === 'order') return t(`orders.status.${after as OrderStatus}`);
  const inWords = (value: string): string => {
    if (kind === 'role') return t(`team.roles.${value as Role}`);
    return (kind === 'stock' ? groupDigits : formatRupees)(Number(value));
  };
  return t('history.change', {
    kind: t(`history.kinds.${kind}`),
    before: inWords(before ?? ''),
    after: inWords(after),
  });
}

function why({ kind, reason }: HistoryEntry, { t, local }: Locale): string | null {
  if (!reason) return null;
  if (kind === 'order') return isKnownReason(reason) ? t(`orders.reasons.${reason}`) : reason;
  const label = (stockReasonLabels as Vocabulary)[reason];
  return label ? local(label) : null;
}

function subjectOf(
  { kind, subject, packSize }: HistoryEntry,
  { t, local, language }: Locale,
): string {
  if (!subject) return t('history.deletedAccount');
  if (kind === 'order') return t('orders.number', { number: subject.en });
  return [local(subject), packSize && packSizeIn(packSize, language)].filter(Boolean).join(', ');
}

export function HistoryRow({
  entry,
  onPress,
}: {
  entry: HistoryEntry;
  onPress?: () => void;
}): ReactNode {
  const locale = useLocale();
  const dates = useDates();
  const { icon, tone } = looks[entry.kind];
  const reasons = [why(entry, locale), entry.note].filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress} style={styles.grow}>
      <Row gap="md">
        <IconDisc icon={icon} size={scale(40)} {...tones[tone]} />
        <View style={styles.words}>
          <Text numberOfLines={2}>{subjectOf(entry, locale)}</Text>
          <Text variant="strong">{whatChanged(entry, locale)}</Text>
          {reasons ? <Text>{reasons}</Text> : null}
          <Text variant="caption" color="muted">
            {[dates.dateTime(entry.at), entry.by].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, words: { flex: 1 } });
