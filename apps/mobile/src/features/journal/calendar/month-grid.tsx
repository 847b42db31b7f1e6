import {
  getWeekdayIndex,
  getWeekRange,
  listDates,
  type CalendarDay,
  type DateRange,
  type LocalDate,
} from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { CompactFontScale } from '../../../ui/font-scale.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useIsCompactWindow } from '../../../ui/use-is-compact-window.ts';
import { MealPhoto } from '../meal-photo.tsx';

const CELL_PADDING = 2;
// Slightly under a seventh, so that rounding never wraps the last column.
const COLUMN_WIDTH_PERCENT = 14.28;

interface MonthGridProps {
  month: DateRange;
  /** `undefined` while loading. */
  days: CalendarDay[] | undefined;
  currentDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthGrid({ month, days, currentDate, onSelectDate }: MonthGridProps) {
  const formatter = useFormatter();
  const isCompactWindow = useIsCompactWindow();
  const firstRowIndent = <View style={{ width: `${COLUMN_WIDTH_PERCENT * getWeekdayIndex(month.from)}%` }} />;

  // Seven columns leave no room for text at a larger scale.
  return (
    <CompactFontScale>
      <View style={[styles.grid, isCompactWindow && styles.compactGrid]}>
        <View aria-hidden style={styles.rows}>
          {listDates(getWeekRange(month.from)).map((date) => (
            <Text key={date} variant="caption" color="textSecondary" align="center" style={styles.column}>
              {formatter.formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>
        {days === undefined ? (
          <SkeletonGroup style={styles.rows}>
            {firstRowIndent}
            {listDates(month).map((date) => (
              <View key={date} style={styles.column}>
                <Skeleton borderRadius={radius.small} style={styles.tile} />
              </View>
            ))}
          </SkeletonGroup>
        ) : (
          <View style={styles.rows}>
            {firstRowIndent}
            {listDates(month).map((date) => (
              <DayCell
                key={date}
                date={date}
                day={days.find((day) => day.localDate === date)}
                currentDate={currentDate}
                onPress={() => onSelectDate(date)}
              />
            ))}
          </View>
        )}
      </View>
    </CompactFontScale>
  );
}

interface DayCellProps {
  date: LocalDate;
  day: CalendarDay | undefined;
  currentDate: LocalDate;
  onPress: () => void;
}

function DayCell({ date, day, currentDate, onPress }: DayCellProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const isToday = date === currentDate;
  const content = day ? formatCount(day.entryCount, 'entry', 'entries') : 'nothing logged';

  return (
    <Touchable
      aria-label={`${formatter.formatDate(date, 'weekdayDayMonth')}, ${content}`}
      isDisabled={date > currentDate}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.tile, { backgroundColor: day ? colors.accentMuted : colors.surfaceMuted }]}>
        {day?.coverMeal && (
          <MealPhoto meal={day.coverMeal} size="thumbnail" style={StyleSheet.absoluteFill} />
        )}
        <View
          style={[
            styles.dayNumber,
            day?.coverMeal && { backgroundColor: colors.background },
            isToday && { backgroundColor: colors.accent },
          ]}
        >
          <Text variant="captionStrong" color={isToday ? 'onAccent' : 'text'}>
            {Number(date.slice(-2))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, marginHorizontal: -CELL_PADDING },
  // Wider than the screen's content, so that a column is a full touch target on a 320 pt screen.
  compactGrid: { marginHorizontal: -spacing.md - CELL_PADDING },
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${COLUMN_WIDTH_PERCENT}%`, padding: CELL_PADDING },
  tile: { aspectRatio: 0.66, borderRadius: radius.small, overflow: 'hidden', alignItems: 'flex-start' },
  dayNumber: {
    minWidth: spacing.xl,
    alignItems: 'center',
    margin: CELL_PADDING + 1,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 1,
    borderRadius: radius.full,
  },
});
