import type { DailySummary, EntryType, LocalDate } from '@food-journal/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { ENTRY_APPEARANCES } from '../../journal/labels.ts';
import { ChartLabel } from '../chart-label.tsx';
import { ChartHeading } from './chart-heading.tsx';

export interface WeekChartProps {
  /** Monday to Sunday. */
  days: DailySummary[];
  onOpenDay: (localDate: LocalDate) => void;
}

interface WeekChartCardProps extends WeekChartProps {
  entryType: EntryType;
  title: string;
  summary: string;
  /** Drawn behind the columns, from their top edge. */
  background?: ReactNode;
  renderColumn: (day: DailySummary) => ReactNode;
  /** Returns the values of a day as text, or an empty string when it has none. */
  describeDay: (day: DailySummary) => string;
}

/** A chart with a column for each day. Touching a column shows its values and a way to open the day. */
export function WeekChartCard(props: WeekChartCardProps) {
  const { entryType, title, summary, days, background, renderColumn, describeDay, onOpenDay } = props;
  const colors = useColors();
  const { formatDate } = useFormatter();
  const today = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = days.find((day) => day.localDate === selectedDate);
  const { icon, tone } = ENTRY_APPEARANCES[entryType];

  function getDayText(day: DailySummary): string {
    return describeDay(day) || 'Nothing logged';
  }

  return (
    <Card style={styles.card}>
      <ChartHeading icon={icon} tone={tone} title={title} summary={summary} />
      <View style={styles.columns}>
        {background}
        {days.map((day) => {
          const { localDate } = day;
          const isSelected = localDate === selectedDate;
          return (
            <Touchable
              key={localDate}
              aria-label={`${formatDate(localDate, 'weekday')}: ${getDayText(day)}`}
              aria-expanded={isSelected}
              hasSelectionHaptic
              isDisabled={localDate > today}
              onPress={() => setSelectedDate(isSelected ? null : localDate)}
              style={styles.column}
            >
              {renderColumn(day)}
              <View style={[styles.weekday, isSelected && { backgroundColor: colors.accent }]}>
                <ChartLabel
                  text={formatDate(localDate, 'weekdayInitial')}
                  {...(localDate === today && { variant: 'captionStrong', color: 'text' })}
                  {...(isSelected && { color: 'onAccent' })}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      {selectedDay && (
        <View style={[styles.selection, { borderColor: colors.border }]}>
          <View style={styles.selectionTexts}>
            <Text variant="labelStrong">{formatDate(selectedDay.localDate, 'weekdayDayMonth')}</Text>
            <Text variant="label" color="textSecondary">
              {getDayText(selectedDay)}
            </Text>
          </View>
          <Button
            label="Open"
            aria-label="Open this day"
            variant="secondary"
            size="small"
            onPress={() => onOpenDay(selectedDay.localDate)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  weekday: { alignSelf: 'center', minWidth: spacing.xxl, padding: spacing.xs, borderRadius: radius.full },
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  selectionTexts: { flexGrow: 1, flexBasis: 160 },
});
