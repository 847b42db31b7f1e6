import {
  computeMealResponses,
  filterEntriesByType,
  type ClientSummary,
  type Entry,
  type LocalDate,
  type MealEntry,
} from '@food-journal/core';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { ChallengeMarkBadges } from '../../challenges/challenge-mark-badges.tsx';
import { GlucoseCard } from '../../glucose/glucose-card.tsx';
import { MealResponseBadge } from '../../glucose/meal-response-badge.tsx';
import { useJournalWeek } from '../../journal/data/queries.ts';
import { DayTiles } from '../../journal/timeline/day-tiles.tsx';
import type { TimelineRow } from '../../journal/timeline/group-timeline-rows.ts';
import { NutritionSummary } from '../../journal/timeline/nutrition-summary.tsx';
import { TimelineSkeleton } from '../../journal/timeline/timeline-skeleton.tsx';
import { Timeline } from '../../journal/timeline/timeline.tsx';
import { FeedbackControls } from './feedback-controls.tsx';
import { OwnComments } from './own-comments.tsx';

// At the default font scale; a narrower card has no room for two buttons beside its title.
const MIN_ACCESSORY_WINDOW_WIDTH = 375;

interface ClientDayProps {
  client: ClientSummary;
  date: LocalDate;
  newEntryIds: string[];
}

/** One read-only day of a client's journal, in the coach's own units and macros setting. */
export function ClientDay({ client, date, newEntryIds }: ClientDayProps) {
  const { volumeUnit, showMacros } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForAccessory = width / fontScale >= MIN_ACCESSORY_WINDOW_WIDTH;
  const week = useJournalWeek(date, client.userId);
  if (week.status !== 'ready') {
    return (
      <QueryFallback
        status={week.status}
        subject="this day"
        skeleton={<TimelineSkeleton />}
        onRetry={week.refetch}
      />
    );
  }

  const entries = week.entries.filter((entry) => entry.localDate === date);
  const meals = filterEntriesByType(entries, 'meal');
  const mealResponses = computeMealResponses(week.glucoseReadings, meals);

  function renderMealBadges(meal: MealEntry) {
    return (
      <>
        <MealResponseBadge response={mealResponses.get(meal.id)} />
        <ChallengeMarkBadges meal={meal} clientId={client.userId} />
      </>
    );
  }

  function renderAccessory(row: TimelineRow<Entry>) {
    return hasRoomForAccessory && <FeedbackControls client={client} entries={row} isCompact />;
  }

  function renderFooter(row: TimelineRow<Entry>) {
    const hasAccessory = hasRoomForAccessory && row[0].type !== 'meal';
    return (
      <>
        <OwnComments clientId={client.userId} entries={row} />
        {!hasAccessory && <FeedbackControls client={client} entries={row} />}
      </>
    );
  }

  return (
    <>
      {entries.length > 0 && <DayTiles entries={entries} volumeUnit={volumeUnit} />}
      {showMacros && <NutritionSummary entries={entries} />}
      {entries.length === 0 ? (
        <EmptyState
          icon={NotebookText}
          tone="neutral"
          title="No entries on this day"
          message="What they share appears here."
        />
      ) : (
        <Timeline
          entries={entries}
          volumeUnit={volumeUnit}
          showMacros={showMacros}
          newEntryIds={newEntryIds}
          renderMealBadges={renderMealBadges}
          renderAccessory={renderAccessory}
          renderFooter={renderFooter}
        />
      )}
      <GlucoseCard date={date} readings={week.glucoseReadings} meals={meals} />
    </>
  );
}
