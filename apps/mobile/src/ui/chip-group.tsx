import { StyleSheet, View, type ViewProps } from 'react-native';
import { Chip } from './chip.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps extends Pick<ViewProps, 'children' | 'role'> {
  label?: string;
}

/** Lays out chips in wrapping rows under an optional label. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps) {
  return (
    <View style={styles.group}>
      {label !== undefined && <Text variant="labelStrong">{label}</Text>}
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

interface SingleChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Receives `null` when the user presses the selected chip. */
  onChange: (value: Value | null) => void;
  shouldFillRow?: boolean;
}

export function SingleChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  shouldFillRow = false,
}: SingleChoiceChipsProps<Value>) {
  return (
    <ChipGroup label={label} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
          shouldFillRow={shouldFillRow}
        />
      ))}
    </ChipGroup>
  );
}

interface MultipleChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultipleChoiceChips<Value extends string | number>({
  label,
  options,
  values,
  onChange,
}: MultipleChoiceChipsProps<Value>) {
  function toggleValue(toggledValue: Value) {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...otherValues, toggledValue]);
  }

  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
