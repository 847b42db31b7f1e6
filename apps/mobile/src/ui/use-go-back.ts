import { useRouter } from 'expo-router';

/** Returns a function that closes the screen, also when a deep link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
