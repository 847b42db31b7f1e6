import { computeDayTotals, type LocalDate } from '@food-journal/core';
import { useFormatter } from '../../format/use-formatter.ts';
import { useProfile } from '../account/use-profile.ts';
import { ValueBar } from '../insights/value-bar.tsx';
import { useJournalWeek } from '../journal/data/queries.ts';

/** The user's own water total of `today`, as a part of `waterGoalMl`. */
export function WaterGoalProgress({ waterGoalMl, today }: { waterGoalMl: number; today: LocalDate }) {
  const { formatVolumeTotal } = useFormatter();
  const { volumeUnit } = useProfile();
  const { entries } = useJournalWeek(today);
  const { waterMl } = computeDayTotals(entries.filter((entry) => entry.localDate === today));
  return (
    <ValueBar
      label="Today"
      valueText={waterMl === null ? 'Nothing yet' : formatVolumeTotal(waterMl, volumeUnit)}
      fraction={Math.min(1, (waterMl ?? 0) / waterGoalMl)}
      tone="water"
    />
  );
}
