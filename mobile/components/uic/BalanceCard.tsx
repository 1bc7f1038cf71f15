import type { Uic } from '@halbeej/core/uic/api';
import { maskedUic } from '@halbeej/core/uic/masked';
import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, layout, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

export type SavedUic = Uic & { last4: string };

interface Props {
  card: SavedUic;
  onChange: () => void;
}

export function BalanceCard({ card, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { last4, balancePaise, balanceAt, operator } = card;
  return (
    <Card variant="cream" style={styles.card}>
      <Row gap="md">
        <IconDisc icon="card-outline" size={layout.touch} ink="brown" fill="brownTint" />
        <View
          accessible
          role="group"
          aria-label={t('uic.endingIn', { digits: [...last4].join(' ') })}
          style={styles.number}
        >
          <Text variant="caption" color="muted">
            {t('uic.card')}
          </Text>
          <Text variant="title" color="brown">
            {maskedUic(last4)}
          </Text>
        </View>
        <LinkText label={t('common.change')} aria-label={t('uic.change')} onPress={onChange} />
      </Row>
      <View aria-live="polite" style={styles.balance}>
        {balancePaise !== null && balanceAt ? (
          <>
            <Row spread wrap>
              <Text variant="large">
                {t(operator === 'answered' ? 'uic.balance' : 'uic.lastBalance')}
              </Text>
              <Text variant="amount" color={operator === 'answered' ? 'green' : 'text'}>
                {formatRupees(balancePaise)}
              </Text>
            </Row>
            <Text variant="caption" color="muted">
              {t('uic.asOf', { time: dates.dateTime(balanceAt) })}
            </Text>
          </>
        ) : (
          <Text variant="strong">{t('uic.noBalance')}</Text>
        )}
      </View>
      {operator === 'silent' && <Notice tone="amber" text={t('uic.operator.silent')} />}
      {operator === 'refused' && <Notice tone="red" text={t('uic.operator.refused')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  number: { flex: 1 },
  balance: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.outline },
});
