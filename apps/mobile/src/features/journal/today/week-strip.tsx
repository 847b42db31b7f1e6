import { addDays, getWeekRange, listDates, type LocalDate } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

// Seven columns cannot wrap, so their text grows only as far as two digits fit.
const MAX_DAY_FONT_SCALE = 1.4;
const ARROW_WIDTH = 36;

interface WeekStripProps {
  selectedDate: LocalDate;
  currentDate: LocalDate;
  datesWithEntries: readonly LocalDate[];
  onSelectDate: (date: LocalDate) => void;
}

export function WeekStrip({ selectedDate, currentDate, datesWithEntries, onSelectDate }: WeekStripProps) {
  return (
    <View style={styles.strip}>
      <Arrow
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onSelectDate(addDays(selectedDate, -1))}
      />
      <View role="tablist" aria-label="Days of the week" style={styles.days}>
        {listDates(getWeekRange(selectedDate)).map((date) => (
          <Day
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isCurrent={date === currentDate}
            isFuture={date > currentDate}
            hasEntries={datesWithEntries.includes(date)}
            onSelect={onSelectDate}
          />
        ))}
      </View>
      <Arrow
        icon={ChevronRight}
        label="Next day"
        isDisabled={selectedDate >= currentDate}
        onPress={() => onSelectDate(addDays(selectedDate, 1))}
      />
    </View>
  );
}

interface ArrowProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function Arrow({ icon, label, isDisabled, onPress }: ArrowProps) {
  return (
    <Touchable
      aria-label={label}
      hasSelectionHaptic
      hitSlop={spacing.xs}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.arrow}
    >
      <Icon icon={icon} color="textSecondary" />
    </Touchable>
  );
}

interface DayProps {
  date: LocalDate;
  isSelected: boolean;
  isCurrent: boolean;
  isFuture: boolean;
  hasEntries: boolean;
  onSelect: (date: LocalDate) => void;
}

function Day({ date, isSelected, isCurrent, isFuture, hasEntries, onSelect }: DayProps) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const unselectedForeground = isCurrent ? 'accent' : 'text';
  const foreground = isSelected ? 'onAccent' : unselectedForeground;
  return (
    <Touchable
      role="tab"
      aria-label={formatDate(date, 'weekdayDayMonth') + (hasEntries ? ', has entries' : '')}
      aria-selected={isSelected}
      hasSelectionHaptic
      isDisabled={isFuture}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
    >
      <Text
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isSelected || isCurrent ? foreground : 'textSecondary'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <Text variant="bodyStrong" color={foreground} maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
        {new Date(date).getUTCDate()}
      </Text>
      <View style={[styles.dot, hasEntries && { backgroundColor: colors[foreground] }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.screenMargin + spacing.xs },
  arrow: { width: ARROW_WIDTH, alignItems: 'center', justifyContent: 'center' },
  days: { flex: 1, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.input },
  dot: { width: 4, height: 4, borderRadius: radius.full },
});
