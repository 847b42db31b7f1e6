import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, sizes, spacing, useColors, type ColorPair } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

const VARIANT_COLORS = {
  muted: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  outlined: { foreground: 'text', background: 'surface' },
  selected: { foreground: 'onAccent', background: 'accent' },
} satisfies Record<string, ColorPair>;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Secondary text after `label`, such as a portion. */
  detail?: string;
  icon?: LucideIcon;
  variant?: 'muted' | 'accent' | 'outlined';
  /** Set on a chip that is a choice, together with the role `radio` or `checkbox`. */
  isSelected?: boolean;
  /** Takes a share of the row's free width in place of most of the padding. */
  shouldFillRow?: boolean;
}

export function Chip({
  label,
  detail,
  icon,
  variant = 'muted',
  isSelected,
  shouldFillRow = false,
  style,
  ...props
}: ChipProps) {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[isSelected ? 'selected' : variant];
  const borderColor = variant === 'outlined' ? colors.border : colors[background];
  return (
    <Touchable
      aria-checked={isSelected}
      hasSelectionHaptic={isSelected !== undefined}
      style={[styles.touchTarget, shouldFillRow && styles.fillingTouchTarget, style]}
      {...props}
    >
      <View
        style={[
          styles.chip,
          shouldFillRow && styles.fillingChip,
          { backgroundColor: colors[background], borderColor },
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color={foreground} />}
        <Text variant="labelStrong" color={foreground} style={styles.label}>
          {label}
          {detail ? <Text variant="label" color="textSecondary">{`  ${detail}`}</Text> : null}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  fillingTouchTarget: { flexGrow: 1 },
  fillingChip: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
