import { toAsciiDigits } from '@halbeej/core/values/digits';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, scale, space, typography } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  length: number;
  value: string;
  /** Without it the boxes only show a code. */
  onChange?: (digits: string) => void;
  invalid?: boolean;
}

export function CodeBoxes({ label, length, value, onChange, invalid }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  const boxes = (
    <View aria-hidden style={[styles.boxes, { gap: length > 4 ? space.sm : space.lg }]}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            index < value.length && styles.filled,
            invalid && styles.invalid,
            isFocused && index === value.length && styles.next,
          ]}
        >
          <Text variant="title">{value[index]}</Text>
        </View>
      ))}
    </View>
  );

  if (!onChange) {
    return (
      <View accessible role="img" aria-label={`${label}: ${[...value].join(' ')}`}>
        {boxes}
      </View>
    );
  }
  // One unseen field lies over the boxes, so that pasting and SMS autofill give the whole code.
  return (
    <View>
      {boxes}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(typed) => onChange(toAsciiDigits(typed).replace(/\D/g, '').slice(0, length))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'center' },
  box: {
    flexShrink: 1,
    width: scale(50),
    minHeight: scale(52),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  filled: { borderColor: colors.blue, backgroundColor: colors.page },
  invalid: { borderColor: colors.red },
  next: { borderWidth: 2, borderColor: colors.green, backgroundColor: colors.page },
  // iOS sends no touches to a view that is fully transparent.
  field: {
    ...typography.large,
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.clear,
  },
});
