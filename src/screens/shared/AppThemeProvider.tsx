import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from '../../components/theme/libraryThemes';
import { DARK_THEME, LIGHT_THEME } from '../../components/theme/tokens';
import { ThemeContext } from '../../components/theme/useTheme';
import { useAppSelector } from '../../services/store/hooks';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const theme =
    (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = createPaperTheme(theme);

  // Native pickers, the share sheet and the keyboard follow the app's colour scheme only through this override.
  useEffect(() => {
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {/* PaperProvider also provides the safe area insets. */}
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
