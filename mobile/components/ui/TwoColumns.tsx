import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

const MIN_WIDTH = 800;

/** For a wide `Screen`: side by side at a desk, and one below the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useContentWidth() >= MIN_WIDTH;
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View style={[styles.stack, isWide && styles.half]}>{first}</View>
      <View style={[styles.stack, isWide && styles.half]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
