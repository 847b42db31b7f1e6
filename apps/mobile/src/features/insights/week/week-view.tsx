import {
  addDays,
  filterEntriesByType,
  getWeekRange,
  listDates,
  summarizeDays,
  type DateRange,
  type LocalDate,
} from '@food-journal/core';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { CardSkeletons } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useJournalWeek } from '../../journal/data/queries.ts';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { SleepCard, WaterCard } from './bar-cards.tsx';
import { MealGlucoseCard } from './meal-glucose-card.tsx';
import { MoodMealsCard } from './mood-meals-card.tsx';

const SKELETON_HEIGHTS = [320, 170, 170];

interface WeekViewProps {
  /** Shows this client's journal instead of the user's own. */
  clientId?: string;
  /** The first date that the viewer can read; an earlier week would appear to be empty. */
  earliestDate?: LocalDate;
  onOpenDay: (localDate: LocalDate) => void;
}

export function WeekView({ clientId, earliestDate, onOpenDay }: WeekViewProps) {
  const { formatDateRange } = useFormatter();
  const today = useCurrentDate();
  // Relative to today, so that the view follows the start of a new week.
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWeekRange(addDays(today, 7 * weekOffset));

  return (
    <>
      <View style={styles.navigation}>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          variant="plain"
          isDisabled={earliestDate !== undefined && week.from <= earliestDate}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <Text variant="bodyStrong" role="heading" align="center" style={styles.range}>
          {formatDateRange(week, today)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next week"
          variant="plain"
          isDisabled={weekOffset === 0}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </View>
      <WeekCharts week={week} clientId={clientId} onOpenDay={onOpenDay} />
    </>
  );
}

function WeekCharts({ week, clientId, onOpenDay }: WeekViewProps & { week: DateRange }) {
  const today = useCurrentDate();
  const { entries, glucoseReadings, status, refetch } = useJournalWeek(week.from, clientId);
  const isOwnJournal = clientId === undefined;

  // Averages of only the pending entries would misstate a week that has not loaded.
  if (status !== 'ready') {
    return (
      <QueryFallback
        status={status}
        subject="this week"
        skeleton={<CardSkeletons heights={SKELETON_HEIGHTS} />}
        onRetry={refetch}
      />
    );
  }
  if (entries.length === 0) {
    const latestDate = week.to < today ? week.to : today;
    return (
      <EmptyState
        icon={ChartSpline}
        title="Nothing logged this week"
        message="Meals, moods, sleep and water come together here, day by day."
        action={
          isOwnJournal ? { label: 'Open the journal', onPress: () => onOpenDay(latestDate) } : undefined
        }
      />
    );
  }

  const loggedDays = summarizeDays(entries);
  const days = listDates(week).map(
    (localDate) => loggedDays.find((day) => day.localDate === localDate) ?? { localDate },
  );
  const meals = filterEntriesByType(entries, 'meal');
  return (
    <>
      <MoodMealsCard days={days} meals={meals} onOpenDay={onOpenDay} />
      <SleepCard days={days} onOpenDay={onOpenDay} />
      <WaterCard days={days} onOpenDay={onOpenDay} />
      <MealGlucoseCard
        meals={meals}
        readings={glucoseReadings}
        emptyMessage={
          isOwnJournal && glucoseReadings.length === 0
            ? 'If you wear a glucose monitor, connect it in Settings to see the curve around each meal.'
            : 'No meal this week has readings around it.'
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the chevrons, not their touch targets, with the cards.
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  range: { flex: 1 },
});
