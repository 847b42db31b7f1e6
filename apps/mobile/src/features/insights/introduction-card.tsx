import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';

interface IntroductionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Explains a section that has no content yet, above the list of ways to start. */
export function IntroductionCard({ icon, title, message }: IntroductionCardProps) {
  return (
    <Card tone="accent" style={styles.card}>
      <Icon icon={icon} size="lg" color="accent" />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text>{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl },
});
