import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing, type Tone } from '../../../ui/theme.ts';

interface PatternCardProps {
  icon: LucideIcon;
  tone: Tone;
  topic: string;
  title: string;
  /** Says what the figures are, and what they cover. */
  note?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every comparison and descriptive card. */
export function PatternCard({ icon, tone, topic, title, note, footer, children }: PatternCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} size="sm" />
        <Text variant="labelStrong" color="textSecondary" style={styles.topic}>
          {topic}
        </Text>
      </View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="label" color="textSecondary">
          {note}
        </Text>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topic: { flex: 1 },
});
