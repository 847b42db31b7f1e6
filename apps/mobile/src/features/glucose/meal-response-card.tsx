import {
  computeMealResponse,
  getMealWindowPoints,
  getMinuteOfDay,
  getMinutesBetween,
  hasOtherMealInResponseWindow,
  type GlucoseReading,
  type MealEntry,
  type MealResponse,
} from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../format/text.ts';
import { useFormatter } from '../../format/use-formatter.ts';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ChartHeader } from './chart/chart-header.tsx';
import { GlucoseChart } from './chart/glucose-chart.tsx';
import { MEAL_WINDOW_RANGE_MINUTES, MEAL_WINDOW_TIME_LABELS } from './chart/meal-window-axis.ts';
import { usePointSelection } from './chart/use-point-selection.ts';
import { useGlucoseFormatter } from './use-glucose-unit.ts';

interface MealResponseCardProps {
  meal: MealEntry;
  /** Oldest first. */
  readings: readonly GlucoseReading[];
  /** The meals around `meal`, including it. */
  meals: readonly MealEntry[];
}

/** Glucose from an hour before a meal to three hours after. It renders nothing without readings. */
export function MealResponseCard({ meal, readings, meals }: MealResponseCardProps) {
  const { formatMinuteOfDay } = useFormatter();
  const { formatValue, formatValueWithUnit } = useGlucoseFormatter();
  const selection = usePointSelection();

  const points = getMealWindowPoints(readings, meal.occurredAt);
  if (points.length === 0) return null;

  const response = computeMealResponse(readings, meal.occurredAt);
  const values = points.map((point) => point.glucoseMgDl);
  const mealMinuteOfDay = getMinuteOfDay(meal.occurredAt, meal.utcOffsetMinutes);
  const windowMeals = meals
    .map((nearbyMeal) => ({
      meal: nearbyMeal,
      minutes: getMinutesBetween(meal.occurredAt, nearbyMeal.occurredAt),
    }))
    .filter(
      ({ minutes }) => minutes >= MEAL_WINDOW_RANGE_MINUTES.min && minutes <= MEAL_WINDOW_RANGE_MINUTES.max,
    );

  return (
    <Card style={styles.card}>
      <ChartHeader
        detail="Around this meal"
        selectionText={
          selection.point &&
          `${formatValue(selection.point.glucoseMgDl)} at ${formatMinuteOfDay(mealMinuteOfDay + selection.point.minutes)}`
        }
      />
      {response && <ResponseFigures response={response} />}
      <GlucoseChart
        points={points}
        meals={windowMeals}
        rangeMinutes={MEAL_WINDOW_RANGE_MINUTES}
        timeLabels={MEAL_WINDOW_TIME_LABELS}
        selection={selection}
        summary={`Glucose around this meal: from ${formatValue(Math.min(...values))} to ${formatValueWithUnit(Math.max(...values))}`}
      />
      {response === null && (
        <Text variant="caption" color="textSecondary">
          Too few readings around this meal to show a peak. Recent ones can take up to 3 hours to arrive.
        </Text>
      )}
      {hasOtherMealInResponseWindow(meal, meals) && (
        <Text variant="caption" color="textSecondary">
          Another meal falls within these 3 hours.
        </Text>
      )}
    </Card>
  );
}

function ResponseFigures({ response }: { response: MealResponse }) {
  const { formatValue } = useGlucoseFormatter();
  const figures = [
    { label: 'Before', text: formatValue(response.baselineMgDl) },
    { label: 'Peak', text: formatValue(response.peakMgDl) },
    { label: 'Time to peak', text: formatDuration(response.minutesToPeak) },
  ];

  return (
    <View style={styles.figures}>
      {figures.map(({ label, text }) => (
        <View key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="title">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.sm },
});
