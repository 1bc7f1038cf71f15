import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Stepper({ label, value, min, max, onChange, disabled }: Props): ReactNode {
  const { t } = useLocale();
  const edge = { borderColor: disabled ? colors.disabled : colors.green };
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <View style={[styles.frame, edge]} />
      <IconButton
        icon="remove"
        color="green"
        label={t('common.decrease')}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View style={[styles.count, edge]}>
        <Text variant="price" aria-live="polite">
          {value}
        </Text>
      </View>
      <IconButton
        icon="add"
        color="green"
        label={t('common.increase')}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

// The frame is drawn lower than the buttons inside it, which keep a full touch target.
const margin = (layout.touch - layout.compact) / 2;

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  frame: {
    position: 'absolute',
    top: margin,
    bottom: margin,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    width: 40,
    marginVertical: margin,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
});
