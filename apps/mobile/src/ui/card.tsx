import { StyleSheet, View, type ViewProps } from 'react-native';
import { getToneColors, radius, shadows, spacing, useColors, type Tone } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface CardAppearance {
  /** Gives the card a flat, tinted background in place of the raised surface. */
  tone?: Tone;
  hasPadding?: boolean;
}

export function Card({ tone, hasPadding, style, ...props }: CardAppearance & ViewProps) {
  const cardStyle = useCardStyle({ tone, hasPadding });
  return <View style={[cardStyle, style]} {...props} />;
}

export function TouchableCard({ tone, hasPadding, style, ...props }: CardAppearance & TouchableProps) {
  const cardStyle = useCardStyle({ tone, hasPadding });
  return <Touchable style={[cardStyle, style]} {...props} />;
}

function useCardStyle({ tone, hasPadding = true }: CardAppearance) {
  const colors = useColors();
  const surfaceStyle = tone
    ? { backgroundColor: colors[getToneColors(tone).background] }
    : { backgroundColor: colors.surface, boxShadow: shadows.card };
  return [styles.card, hasPadding && styles.padding, surfaceStyle];
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderCurve: 'continuous' },
  padding: { padding: spacing.lg },
});
