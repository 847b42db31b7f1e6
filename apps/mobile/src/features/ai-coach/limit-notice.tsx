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
  const { plan, trialEndsAt } = useEntitlement();
  const formatDay = useFormatDay();
  // A trial has the same limit on every plan, so an upgrade adds nothing to it.
  const canUpgrade = plan !== 'coach_plus' && trialEndsAt === null;

  return (
    <Card tone="accent" style={[styles.card, !hasLargeText && styles.row]}>
      <View accessible role="status" style={!hasLargeText && styles.texts}>
        <Text variant="labelStrong">You’ve used all {allowance.messageLimit} messages</Text>
        <Text variant="label">More arrive on {formatDay(trialEndsAt ?? allowance.resetsAt)}.</Text>
      </View>
      {canUpgrade && (
        <Button label="Upgrade" size="small" onPress={() => router.push('/plan?intent=upgrade')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
