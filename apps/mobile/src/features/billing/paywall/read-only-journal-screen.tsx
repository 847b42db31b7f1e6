import type { LocalDate } from '@food-journal/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { GlucoseCard } from '../../glucose/glucose-card.tsx';
import { ReceivedFeedback } from '../../human-coaching/feedback/received-feedback.tsx';
import { useJournalWeek, type JournalWeek } from '../../journal/data/queries.ts';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { convertToDeviceTime, createDeviceDate, getWallClock } from '../../journal/entry-time.ts';
import { DayTiles } from '../../journal/timeline/day-tiles.tsx';
import { TimelineSkeleton } from '../../journal/timeline/timeline-skeleton.tsx';
import { Timeline } from '../../journal/timeline/timeline.tsx';
import { WeekStrip } from '../../journal/today/week-strip.tsx';

export function ReadOnlyJournalScreen() {
  const { DateTimePicker, clock } = useDependencies();
  const { formatDate } = useFormatter();
  const currentDate = useCurrentDate();
  const [date, setDate] = useState(currentDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const week = useJournalWeek(date);

  function handlePick(pickedDate: Date) {
    setIsPickerOpen(false);
    setDate(getWallClock(convertToDeviceTime(pickedDate)).localDate);
  }

  return (
    <Screen
      header={
        <BackHeader title={formatDate(date, 'dayMonthYear')} subtitle="Read-only without a plan">
          <IconButton icon={CalendarDays} label="Choose a date" onPress={() => setIsPickerOpen(true)} />
        </BackHeader>
      }
      contentStyle={styles.content}
    >
      <WeekStrip
        selectedDate={date}
        currentDate={currentDate}
        datesWithEntries={week.entries.map((entry) => entry.localDate)}
        onSelectDate={setDate}
      />
      <Day date={date} week={week} />
      {isPickerOpen && (
        <DateTimePicker
          title="Date"
          mode="date"
          initialValue={createDeviceDate({ localDate: date, minuteOfDay: 0 })}
          maximumValue={clock.getCurrentTime()}
          onConfirm={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

function Day({ date, week }: { date: LocalDate; week: JournalWeek }) {
  const { volumeUnit, showMacros } = useProfile();
  const entries = week.entries.filter((entry) => entry.localDate === date);
  if (entries.length === 0) return <DayStatus week={week} />;

  return (
    <>
      <DayTiles entries={entries} volumeUnit={volumeUnit} />
      <GlucoseCard
        date={date}
        readings={week.glucoseReadings}
        meals={entries.filter((entry) => entry.type === 'meal')}
      />
      <Timeline
        entries={entries}
        volumeUnit={volumeUnit}
        showMacros={showMacros}
        renderFooter={(entry) => <ReceivedFeedback entry={entry} isInset />}
      />
    </>
  );
}

function DayStatus({ week: { status, refetch } }: { week: JournalWeek }) {
  switch (status) {
    case 'loading':
      return <TimelineSkeleton />;
    case 'offline':
      return <OfflineState message="This week needs a connection." onRetry={() => void refetch()} />;
    case 'error':
      return (
        <ErrorState
          message="Your journal is safe, but this week couldn’t be shown."
          onRetry={() => void refetch()}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon={NotebookText}
          title="Nothing on this day"
          message="Use the arrows or the calendar to go to another one."
        />
      );
  }
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
