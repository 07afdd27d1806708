import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { DARK_THEME, FONTS, type Theme } from './tokens';

/** Paper's Babel plugin cannot map `MD3LightTheme` or `MD3DarkTheme`, so either would bundle all of Paper. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      error: colors.statusExpired,
      // Snackbars use the inverse colours. They stay dark in both themes, to protect night vision.
      inverseSurface: DARK_THEME.colors.outline,
      inverseOnSurface: DARK_THEME.colors.text,
      inversePrimary: DARK_THEME.colors.primary,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.statusExpired,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
