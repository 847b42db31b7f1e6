import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';

export function CommentBubble({ heading, body }: { heading: string; body: string }) {
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.accentMuted }]}>
      <Text variant="captionStrong" color="accent">
        {heading}
      </Text>
      <Text variant="label">{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.input },
});
