import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  variant?: keyof typeof looks;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'outlined', onPress, style, children }: Props): ReactNode {
  const look = [styles.card, looks[variant], style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  );
}

const looks = StyleSheet.create({
  outlined: { backgroundColor: colors.page, borderColor: colors.outline },
  inset: { backgroundColor: colors.inset, borderColor: colors.inset },
  cream: { backgroundColor: colors.cream, borderColor: colors.brown },
  gold: { backgroundColor: colors.page, borderColor: colors.gold, borderRadius: radius.banner },
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: radius.card },
});
