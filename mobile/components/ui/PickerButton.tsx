import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputFrame } from './useInputFrame';

interface Props {
  label: string;
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: Props): ReactNode {
  const frame = useInputFrame({ invalid });
  const open = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable aria-label={`${label}: ${text ?? placeholder}`} onPress={open} style={frame}>
      <Text variant="large" color={text ? 'text' : 'muted'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
