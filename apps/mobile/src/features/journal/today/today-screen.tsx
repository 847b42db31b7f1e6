import { computeMealResponses, filterEntriesByType, type MealEntry } from '@food-journal/core';
import { useRouter } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../ui/screen.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { ChallengeMarkBadges } from '../../challenges/challenge-mark-badges.tsx';
import { GlucoseCard } from '../../glucose/glucose-card.tsx';
import { HealthAccessNotice } from '../../glucose/health-access-notice.tsx';
import { MealResponseBadge } from '../../glucose/meal-response-badge.tsx';
import { ReceivedFeedback } from '../../human-coaching/feedback/received-feedback.tsx';
import { StrapReconnectNotice } from '../../strap/strap-reconnect-notice.tsx';
import { useJournalWeek } from '../data/queries.ts';
import { UnsavedChangesNotice } from '../sync/unsaved-changes-notice.tsx';
import { DayTiles, type TileType } from '../timeline/day-tiles.tsx';
import { NutritionSummary } from '../timeline/nutrition-summary.tsx';
import { Timeline } from '../timeline/timeline.tsx';
import { useOpenEntry } from '../use-open-entry.ts';
import { DayStatus } from './day-status.tsx';
import { FLOATING_ACTIONS_HEIGHT, FloatingActions } from './floating-actions.tsx';
import { TodayHeader } from './today-header.tsx';
import { useAddWaterAction } from './use-add-water-action.ts';
import { useSelectedDate } from './use-selected-date.ts';
import { useStableValue } from './use-stable-value.ts';
import { WeekStrip } from './week-strip.tsx';

// The height of the week strip.
const COMPACT_HEADER_SCROLL_OFFSET = 60;

export function TodayScreen() {
  const router = useRouter();
  const { outbox } = useAccount();
  const { volumeUnit, showMacros } = useProfile();
  const openEntry = useOpenEntry();
  const { date, pastDate, currentDate, selectDate } = useSelectedDate();
  const week = useJournalWeek(date);
  const addWaterAction = useAddWaterAction(pastDate);
  const [isScrolled, setIsScrolled] = useState(false);
  const entries = week.entries.filter((entry) => entry.localDate === date);
  const meals = useStableValue(filterEntriesByType(entries, 'meal'));
  const sleep = entries.find((entry) => entry.type === 'sleep');
  const mealResponses = computeMealResponses(week.glucoseReadings, meals);
  // The chart is the slowest part of a day change, so it follows the timeline.
  const glucoseCard = useDeferredValue(
    <GlucoseCard key={`glucose-${date}`} date={date} readings={week.glucoseReadings} meals={meals} />,
  );

  function openForDate(pathname: `/${string}`) {
    router.push({ pathname, params: pastDate ? { date: pastDate } : {} });
  }

  function handleTilePress(type: TileType) {
    if (type === 'sleep' && sleep) openEntry(sleep);
    else openForDate(`/${type}`);
  }

  function renderMealBadges(meal: MealEntry) {
    return (
      <>
        <ChallengeMarkBadges meal={meal} />
        <MealResponseBadge response={mealResponses.get(meal.id)} />
      </>
    );
  }

  function handleRefresh() {
    outbox.retryNow();
    return week.refetch();
  }

  return (
    <View style={styles.fill}>
      <Screen
        hasTabBar
        header={<TodayHeader date={date} currentDate={currentDate} isCompact={isScrolled} />}
        onRefresh={handleRefresh}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > COMPACT_HEADER_SCROLL_OFFSET)
        }
        contentStyle={styles.content}
      >
        <WeekStrip
          selectedDate={date}
          currentDate={currentDate}
          datesWithEntries={week.entries.map((entry) => entry.localDate)}
          onSelectDate={selectDate}
        />
        <DayTiles
          entries={entries}
          volumeUnit={volumeUnit}
          onPressTile={handleTilePress}
          addWaterAction={addWaterAction}
        />
        {glucoseCard}
        <UnsavedChangesNotice />
        <HealthAccessNotice />
        <StrapReconnectNotice />
        {showMacros && <NutritionSummary entries={entries} />}
        <DayStatus
          status={week.status}
          hasEntries={entries.length > 0}
          pastDate={pastDate}
          onRetry={() => void week.refetch()}
          onAddEntry={() => openForDate('/quick-add')}
        />
        {entries.length > 0 && (
          <Timeline
            key={date}
            entries={entries}
            volumeUnit={volumeUnit}
            showMacros={showMacros}
            onOpenEntry={openEntry}
            renderFooter={(entry) => <ReceivedFeedback entry={entry} isInset canReply />}
            renderMealBadges={renderMealBadges}
          />
        )}
      </Screen>
      <FloatingActions
        isToday={pastDate === undefined}
        onReturnToToday={() => selectDate(currentDate)}
        onAddEntry={() => openForDate('/quick-add')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: FLOATING_ACTIONS_HEIGHT },
});
