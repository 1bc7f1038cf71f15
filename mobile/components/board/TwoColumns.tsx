import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

/** Side by side at a desk, and one under the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useContentWidth() > layout.column;
  const column = [styles.column, isWide && styles.half];
  return (
    <View style={isWide ? styles.sideBySide : styles.column}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  column: { gap: space.lg },
  half: { flex: 1 },
});
