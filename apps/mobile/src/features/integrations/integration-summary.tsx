import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing, type Tone } from '../../ui/theme.ts';

export interface IntegrationText {
  statusText: string;
  title: string;
  message: string;
}

interface IntegrationSummaryProps extends IntegrationText {
  icon: LucideIcon;
  tone: Tone;
  isActive: boolean;
}

/** The top of an integration's screen: its status and what that means. */
export function IntegrationSummary({
  icon,
  tone,
  isActive,
  statusText,
  title,
  message,
}: IntegrationSummaryProps) {
  return (
    <View aria-live="polite" style={styles.summary}>
      <IconCircle icon={icon} tone={tone} size="xl" />
      <Badge label={statusText} tone={isActive ? tone : 'neutral'} />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
