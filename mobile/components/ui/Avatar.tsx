import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** A person's initial, or an outline for a guest. */
export function Avatar({
  name,
  size,
}: {
  name: string | null | undefined;
  size: number;
}): ReactNode {
  const [initial] = name ?? '';
  if (!initial) return <IconDisc icon="person" size={size} ink="brown" fill="brownTint" />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant={size < 40 ? 'strong' : 'title'} color="white" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.orange,
  },
});
