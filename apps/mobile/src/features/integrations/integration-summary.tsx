import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { CIRCLE_SIZES, IconCircle } from '../../ui/icon-circle.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, spacing, type Tone } from '../../ui/theme.ts';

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

/** The summary and the card below it. */
export function IntegrationSkeleton() {
  return (
    <SkeletonGroup style={styles.summary}>
      <Skeleton width={CIRCLE_SIZES.xl} height={CIRCLE_SIZES.xl} borderRadius={radius.full} />
      <Skeleton width="20%" height={24} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="90%" height={44} />
      <Skeleton width="100%" height={196} style={styles.cardSkeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  cardSkeleton: { marginTop: spacing.xxxl + spacing.sm },
});
