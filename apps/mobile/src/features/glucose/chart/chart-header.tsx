import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useGlucoseFormatter } from '../use-glucose-unit.ts';

interface ChartHeaderProps {
  detail?: string;
  /** Replaces `detail` while a point is selected. */
  selectionText: string | null;
}

export function ChartHeader({ detail, selectionText }: ChartHeaderProps) {
  const { unitLabel } = useGlucoseFormatter();
  const hasLargeText = useHasLargeText();

  return (
    <View style={!hasLargeText && styles.row}>
      <Text variant="labelStrong" color="glucose" role="heading">
        Glucose · {unitLabel}
      </Text>
      <Text
        variant={selectionText ? 'captionStrong' : 'caption'}
        color={selectionText ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.detail}
      >
        {selectionText ?? detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  detail: { flexShrink: 1 },
});
