import { computeNutritionTotals, type Entry } from '@food-journal/core';
import { formatCount } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { describeNutrition } from '../describe-entry.ts';

/** The nutrition totals of one day; nothing when no meal has a value. */
export function NutritionSummary({ entries }: { entries: readonly Entry[] }) {
  const formatter = useFormatter();
  const totals = computeNutritionTotals(entries);
  if (totals.coveredMealCount === 0) return null;
  const mealCountText = formatCount(totals.mealCount, 'meal');
  const isEveryMealCovered = totals.coveredMealCount === totals.mealCount;
  return (
    <Card accessible tone="neutral" style={{ paddingVertical: spacing.md }}>
      <Text variant="labelStrong">{describeNutrition(totals, formatter)}</Text>
      <Text variant="caption" color="textSecondary">
        {isEveryMealCovered
          ? `Estimated from ${mealCountText}`
          : `Estimated from ${totals.coveredMealCount} of ${mealCountText}`}
      </Text>
    </Card>
  );
}
