import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Color, colors, typography } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
