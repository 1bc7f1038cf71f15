import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Text } from './Text';

/** A red count on the top right corner of the icon that shares its parent. */
export function Badge({ count }: { count?: number }): ReactNode {
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Text variant="tag" color="white" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -7,
    right: -13,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.red,
  },
});
