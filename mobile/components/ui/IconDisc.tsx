import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, colors, radius } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size: number;
  ink: Color;
  fill: Color;
}

export function IconDisc({ icon, size, ink, fill }: Props): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
