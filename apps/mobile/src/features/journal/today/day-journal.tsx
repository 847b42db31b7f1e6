import {
  computeMealResponses,
  filterByEntries,
  filterEntriesByType,
  selectReadingsOfDate,
  type Entry,
  type LocalDate,
  type MealEntry,
} from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { ChallengeMarkBadges } from '../../challenges/challenge-mark-badges.tsx';
import { GlucoseCard } from '../../glucose/glucose-card.tsx';
import { MealResponseBadge } from '../../glucose/meal-response-badge.tsx';
import { useCoachFeedback } from '../../human-coaching/feedback/queries.ts';
import { ReceivedFeedback } from '../../human-coaching/feedback/received-feedback.tsx';
import { useWeekQuery } from '../data/queries.ts';
import type { TimelineRow } from '../timeline/group-timeline-rows.ts';
import { NutritionSummary } from '../timeline/nutrition-summary.tsx';
import { Timeline } from '../timeline/timeline.tsx';
import { useOpenEntry } from '../use-open-entry.ts';
import { useStableValue } from './use-stable-value.ts';

interface DayJournalProps {
  date: LocalDate;
  isHidden: boolean;
}

/** The glucose line, nutrition totals and timeline of one day; nothing for a day without any. */
export function DayJournal({ date, isHidden }: DayJournalProps) {
  const { volumeUnit, showMacros } = useProfile();
  const openEntry = useOpenEntry();
  const { comments, reactions } = useCoachFeedback(date);
  const { entries: weekEntries, glucoseReadings } = useWeekQuery(date);
  const entries = weekEntries.filter((entry) => entry.localDate === date);
  const meals = useStableValue(filterEntriesByType(entries, 'meal'));
  const mealResponses = computeMealResponses(glucoseReadings, meals);

  // The marks and the feedback subscribe to queries, so only the cards that have any render them.
  function renderMealBadges(meal: MealEntry) {
    return (
      <>
        {meal.challengeMarks.length > 0 && <ChallengeMarkBadges meal={meal} />}
        <MealResponseBadge response={mealResponses.get(meal.id)} />
      </>
    );
  }

  function renderFooter(row: TimelineRow<Entry>) {
    const hasFeedback = filterByEntries([...comments, ...reactions], row).length > 0;
    return hasFeedback && <ReceivedFeedback entries={row} isInset canReply />;
  }

  if (entries.length === 0 && selectReadingsOfDate(glucoseReadings, date).length === 0) return null;
  return (
    <View style={isHidden ? styles.hidden : styles.day}>
      <GlucoseCard date={date} readings={glucoseReadings} meals={meals} />
      {showMacros && <NutritionSummary entries={entries} />}
      {entries.length > 0 && (
        <Timeline
          entries={entries}
          isHidden={isHidden}
          volumeUnit={volumeUnit}
          showMacros={showMacros}
          onOpenEntry={openEntry}
          renderMealBadges={renderMealBadges}
          renderFooter={renderFooter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.md },
  hidden: { display: 'none' },
});
