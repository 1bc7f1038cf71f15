import { formatRupees } from '@halbeej/core/values/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Color, colors, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  /** An amount is paise, or a word such as "Free". */
  lines: { label: string; amount: number | string; color?: Color }[];
  totalPaise: number;
  /** Notes below the total. */
  children?: ReactNode;
}

export function PriceSummary({ lines, totalPaise, children }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Card variant="inset" style={styles.summary}>
      {lines.map(({ label, amount, color }) => (
        <Row key={label} accessible>
          <Text color="muted" style={styles.label}>
            {label}
          </Text>
          <Text variant="label" color={color}>
            {typeof amount === 'number' ? formatRupees(amount) : amount}
          </Text>
        </Row>
      ))}
      <Row accessible style={styles.total}>
        <Text variant="strong" style={styles.label}>
          {t('common.total')}
        </Text>
        <Text variant="price">{formatRupees(totalPaise)}</Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg },
  label: { flex: 1 },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.outline },
});
