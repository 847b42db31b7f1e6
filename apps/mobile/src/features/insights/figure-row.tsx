import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';

interface Figure {
  value: string;
  label: string;
}

/** Large values with a label under each, or beside it with large text. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.figures, !hasLargeText && styles.row]}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${value} ${label}`}
          style={hasLargeText ? styles.inlineFigure : styles.figure}
        >
          <Text variant="display">{value}</Text>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1 },
  inlineFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
