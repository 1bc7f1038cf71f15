import { type CSSProperties, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { colors, layout, typography } from '@/constants/theme';
import type { DateInputProps } from './dateInputProps';
import { useInputFrame } from './useInputFrame';

export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const frame = useInputFrame({ invalid, focused });
  return (
    <View style={frame}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={style}
      />
    </View>
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: layout.touch,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: typography.large.fontFamily,
  fontSize: typography.large.fontSize,
};
