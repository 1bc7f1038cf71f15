import { formatRupees } from '@halbeej/core/values/money';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, shadows, space } from '@/constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  amount?: { label: string; paise: number };
  /** A notice across the bar, above the buttons. */
  above?: ReactNode;
  /** Buttons, which share the room that the amount leaves. */
  children: ReactNode;
}

/** The bar for a screen's `footer`. */
export function ActionBar({ amount, above, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {above}
      <Row gap="md">
        {amount && (
          <View accessible style={styles.amount}>
            <Text variant="caption" color="muted">
              {amount.label}
            </Text>
            <Text variant="title">{formatRupees(amount.paise)}</Text>
          </View>
        )}
        {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
    boxShadow: shadows.bar,
  },
  amount: { minWidth: '30%', maxWidth: '55%' },
  action: { flex: 1 },
});
