import {
  getMinuteOfDay,
  getMinutesBetween,
  selectReadingsOfDate,
  type GlucoseReading,
  type LocalDate,
  type MealEntry,
} from '@food-journal/core';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { formatCount } from '../../format/text.ts';
import { useFormatter } from '../../format/use-formatter.ts';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ChartHeader } from './chart/chart-header.tsx';
import { GlucoseChart } from './chart/glucose-chart.tsx';
import { locateMeals } from './chart/locate-meals.ts';
import { usePointSelection } from './chart/use-point-selection.ts';
import { useGlucoseFormatter } from './use-glucose-unit.ts';

const DAY_RANGE_MINUTES = { min: 0, max: 24 * 60 };
const LABELLED_HOURS = [0, 6, 12, 18];
const MIN_NOTICEABLE_DELAY_MINUTES = 30;
const MAX_DELIVERY_DELAY_MINUTES = 3 * 60;

interface GlucoseCardProps {
  date: LocalDate;
  /** Oldest first. Readings and meals of other dates are ignored. */
  readings: readonly GlucoseReading[];
  meals: readonly MealEntry[];
}

/** The glucose line of one day with its meals. It renders nothing for a day without readings. */
export function GlucoseCard({ date, readings, meals }: GlucoseCardProps) {
  const { clock } = useDependencies();
  const { formatHour, formatMinuteOfDay, formatTime } = useFormatter();
  const { formatValue, formatValueWithUnit } = useGlucoseFormatter();
  const selection = usePointSelection();

  const dayReadings = selectReadingsOfDate(readings, date);
  const lastReading = dayReadings.at(-1);
  if (lastReading === undefined) return null;

  const values = dayReadings.map((reading) => reading.glucoseMgDl);
  const dayMeals = locateMeals(meals, dayReadings, date);
  const summary =
    `Glucose line: ${formatCount(values.length, 'reading')} from ${formatValue(Math.min(...values))} ` +
    `to ${formatValueWithUnit(Math.max(...values))}, beside ${formatCount(dayMeals.length, 'meal')}`;

  return (
    <Card style={styles.card}>
      <ChartHeader
        detail={`Last reading ${formatTime(lastReading.measuredAt, lastReading.utcOffsetMinutes)}`}
        selectionText={
          selection.point &&
          `${formatValue(selection.point.glucoseMgDl)} at ${formatMinuteOfDay(selection.point.minutes)}`
        }
      />
      <GlucoseChart
        points={dayReadings.map(({ measuredAt, utcOffsetMinutes, glucoseMgDl }) => ({
          minutes: getMinuteOfDay(measuredAt, utcOffsetMinutes),
          glucoseMgDl,
        }))}
        meals={dayMeals}
        rangeMinutes={DAY_RANGE_MINUTES}
        timeLabels={LABELLED_HOURS.map(formatHour)}
        selection={selection}
        summary={summary}
      />
      {isAwaitingReadings(lastReading, clock.getCurrentTime()) && (
        <Text variant="caption" color="textSecondary">
          Readings can take up to 3 hours to arrive.
        </Text>
      )}
    </Card>
  );
}

/** Whether the line stops short of both the current time and midnight, and can still be extended. */
function isAwaitingReadings({ measuredAt, utcOffsetMinutes }: GlucoseReading, currentTime: Date): boolean {
  const ageMinutes = getMinutesBetween(measuredAt, currentTime.toISOString());
  const minutesToMidnight = DAY_RANGE_MINUTES.max - getMinuteOfDay(measuredAt, utcOffsetMinutes);
  return (
    Math.min(ageMinutes, minutesToMidnight) > MIN_NOTICEABLE_DELAY_MINUTES &&
    ageMinutes < minutesToMidnight + MAX_DELIVERY_DELAY_MINUTES
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
