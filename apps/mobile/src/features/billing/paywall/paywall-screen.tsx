import { STORE_PLANS, type CoachLink, type Subscription } from '@food-journal/core';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../format/text.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useIsCompactWindow } from '../../../ui/use-is-compact-window.ts';
import { useCoachLinksQuery } from '../../human-coaching/link/queries.ts';
import { PurchaseScreen } from '../purchase/purchase-screen.tsx';
import { MAX_CACHE_AGE_DAYS, useEntitlement, useEntitlementQuery, usePlanAccess } from '../queries.ts';
import { PaywallHeader } from './paywall-header.tsx';
import { PaywallIntro } from './paywall-intro.tsx';

export function PaywallScreen() {
  return usePlanAccess() === 'unverified' ? <UnverifiedPlanScreen /> : <PlanOfferScreen />;
}

/** Returns why the user no longer has a plan, or `null` for a user who never had one. */
function describeLapse(subscription: Subscription | null, latestLink: CoachLink | undefined): string | null {
  if (latestLink?.coversBilling && latestLink.status === 'active') {
    return `${latestLink.coachName} has no seat for you at the moment.`;
  }
  if (subscription?.status === 'on_hold') return 'Your plan is on hold.';
  if (subscription !== null) return 'Your plan has ended.';
  return latestLink?.coversBilling ? `${latestLink.coachName} no longer covers your plan.` : null;
}

function PlanOfferScreen() {
  const { subscription } = useEntitlement();
  const lapseReason = describeLapse(subscription, useCoachLinksQuery().data?.[0]);
  return (
    <PurchaseScreen
      productIds={STORE_PLANS}
      initialProductId={subscription?.productId ?? 'coach'}
      renderHeader={(restoreButton) => <PaywallHeader>{restoreButton}</PaywallHeader>}
    >
      {lapseReason === null ? <PaywallIntro /> : <LapsedIntro reason={lapseReason} />}
    </PurchaseScreen>
  );
}

function LapsedIntro({ reason }: { reason: string }) {
  const router = useRouter();
  const isCompact = useIsCompactWindow();
  return (
    <View style={isCompact ? styles.compactIntro : styles.intro}>
      <Text variant="display" role="heading">
        {'Your journal\nis still here'}
      </Text>
      <Text variant={isCompact ? 'label' : 'body'} color="textSecondary">
        {reason} Everything you logged stays yours, and a plan lets you add to it.
      </Text>
      <View style={styles.journalActions}>
        <Button
          label="Read my journal"
          icon={BookOpen}
          variant="secondary"
          size="small"
          onPress={() => router.push('/read-only-journal')}
        />
        <Button
          label="Export"
          icon={Download}
          variant="secondary"
          size="small"
          onPress={() => router.push('/export')}
        />
      </View>
    </View>
  );
}

function UnverifiedPlanScreen() {
  const router = useRouter();
  const { refetch, isFetching } = useEntitlementQuery();
  return (
    <Screen header={<PaywallHeader />}>
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="Confirm your plan"
        message={`We haven’t been able to check it for ${formatCount(MAX_CACHE_AGE_DAYS, 'day')}. Connect to the internet to carry on. Your journal is safe.`}
      >
        <View style={styles.actions}>
          <Button label="Try again" icon={RotateCw} isLoading={isFetching} onPress={() => void refetch()} />
          <Button label="Read my journal" variant="plain" onPress={() => router.push('/read-only-journal')} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingBottom: spacing.sm },
  compactIntro: { gap: spacing.sm },
  journalActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: { gap: spacing.sm, minWidth: 230 },
});
