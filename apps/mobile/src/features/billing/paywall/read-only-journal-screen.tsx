import type { LocalDate } from '@food-journal/core';
import { useRouter } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import type { Option } from '../../../ui/chip-group.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { GlucoseCard } from '../../glucose/glucose-card.tsx';
import { ReceivedFeedback } from '../../human-coaching/feedback/received-feedback.tsx';
import { MonthView } from '../../journal/calendar/month-view.tsx';
import { useJournalWeek, type JournalWeek } from '../../journal/data/queries.ts';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { DayTiles } from '../../journal/timeline/day-tiles.tsx';
import { TimelineSkeleton } from '../../journal/timeline/timeline-skeleton.tsx';
import { Timeline } from '../../journal/timeline/timeline.tsx';
import { WeekStrip } from '../../journal/today/week-strip.tsx';
import { usePastDateParam } from '../../journal/use-past-date-param.ts';

type Section = 'day' | 'month';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
];

export function ReadOnlyJournalScreen() {
  const router = useRouter();
  const { formatDate } = useFormatter();
  const currentDate = useCurrentDate();
  const pastDate = usePastDateParam();
  const [section, setSection] = useState<Section>('day');
  const [date, setDate] = useState(pastDate ?? currentDate);
  const week = useJournalWeek(date);

  function openDay(selectedDate: LocalDate) {
    setDate(selectedDate);
    setSection('day');
  }

  return (
    <Screen
      header={
        <BackHeader
          title="Your journal"
          subtitle={joinDetails(['Read-only', section === 'day' && formatDate(date, 'dayMonthYear')])}
        >
          <IconButton icon={Search} label="Search" onPress={() => router.push('/read-only-search')} />
        </BackHeader>
      }
      contentKey={section}
      contentStyle={styles.content}
    >
      <SegmentedControl
        role="tablist"
        label="Journal view"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'month' ? (
        <MonthView initialDate={date} emptyMessage="Nothing logged this month." onSelectDate={openDay} />
      ) : (
        <>
          <WeekStrip
            selectedDate={date}
            currentDate={currentDate}
            datesWithEntries={week.entries.map((entry) => entry.localDate)}
            onSelectDate={setDate}
          />
          <Day date={date} week={week} onOpenMonth={() => setSection('month')} />
        </>
      )}
    </Screen>
  );
}

interface DayProps {
  date: LocalDate;
  week: JournalWeek;
  onOpenMonth: () => void;
}

function Day({ date, week, onOpenMonth }: DayProps) {
  const { volumeUnit, showMacros } = useProfile();
  const entries = week.entries.filter((entry) => entry.localDate === date);
  if (entries.length === 0) return <DayStatus week={week} onOpenMonth={onOpenMonth} />;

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
        renderFooter={(row) => <ReceivedFeedback entries={row} isInset />}
      />
    </>
  );
}

function DayStatus({ week: { status, refetch }, onOpenMonth }: Omit<DayProps, 'date'>) {
  if (status !== 'ready') {
    return (
      <QueryFallback status={status} subject="this week" skeleton={<TimelineSkeleton />} onRetry={refetch} />
    );
  }
  return (
    <EmptyState
      icon={NotebookText}
      title="Nothing on this day"
      message="The month view shows the days that have entries."
      action={{ label: 'See the month', onPress: onOpenMonth }}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
