import { SEAT_COUNTS, SEAT_PRODUCT_IDS, type Entitlement } from '@food-journal/core';
import { Redirect } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../format/text.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { PlanCard } from '../plan-card.tsx';
import { PurchaseScreen } from '../purchase/purchase-screen.tsx';
import { useEntitlement } from '../queries.ts';
import { useActiveSubscription } from '../use-active-subscription.ts';

export function SeatsScreen() {
  const { seats } = useEntitlement();
  const current = useActiveSubscription();
  if (seats === null) return <Redirect href="/" />;

  const sufficientProductId =
    SEAT_PRODUCT_IDS.find((id) => SEAT_COUNTS[id] >= seats.usedSeatCount) ?? 'seats_50';
  return (
    <PurchaseScreen
      productIds={SEAT_PRODUCT_IDS}
      initialProductId={current?.productId ?? sufficientProductId}
      renderHeader={(restoreButton) => <BackHeader title="Client seats">{restoreButton}</BackHeader>}
    >
      <PlanCard icon={Users}>
        <SeatUsage {...seats} />
      </PlanCard>
      <Text variant="label" color="textSecondary">
        A seat gives one client the full journal at no cost to them. With more clients than seats, those who
        joined first stay covered.
      </Text>
    </PurchaseScreen>
  );
}

function SeatUsage({ seatCount, usedSeatCount }: NonNullable<Entitlement['seats']>) {
  const colors = useColors();
  const coveredCount = Math.min(usedSeatCount, seatCount);
  const uncoveredCount = usedSeatCount - coveredCount;
  if (seatCount === 0 && uncoveredCount === 0) return null;

  return (
    <View style={styles.usage}>
      {seatCount > 0 && (
        <>
          <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
            <View
              style={{
                flex: coveredCount / seatCount,
                borderRadius: radius.full,
                backgroundColor: colors.accent,
              }}
            />
          </View>
          <Text variant="labelStrong">
            {coveredCount} of {seatCount} in use
          </Text>
        </>
      )}
      {uncoveredCount > 0 && (
        <Text variant="labelStrong" color="mood">
          {formatCount(uncoveredCount, 'client is', 'clients are')} without a seat
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: spacing.sm },
  track: { flexDirection: 'row', height: spacing.sm, borderRadius: radius.full },
});
