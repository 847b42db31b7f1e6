import { addDays, getWeekRange, listDates, type LocalDate } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, sizes, spacing, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

// Seven columns cannot wrap, so their text grows only as far as two digits fit.
const MAX_DAY_FONT_SCALE = 1.4;
// With its hit slop, an arrow is a full touch target.
const ARROW_WIDTH = sizes.touchTarget - 2 * spacing.xs;
const MIN_SINGLE_ROW_WINDOW_WIDTH = 9 * sizes.touchTarget - 2 * spacing.xs;

interface WeekStripProps {
  selectedDate: LocalDate;
  currentDate: LocalDate;
  datesWithEntries: readonly LocalDate[];
  onSelectDate: (date: LocalDate) => void;
}

/** In a window too narrow for nine touch targets, the arrows move to a row above the days. */
export function WeekStrip({ selectedDate, currentDate, datesWithEntries, onSelectDate }: WeekStripProps) {
  const { formatDate } = useFormatter();
  const { width } = useWindowDimensions();

  const previousArrow = (
    <Arrow icon={ChevronLeft} label="Previous day" onPress={() => onSelectDate(addDays(selectedDate, -1))} />
  );
  const nextArrow = (
    <Arrow
      icon={ChevronRight}
      label="Next day"
      isDisabled={selectedDate >= currentDate}
      onPress={() => onSelectDate(addDays(selectedDate, 1))}
    />
  );
  const days = (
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
  );

  if (width >= MIN_SINGLE_ROW_WINDOW_WIDTH) {
    return (
      <View style={[styles.strip, styles.row]}>
        {previousArrow}
        {days}
        {nextArrow}
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <View style={[styles.row, styles.arrowRow]}>
        {previousArrow}
        <Text
          variant="labelStrong"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          style={styles.dateLabel}
        >
          {formatDate(selectedDate, 'weekdayDayMonth')}
        </Text>
        {nextArrow}
      </View>
      <View style={styles.row}>{days}</View>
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
  strip: { marginHorizontal: -spacing.screenMargin + spacing.xs },
  row: { flexDirection: 'row' },
  arrowRow: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  dateLabel: { flex: 1, alignSelf: 'center' },
  arrow: { width: ARROW_WIDTH, alignItems: 'center', justifyContent: 'center' },
  days: { flex: 1, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.input },
  dot: { width: 4, height: 4, borderRadius: radius.full },
});
