import { STORE_PLANS } from '@food-journal/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { BackHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { PlanCard } from './plan-card.tsx';
import { PurchaseScreen } from './purchase/purchase-screen.tsx';
import { useEntitlement } from './queries.ts';
import { StoreBillingNotice } from './store-billing-notice.tsx';

const TITLE = 'Your plan';

/** With `?intent=upgrade`, it opens on the next tier instead of the current one. */
export function PlanScreen() {
  const { intent } = useLocalSearchParams<{ intent?: 'upgrade' }>();
  const { plan, trialEndsAt, allowanceTerms } = useEntitlement();
  if (plan === 'client') return <ClientPlanScreen />;
  if (plan === 'none' || allowanceTerms === null) return <Redirect href="/" />;

  const nextPlan = STORE_PLANS[STORE_PLANS.indexOf(plan) + 1] ?? plan;
  return (
    <PurchaseScreen
      productIds={STORE_PLANS}
      initialProductId={intent === 'upgrade' ? nextPlan : plan}
      renderHeader={(restoreButton) => <BackHeader title={TITLE}>{restoreButton}</BackHeader>}
    >
      <PlanCard icon={Gem}>
        <Text variant="label" color="textSecondary">
          The full photo journal, insights and {allowanceTerms.messageLimit} coach messages{' '}
          {trialEndsAt === null ? 'a month' : 'during your trial'}.
        </Text>
      </PlanCard>
    </PurchaseScreen>
  );
}

function ClientPlanScreen() {
  return (
    <Screen header={<BackHeader title={TITLE} />}>
      <PlanCard icon={HeartHandshake}>
        <Text variant="label" color="textSecondary">
          There’s nothing to pay while your coach covers your account. If that ends, your journal stays yours
          and you can choose a plan of your own.
        </Text>
      </PlanCard>
      <StoreBillingNotice />
    </Screen>
  );
}
