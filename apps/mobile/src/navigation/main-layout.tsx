import { Stack } from 'expo-router';
import { AppStack } from './app-stack.tsx';

export function MainLayout() {
  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
    </AppStack>
  );
}
