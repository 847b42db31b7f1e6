import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppStack } from './app-stack.tsx';

export function RootLayout() {
  useEffect(() => hideSplashScreen(), []);
  return <AppStack />;
}
