import { Dimensions, type TextStyle } from 'react-native';

const DRAWN_WIDTH = 375;
const WIDEST_PHONE = 430;
const widthRatio = Math.min(Dimensions.get('window').width, WIDEST_PHONE) / DRAWN_WIDTH;

/** Sizes follow half of the change in screen width, and stop growing beyond a large phone. */
export function scale(size: number): number {
  return Math.round((size * (1 + widthRatio)) / 2);
}

export const colors = {
  green: '#2E7D32',
  blue: '#0171A3',
  orange: '#9E5E00',
  red: '#C62828',
  brown: '#6C3B1C',
  deepGreen: '#14451A',
  /** For artwork only: too pale for text. */
  leaf: '#4CAF50',
  /** For edges and stars, and for text only on deep green. */
  gold: '#FFCA28',
  darkGold: '#BB8D00',

  text: '#333333',
  muted: '#666666',
  white: '#FFFFFF',

  page: '#FFFFFF',
  inset: '#F9F9F9',
  placeholder: '#F5F5F5',
  cream: '#FCFBF6',
  divider: '#F0F0F0',
  outline: '#E0E0E0',
  inputOutline: '#808080',
  disabled: '#CCCCCC',

  greenTint: '#E3FCE4',
  amberTint: '#FFF8E1',
  blueTint: '#E8F0FF',
  redTint: '#FFEBEE',
  brownTint: '#F4ECE6',

  clear: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.5)',
  capsule: 'rgba(0, 0, 0, 0.6)',
} as const;
export type Color = keyof typeof colors;

/** Green is done, amber is waiting, blue is moving, red is stopped, grey is switched off. */
export const tones = {
  green: { ink: 'green', fill: 'greenTint' },
  amber: { ink: 'orange', fill: 'amberTint' },
  blue: { ink: 'blue', fill: 'blueTint' },
  red: { ink: 'red', fill: 'redTint' },
  grey: { ink: 'muted', fill: 'placeholder' },
} as const satisfies Record<string, { ink: Color; fill: Color }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = {
  control: 8,
  chip: 10,
  card: 12,
  banner: 15,
  sheet: 20,
  round: 999,
} as const;

export const layout = {
  /** A list of picture rows draws up to twice this far beyond the screen. */
  drawAhead: 140,
  gutter: space.lg,
  touch: 48,
  /** The drawn height of a small control, whose touch target is still `touch`. */
  compact: 36,
  column: 640,
  wideColumn: 1200,
} as const;

export const shadows = {
  card: '0 2px 4px rgba(0, 0, 0, 0.1)',
  bar: '0 -2px 4px rgba(0, 0, 0, 0.06)',
  dialog: '0 4px 8px rgba(0, 0, 0, 0.12)',
} as const;

export const fontFamilies = {
  regular: 'Mukta-Regular',
  semiBold: 'Mukta-SemiBold',
  bold: 'Mukta-Bold',
} as const;

type Face = Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>>;

// Devanagari's marks reach well above and below the line, and Android clips what does not fit.
const LINE_HEIGHT = 1.5;

function face(size: number, weight: keyof typeof fontFamilies): Face {
  const fontSize = scale(size);
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
  };
}

export const typography = {
  caption: face(12, 'regular'),
  tag: face(12, 'semiBold'),
  body: face(14, 'regular'),
  label: face(14, 'semiBold'),
  large: face(16, 'regular'),
  strong: face(16, 'semiBold'),
  price: face(16, 'bold'),
  heading: face(17, 'semiBold'),
  title: face(20, 'semiBold'),
  amount: face(26, 'bold'),
};
