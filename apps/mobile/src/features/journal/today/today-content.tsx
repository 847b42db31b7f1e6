import { isNap, type LocalDate } from '@food-journal/core';
import { useProfile } from '../../account/use-profile.ts';
import { HealthAccessNotice } from '../../glucose/health-access-notice.tsx';
import { StrapReconnectNotice } from '../../strap/strap-reconnect-notice.tsx';
import { useJournalWeek } from '../data/queries.ts';
import { UnsavedChangesNotice } from '../sync/unsaved-changes-notice.tsx';
import { DayTiles, type TileType } from '../timeline/day-tiles.tsx';
import { useOpenEntry } from '../use-open-entry.ts';
import { ConnectionNotice } from './connection-notice.tsx';
import { DayPlaceholder } from './day-placeholder.tsx';
import { PrerenderedDays } from './prerendered-days.tsx';
import { useAddWaterAction } from './use-add-water-action.ts';
import { useOpenForDate } from './use-open-for-date.ts';
import { WeekStrip } from './week-strip.tsx';

interface TodayContentProps {
  date: LocalDate;
  pastDate: LocalDate | undefined;
  currentDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function TodayContent({ date, pastDate, currentDate, onSelectDate }: TodayContentProps) {
  const { volumeUnit } = useProfile();
  const openEntry = useOpenEntry();
  const openForDate = useOpenForDate(pastDate);
  const week = useJournalWeek(date);
  const addWaterAction = useAddWaterAction(pastDate);
  const entries = week.entries.filter((entry) => entry.localDate === date);
  const night = entries.find((entry) => entry.type === 'sleep' && !isNap(entry));
  const retry = () => void week.refetch();

  function handleTilePress(type: TileType) {
    if (type === 'sleep' && night) openEntry(night);
    else openForDate(`/${type}`);
  }

  return (
    <>
      <WeekStrip
        selectedDate={date}
        currentDate={currentDate}
        datesWithEntries={week.entries.map((entry) => entry.localDate)}
        onSelectDate={onSelectDate}
      />
      <DayTiles
        entries={entries}
        volumeUnit={volumeUnit}
        onPressTile={handleTilePress}
        addWaterAction={addWaterAction}
      />
      <UnsavedChangesNotice />
      <HealthAccessNotice />
      <StrapReconnectNotice />
      {entries.length > 0 && <ConnectionNotice status={week.status} onRetry={retry} />}
      <PrerenderedDays selectedDate={date} currentDate={currentDate} />
      {entries.length === 0 && <DayPlaceholder status={week.status} pastDate={pastDate} onRetry={retry} />}
    </>
  );
}
