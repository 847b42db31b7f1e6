import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { getToneColors, radius, spacing, useColors, type Tone } from '../../ui/theme.ts';

const SECONDARY_OPACITY = 0.4;

interface ValueBarProps {
  label: string;
  valueText: string;
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  tone: Tone;
  isSecondary?: boolean;
}

export function ValueBar({ label, valueText, fraction, tone, isSecondary = false }: ValueBarProps) {
  const colors = useColors();
  const fillStyle = {
    width: `${fraction * 100}%`,
    backgroundColor: colors[getToneColors(tone).foreground],
    opacity: isSecondary ? SECONDARY_OPACITY : 1,
  } as const;

  return (
    <View accessible style={styles.container}>
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="labelStrong">{valueText}</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: spacing.sm, borderRadius: radius.full },
});
