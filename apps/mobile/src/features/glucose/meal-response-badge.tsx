import type { MealResponse } from '@food-journal/core';
import Activity from 'lucide-react-native/icons/activity';
import { Badge } from '../../ui/badge.tsx';
import { useGlucoseFormatter } from './use-glucose-unit.ts';

/** Renders nothing for a meal without a response. */
export function MealResponseBadge({ response }: { response: MealResponse | undefined }) {
  const { formatValue, formatValueWithUnit } = useGlucoseFormatter();
  if (response === undefined) return null;

  const baseline = formatValue(response.baselineMgDl);
  const peak = formatValueWithUnit(response.peakMgDl);

  return (
    <Badge
      icon={Activity}
      tone="glucose"
      label={`${baseline} → ${peak}`}
      aria-label={`Glucose ${baseline} before, with a peak of ${peak}`}
    />
  );
}
