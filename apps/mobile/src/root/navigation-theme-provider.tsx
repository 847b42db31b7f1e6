import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useColors } from '../ui/theme.ts';

/** Colours the navigators and the native root view, which show between screens during a transition. */
export function NavigationThemeProvider({ children }: PropsWithChildren) {
  const { background, surface, text, border, accent } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { primary: accent, notification: accent, card: surface, background, text, border };

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return <ThemeProvider value={{ ...baseTheme, colors }}>{children}</ThemeProvider>;
}
