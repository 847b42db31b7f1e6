import { addDays, getMonthRange, type DateRange, type LocalDate } from '@food-journal/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { COMPACT_MAX_FONT_SCALE } from '../../../ui/font-scale.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { getDeviceDate } from '../data/use-current-date.ts';
import { createDeviceDate } from '../entry-time.ts';

interface MonthSelectorProps {
  month: DateRange;
  currentDate: LocalDate;
  onChange: (month: DateRange) => void;
}

/** The arrows move by one month, and the name opens the system date picker for a distant one. */
export function MonthSelector({ month, currentDate, onChange }: MonthSelectorProps) {
  const { DateTimePicker, clock } = useDependencies();
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(pickedDate: Date) {
    setIsPickerOpen(false);
    onChange(getMonthRange(getDeviceDate(pickedDate)));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        variant="plain"
        onPress={() => onChange(getMonthRange(addDays(month.from, -1)))}
      />
      <Touchable
        accessibilityHint="Goes to another month"
        onPress={() => setIsPickerOpen(true)}
        style={styles.month}
      >
        <Text
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.monthName}
        >
          {formatDate(month.from, 'monthYear')}
        </Text>
        <Icon icon={ChevronDown} size="sm" color="textSecondary" />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        variant="plain"
        isDisabled={month.to >= currentDate}
        onPress={() => onChange(getMonthRange(addDays(month.to, 1)))}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Go to a month"
          mode="date"
          initialValue={createDeviceDate({ localDate: month.from, minuteOfDay: 0 })}
          maximumValue={clock.getCurrentTime()}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
  },
  monthName: { flexShrink: 1 },
});
