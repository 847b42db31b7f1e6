import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, spacing, useColors } from './theme.ts';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder. Reanimated skips the animation when the system reduces motion. */
export function Skeleton({ width, height, borderRadius = radius.card, style }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.surfaceMuted }, style, animatedStyle]}
    />
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Presents the skeletons inside it to a screen reader as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </View>
  );
}

/** A column of skeletons, one for each card's usual height. */
export function CardSkeletons({ heights }: { heights: number[] }) {
  return (
    <SkeletonGroup style={styles.cards}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
});
