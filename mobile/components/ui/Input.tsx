import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, layout, space, typography } from '@/constants/theme';
import { Text } from './Text';
import { useInputFrame } from './useInputFrame';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** For screen readers. `Field` draws the visible one. */
  label: string;
  invalid?: boolean;
  /** Text such as ₹ or +91, or an icon. */
  prefix?: ReactNode;
  /** Icon buttons at the end. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  invalid,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const frame = useInputFrame({ invalid, focused });
  return (
    <View style={[frame, rest.readOnly && styles.readOnly]}>
      {typeof prefix === 'string' ? (
        <Text variant="strong" color="muted">
          {prefix}
        </Text>
      ) : (
        prefix
      )}
      <TextInput
        {...rest}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline]}
      />
      {suffix && <View style={styles.suffix}>{suffix}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touch,
    padding: 0,
    fontFamily: typography.large.fontFamily,
    fontSize: typography.large.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * layout.touch, paddingVertical: space.sm, verticalAlign: 'top' },
  readOnly: { borderColor: colors.outline, backgroundColor: colors.inset },
  suffix: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
});
