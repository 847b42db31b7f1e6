import { getLocalDate, type Allowance } from '@food-journal/core';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../format/use-formatter.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useEntitlement } from '../billing/queries.ts';

/** Explains why the composer is locked. Without `allowance`, the account has no plan. */
export function LimitNotice({ allowance }: { allowance: Allowance | undefined }) {
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const { plan, trialEndsAt } = useEntitlement();
  const { formatDate } = useFormatter();
  // A trial has the same limit on every plan, so an upgrade adds nothing to it.
  const canUpgrade = plan !== 'coach_plus' && trialEndsAt === null;

  function formatResetDate(instant: string): string {
    return formatDate(getLocalDate(instant, -new Date(instant).getTimezoneOffset()), 'dayMonth');
  }

  return (
    <Card tone="accent" style={[styles.card, !hasLargeText && styles.row]}>
      <View accessible role="status" style={!hasLargeText && styles.texts}>
        <Text variant="labelStrong">
          {allowance ? `You’ve used all ${allowance.messageLimit} messages` : 'The coach needs a plan'}
        </Text>
        <Text variant="label">
          {allowance
            ? `More arrive on ${formatResetDate(trialEndsAt ?? allowance.resetsAt)}.`
            : 'Your conversation is kept.'}
        </Text>
      </View>
      {canUpgrade && (
        <Button
          label={allowance ? 'Upgrade' : 'See plans'}
          size="small"
          onPress={() => router.push('/plan?intent=upgrade')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
