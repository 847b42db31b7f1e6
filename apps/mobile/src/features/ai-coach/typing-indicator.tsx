import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../ui/text.tsx';
import { radius, spacing, useColors } from '../../ui/theme.ts';

const PULSE_DURATION_MS = 500;
const DOT_DELAYS_MS = [0, 160, 320];
const MIN_OPACITY = 0.3;

export function TypingIndicator() {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="The coach is replying" style={styles.row}>
      <View style={[styles.dots, { backgroundColor: colors.accentMuted }]}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
      <Text variant="label" color="textSecondary" style={styles.label}>
        Reading your journal…
      </Text>
    </View>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }) {
  const colors = useColors();
  const opacity = useSharedValue(MIN_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)));
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dots: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md, borderRadius: radius.full },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
