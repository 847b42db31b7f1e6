import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSession } from '../features/auth/session-provider.tsx';
import { useRevocationRetries } from '../features/auth/session-revocation.ts';
import { useReminderCancellation } from '../features/reminders/use-reminders.ts';
import { AppStack } from './app-stack.tsx';

export function RootLayout() {
  const isSignedIn = useSession().session !== null;

  useRevocationRetries();
  useReminderCancellation(!isSignedIn);
  useEffect(() => hideSplashScreen(), []);

  return (
    <AppStack>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(signed-out)" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </AppStack>
  );
}
