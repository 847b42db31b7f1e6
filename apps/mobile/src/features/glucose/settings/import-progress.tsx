import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { FIRST_IMPORT_DAY_COUNT } from '../sync/sync-state.ts';

const LABEL = `Importing the last ${FIRST_IMPORT_DAY_COUNT} days`;

/** `progress` is from 0 to 1. */
export function ImportProgress({ progress }: { progress: number }) {
  const colors = useColors();
  const percent = Math.floor(progress * 100);

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={LABEL}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <Text variant="labelStrong">
        {LABEL} · {percent}%
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.glucoseMuted }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.glucose }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: { height: spacing.sm, borderRadius: radius.full },
});
