import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { getToneColors, radius, spacing, useColors, type ColorPair, type Tone } from './theme.ts';

/** `solid` is for counts that need attention, and `surface` for a badge on a photo. */
type BadgeTone = Tone | 'solid' | 'surface';

interface BadgeProps extends Pick<ViewProps, 'style' | 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  tone?: BadgeTone;
}

export function Badge({ label, icon, tone = 'neutral', 'aria-label': accessibleName, style }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = getBadgeColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size="xs" color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        aria-label={accessibleName}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

function getBadgeColors(tone: BadgeTone): ColorPair {
  if (tone === 'solid') return { foreground: 'onAccent', background: 'accent' };
  if (tone === 'surface') return { foreground: 'accent', background: 'surface' };
  return getToneColors(tone);
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
