import { type CSSProperties, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space, typography } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import type { DateInputProps } from './dateInputProps';
import { Text } from './Text';
import { useInputFrame } from './useInputFrame';

export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateInputProps): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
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
      {/* A browser may put the month first, so the date shows in words unless it is being typed. */}
      {!focused && (
        <View aria-hidden style={styles.inWords}>
          <Text variant="large" color={value ? 'text' : 'muted'} numberOfLines={1}>
            {value ? dates.date(value) : t('common.form.chooseDate')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inWords: {
    position: 'absolute',
    left: space.md,
    right: space.md + space.xl,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});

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
