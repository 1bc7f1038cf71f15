import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { type Color, colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap | 'tractor';

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Screen readers skip icons: the control or the words beside one carry its meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const look = { size, color: colors[color], 'aria-hidden': true };
  return name === 'tractor' ? (
    <MaterialCommunityIcons name={name} {...look} />
  ) : (
    <Ionicons name={name} {...look} />
  );
}
