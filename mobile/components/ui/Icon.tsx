import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import ionicons from '@/assets/icons/Ionicons.json';
import materialIcons from '@/assets/icons/MaterialCommunityIcons.json';
import { type Color, colors } from '@/constants/theme';

const Ionicon = createIconSet(ionicons, 'IoniconsCut', require('@/assets/icons/Ionicons.ttf'));
const MaterialIcon = createIconSet(
  materialIcons,
  'MaterialIconsCut',
  require('@/assets/icons/MaterialCommunityIcons.ttf'),
);

/** Loaded with the text fonts, or every icon on the first screen would be drawn twice. */
export const iconFonts = { ...Ionicon.font, ...MaterialIcon.font };

/** The fonts hold only the icons in use. For a new one, write its Ionicons name, then `npm run icons`. */
export type IconName = keyof typeof ionicons | keyof typeof materialIcons;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Screen readers skip icons: the control or the words beside one carry its meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const look = { size, color: colors[color], 'aria-hidden': true };
  return name === 'tractor' ? (
    <MaterialIcon name={name} {...look} />
  ) : (
    <Ionicon name={name} {...look} />
  );
}
