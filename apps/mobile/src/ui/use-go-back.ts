import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that closes the screen, also when a deep link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return function goBack() {
    if (router.canGoBack()) {
      router.back();
      return;
    }
    // A guard can forbid "/". The stack's first allowed route is Welcome, onboarding, the Paywall or Today.
    navigation.dispatch({ type: 'REPLACE', payload: { name: navigation.getState()?.routeNames[0] } });
  };
}
