import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';

interface CommentBubbleProps {
  heading: string;
  body: string;
  /** Names what a press on the bubble does. */
  actionLabel?: string;
}

export function CommentBubble({ heading, body, actionLabel }: CommentBubbleProps) {
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.accentMuted }]}>
      <Text variant="captionStrong" color="accent">
        {heading}
      </Text>
      <Text variant="label">{body}</Text>
      {actionLabel !== undefined && (
        <Text variant="labelStrong" color="accent" style={styles.action}>
          {actionLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.input },
  action: { marginTop: 2 },
});
