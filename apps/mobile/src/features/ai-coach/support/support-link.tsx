import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

// The link is fixed on screen, so at the largest text size it would displace the conversation.
const MAX_FONT_SCALE = 1.25;

/** Keeps the helplines reachable in every state of the Coach tab. */
export function SupportLink({ prefix }: { prefix?: string }) {
  const router = useRouter();
  return (
    <Touchable onPress={() => router.push('/support')} style={styles.link}>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {prefix}
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Get support
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target supplies the gaps above and below.
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});
