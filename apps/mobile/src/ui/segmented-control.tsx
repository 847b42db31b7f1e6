import { StyleSheet, View } from 'react-native';
import type { Option } from './chip-group.tsx';
import { Text } from './text.tsx';
import { shadows, sizes, spacing, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useHasLargeText } from './use-has-large-text.ts';

const TRACK_INSET = 3;
const TRACK_RADIUS = sizes.touchTarget / 2;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Also called for the segment that is already selected. */
  onChange: (value: Value) => void;
  /** `tablist` switches between views; `radiogroup` sets a value. */
  role?: 'tablist' | 'radiogroup';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  // Two labels can wrap side by side. Tabs stay in a row, since their header limits the font scale.
  const isVertical = hasLargeText && role === 'radiogroup' && options.length > 2;
  return (
    <View
      role={role}
      aria-label={label}
      style={[styles.track, !isVertical && styles.horizontalTrack, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const accessibilityProps =
          role === 'tablist'
            ? ({ role: 'tab', 'aria-selected': isSelected } as const)
            : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={option.value}
            {...accessibilityProps}
            hasSelectionHaptic
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceSelected, boxShadow: shadows.raised },
              ]}
            >
              <Text variant="labelStrong" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: TRACK_RADIUS },
  horizontalTrack: { flexDirection: 'row' },
  touchTarget: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_INSET,
    paddingVertical: spacing.xs,
    borderRadius: TRACK_RADIUS - TRACK_INSET,
  },
});
