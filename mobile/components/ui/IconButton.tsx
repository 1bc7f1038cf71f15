import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, layout, radius } from '@/constants/theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Color;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, count, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View>
        <Icon name={icon} size={24} color={disabled ? 'disabled' : color} />
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
