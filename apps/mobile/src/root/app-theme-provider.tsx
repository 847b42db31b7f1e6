import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ColorsContext, themes } from '../ui/theme.ts';

/** Colours the screens, and the navigators and native root view that show during a transition. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const appColors = isDark ? themes.dark : themes.light;
  const { background, surface, text, border, accent } = appColors;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = { primary: accent, notification: accent, card: surface, background, text, border };

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ColorsContext value={appColors}>
      <ThemeProvider value={{ ...baseTheme, colors }}>{children}</ThemeProvider>
    </ColorsContext>
  );
}
