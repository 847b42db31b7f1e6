import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalizeText } from '../../format/text.ts';
import { Card } from '../../ui/card.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { usePlanDescription } from './use-plan-summary.ts';

/** The account's plan or seats, and what happens to them next. */
export function PlanCard({ icon, children }: { icon: LucideIcon; children: ReactNode }) {
  const { name, detail } = usePlanDescription();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!hasLargeText && <IconCircle icon={icon} size="lg" />}
        <View style={styles.texts}>
          <Text variant="title">{name}</Text>
          {detail !== undefined && (
            <Text variant="label" color="textSecondary">
              {capitalizeText(detail)}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
