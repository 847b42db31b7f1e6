import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DependenciesContext, type AppDependencies } from '../dependencies/app-dependencies.ts';
import { SessionProvider } from '../features/auth/session-provider.tsx';
import { PendingInviteCodeProvider } from '../features/human-coaching/join/pending-invite-code.tsx';
import { LocaleProvider } from '../format/locale-provider.tsx';
import { fonts } from '../ui/fonts.ts';
import { ToastProvider } from '../ui/toast.tsx';
import { AppThemeProvider } from './app-theme-provider.tsx';
import { ErrorBoundary } from './error-boundary.tsx';
import { useQueryManagers } from './use-query-managers.ts';

// The root layout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** The first route; by default, the link that launched the app. */
  initialPath?: string;
}

export function App({ dependencies, routeContext, initialPath }: AppProps) {
  const [hasLoadedFonts, fontError] = useFonts(fonts);
  const [startPath, setStartPath] = useState(initialPath);
  useQueryManagers(dependencies.connectivity);

  // After a font error the app continues with the system font.
  if (!hasLoadedFonts && fontError === null) return null;

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary onReset={() => setStartPath('/')}>
                <LocaleProvider>
                  <ToastProvider>
                    <SessionProvider>
                      <PendingInviteCodeProvider>
                        <ExpoRoot context={routeContext} location={startPath} />
                      </PendingInviteCodeProvider>
                    </SessionProvider>
                  </ToastProvider>
                </LocaleProvider>
              </ErrorBoundary>
            </AppThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
