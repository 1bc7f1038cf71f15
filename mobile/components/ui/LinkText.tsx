import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { layout, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  color?: 'blue' | 'red';
  chevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function LinkText({
  label,
  onPress,
  color = 'blue',
  chevron,
  style,
  ...rest
}: Props): ReactNode {
  const ink = rest.disabled ? 'muted' : color;
  return (
    <Touchable {...rest} onPress={() => onPress()} style={[styles.link, style]}>
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
      {chevron && <Icon name="chevron-forward" size={16} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
});
