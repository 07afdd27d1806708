import type { TextStyle } from 'react-native';

const DARK_COLORS = {
  background: '#0A0F16',
  surface: '#131B26',
  surfaceVariant: '#1D2938',
  outline: '#2B3A4C',
  text: '#DDE5EE',
  textSecondary: '#93A3B6',
  primary: '#6CC0EE',
  primaryContainer: '#14344A',
  onPrimary: '#06121C',
  statusNormal: '#4CC38A',
  statusInitialWarning: '#EFD04F',
  statusLastWarning: '#FF9440',
  statusExpired: '#FF6B6B',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type StatusColorName = Extract<ColorName, `status${string}`>;

const LIGHT_COLORS: Colors = {
  background: '#F1F4F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E6ECF3',
  outline: '#CDD7E2',
  text: '#0E1A27',
  textSecondary: '#4E5F72',
  primary: '#0A5FA3',
  primaryContainer: '#DCECFA',
  onPrimary: '#FFFFFF',
  statusNormal: '#11703F',
  statusInitialWarning: '#735C00',
  statusLastWarning: '#A84500',
  statusExpired: '#B9232B',
  backdrop: 'rgba(14, 26, 39, 0.5)',
  shadow: 'rgba(14, 26, 39, 0.1)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

/** The light theme's yellow and orange are text colours; fills of those levels use the dark theme's values. */
export function getStatusFill(theme: Theme, status: StatusColorName): { fill: string; onFill: string } {
  const isWarning = status === 'statusInitialWarning' || status === 'statusLastWarning';
  const colors = isWarning ? DARK_COLORS : theme.colors;
  return { fill: colors[status], onFill: colors.onPrimary };
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, pill: 999 } as const;
export const TOUCH_TARGET = { minimum: 44, primary: 56 } as const;

/** The widest column of text or controls on a tablet. */
export const MAX_CONTENT_WIDTH = 820;

/** PostScript names, which are also the file names in assets/fonts. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'B612Mono-Regular',
} as const;

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.bold,
    fontSize: 62,
    lineHeight: 74,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.7,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 29, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
