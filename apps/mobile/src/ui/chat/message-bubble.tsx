import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text.tsx';
import { radius, shadows, spacing, useColors } from '../theme.ts';

interface MessageBubbleProps {
  body: string;
  /** Spoken before `body`, since only position and colour show the sender. */
  senderName: string;
  isOwn: boolean;
  /** Content inside the bubble, above `body`. */
  children?: ReactNode;
}

export function MessageBubble({ body, senderName, isOwn, children }: MessageBubbleProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        { backgroundColor: isOwn ? colors.accent : colors.surface },
      ]}
    >
      {children}
      <Text selectable color={isOwn ? 'onAccent' : 'text'} aria-label={`${senderName}: ${body}`}>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    maxWidth: '82%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs, boxShadow: shadows.card },
});
