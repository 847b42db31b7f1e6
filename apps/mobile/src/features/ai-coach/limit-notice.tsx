import type { Allowance } from '@food-journal/core';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useEntitlement } from '../billing/queries.ts';
import { useFormatDay } from '../billing/use-format-day.ts';

/** Explains why the composer is locked. */
export function LimitNotice({ allowance }: { allowance: Allowance }) {
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const { plan, trialEndsAt, subscription } = useEntitlement();
  const formatDay = useFormatDay();
  // A trial has the same limit on every plan, so an upgrade adds nothing to it.
  const canUpgrade = plan !== 'coach_plus' && trialEndsAt === null;
  const resetsAt = trialEndsAt ?? allowance.resetsAt;
  const isPlanEnding = subscription?.renewalProductId === null && subscription.expiresAt <= resetsAt;

  return (
    <Card tone="accent" style={styles.card}>
      <View accessible role="status" style={styles.texts}>
        {/* With large text there is room for one sentence, and the header's badge already gives the count. */}
        {!hasLargeText && <Text variant="labelStrong">All {allowance.messageLimit} messages used</Text>}
        <Text variant="label">
          {isPlanEnding
            ? `Your plan ends on ${formatDay(subscription.expiresAt)}.`
            : `More ${hasLargeText ? 'messages' : 'arrive'} on ${formatDay(resetsAt)}.`}
        </Text>
      </View>
      {canUpgrade && (
        <Button label="Upgrade" size="small" onPress={() => router.push('/plan?intent=upgrade')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
