import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scale, space } from '@/constants/theme';
import { Text } from './Text';

export interface Detail {
  label: string;
  /** A row without a value is left out. */
  value: string | null | undefined;
}

export function DetailRows({ rows }: { rows: Detail[] }): ReactNode {
  return (
    <View style={styles.rows}>
      {rows
        .filter(({ value }) => value)
        .map(({ label, value }, index) => (
          <View key={index} style={styles.row}>
            <Text color="muted" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  label: { width: scale(100) },
  value: { flex: 1 },
});
