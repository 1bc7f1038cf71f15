import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Row } from './Row';

export function PageDots({ page, count }: { page: number; count: number }): ReactNode {
  if (count < 2) return null;
  return (
    <Row aria-hidden gap="xs" style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === page && styles.current]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', paddingTop: space.sm },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.disabled },
  current: { width: 18, backgroundColor: colors.green },
});
