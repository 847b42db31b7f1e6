import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { getToneColors, spacing, type Tone } from '../../../ui/theme.ts';

interface ChartHeadingProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  summary: string;
}

export function ChartHeading({ icon, tone, title, summary }: ChartHeadingProps) {
  const { foreground } = getToneColors(tone);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Icon icon={icon} size="sm" color={foreground} />
        <Text variant="labelStrong" color={foreground} role="heading" style={styles.text}>
          {title}
        </Text>
      </View>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
