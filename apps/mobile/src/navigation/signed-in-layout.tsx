import { Stack } from 'expo-router';
import { AccountProvider } from '../features/account/scope/account-provider.tsx';
import { useProfile, useProfileQuery } from '../features/account/use-profile.ts';
import { useEntitlementQuery, usePlanAccess } from '../features/billing/queries.ts';
import { useBillingSync } from '../features/billing/use-billing-sync.ts';
import { PendingInviteGate } from '../features/human-coaching/join/pending-invite-gate.tsx';
import { useCoachLinksQuery } from '../features/human-coaching/link/queries.ts';
import { useCoachingSync } from '../features/human-coaching/use-coaching-sync.ts';
import { useIntegrationSync } from '../features/integrations/use-integration-sync.ts';
import { useReminderCancellation } from '../features/reminders/use-reminders.ts';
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
  const queries = [useProfileQuery(), useEntitlementQuery(), useCoachLinksQuery()];
  const pendingQueries = queries.filter((query) => query.data === undefined);
  if (pendingQueries.length > 0) return <AccountLoadingScreen queries={pendingQueries} />;
  return (
    <PendingInviteGate>
      <SignedInStack />
    </PendingInviteGate>
  );
}

/** When a guard removes the current route, the stack shows the first one that is allowed. */
function SignedInStack() {
  const isOnboarded = useProfile().onboardingStep === 'complete';
  const planAccess = usePlanAccess();
  const hasPlanAccess = planAccess === 'granted';
  useBillingSync();
  useCoachingSync();
  useIntegrationSync();
  // Without a plan the user can neither add an entry nor reach the reminder settings.
  useReminderCancellation(planAccess === 'denied');

  return (
    <AppStack>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded && !hasPlanAccess}>
        <Stack.Screen name="paywall" />
        <Stack.Screen name="read-only-journal" />
        <Stack.Screen name="read-only-search" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded && hasPlanAccess}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
    </AppStack>
  );
}
