import {
  computeMedianCurve,
  getMealWindowPoints,
  type GlucoseReading,
  type MealEntry,
} from '@food-journal/core';
import Activity from 'lucide-react-native/icons/activity';
import { StyleSheet } from 'react-native';
import { formatCount, formatDuration } from '../../../format/text.ts';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { GlucoseChart } from '../../glucose/chart/glucose-chart.tsx';
import { MEAL_WINDOW_RANGE_MINUTES, MEAL_WINDOW_TIME_LABELS } from '../../glucose/chart/meal-window-axis.ts';
import { usePointSelection } from '../../glucose/chart/use-point-selection.ts';
import { useGlucoseFormatter } from '../../glucose/use-glucose-unit.ts';
import { ChartHeading } from './chart-heading.tsx';

interface MealGlucoseCardProps {
  meals: MealEntry[];
  readings: GlucoseReading[];
  /** Shown when no meal has readings around it. */
  emptyMessage: string;
}

/** Each meal's glucose curve, aligned at the time of the meal, and their median. */
export function MealGlucoseCard({ meals, readings, emptyMessage }: MealGlucoseCardProps) {
  const { unitLabel, formatValue, formatValueWithUnit } = useGlucoseFormatter();
  const selection = usePointSelection();
  const curves = meals
    .map((meal) => getMealWindowPoints(readings, meal.occurredAt))
    .filter((curve) => curve.length > 0);
  const medianCurve = computeMedianCurve(curves);

  if (medianCurve.length === 0) {
    return (
      <Card style={styles.card}>
        <ChartHeading icon={Activity} tone="glucose" title="Glucose around meals" summary="No readings" />
        <Text variant="label" color="textSecondary">
          {emptyMessage}
        </Text>
      </Card>
    );
  }

  const mealCountText = formatCount(curves.length, 'meal');
  const medianValues = medianCurve.map((point) => point.glucoseMgDl);
  return (
    <Card style={styles.card}>
      <ChartHeading icon={Activity} tone="glucose" title="Glucose around meals" summary={unitLabel} />
      <GlucoseChart
        points={medianCurve}
        backgroundCurves={curves}
        meals={[]}
        rangeMinutes={MEAL_WINDOW_RANGE_MINUTES}
        timeLabels={MEAL_WINDOW_TIME_LABELS}
        selection={selection}
        summary={`Median glucose around ${mealCountText}: from ${formatValue(Math.min(...medianValues))} to ${formatValueWithUnit(Math.max(...medianValues))}`}
      />
      <Text variant="caption" color={selection.point ? 'text' : 'textSecondary'}>
        {selection.point
          ? `Median ${formatValueWithUnit(selection.point.glucoseMgDl)}, ${describeOffset(selection.point.minutes)}`
          : `The bold line is the median of ${mealCountText}.`}
      </Text>
    </Card>
  );
}

function describeOffset(minutes: number): string {
  if (minutes === 0) return 'at the meal';
  return `${formatDuration(Math.abs(minutes))} ${minutes < 0 ? 'before' : 'after'} the meal`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
