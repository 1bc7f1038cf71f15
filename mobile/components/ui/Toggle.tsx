import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Words({ label, hint }: Pick<Props, 'label' | 'hint'>): ReactNode {
  return (
    <View style={styles.words}>
      <Text variant="large">{label}</Text>
      {hint ? <Text color="muted">{hint}</Text> : null}
    </View>
  );
}

function Track({ value, disabled }: Pick<Props, 'value' | 'disabled'>): ReactNode {
  return (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} color="green" />}</View>
    </View>
  );
}

/** A switch alone, for a row that has its own words. */
export function Switch({ label, value, onChange, disabled }: Omit<Props, 'hint'>): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Track value={value} disabled={disabled} />
    </Touchable>
  );
}

/** The whole row is the switch, so its words can be tapped too. */
export function SwitchRow({ value, onChange, disabled, ...words }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Words {...words} />
      <Track value={value} disabled={disabled} />
    </Touchable>
  );
}

export function CheckboxRow({ value, onChange, disabled, ...words }: Props): ReactNode {
  const ink = value ? 'green' : 'inputOutline';
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={disabled ? 'disabled' : ink}
      />
      <Words {...words} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.inputOutline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.green },
  disabled: { backgroundColor: colors.disabled },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
});
