import { Stack } from 'expo-router';
import { AccountProvider } from '../features/account/scope/account-provider.tsx';
import { useProfile, useProfileQuery } from '../features/account/use-profile.ts';
import { AccountLoadingScreen } from './account-loading-screen.tsx';
import { AppStack } from './app-stack.tsx';

export function SignedInLayout() {
  return (
    <AccountProvider>
      <AccountLoader />
    </AccountProvider>
  );
}

function AccountLoader() {
  const profileQuery = useProfileQuery();
  if (profileQuery.data === undefined) return <AccountLoadingScreen query={profileQuery} />;
  return <SignedInStack />;
}

/** When a guard removes the current route, the stack shows the first one that is allowed. */
function SignedInStack() {
  const isOnboarded = useProfile().onboardingStep === 'complete';

  return (
    <AppStack>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
    </AppStack>
  );
}
