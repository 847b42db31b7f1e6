import { addDays, getWeekRange, isDateInRange, listDates, type LocalDate } from '@food-journal/core';
import { Activity } from 'react';
import { useWeekQuery, type JournalWeek } from '../data/queries.ts';
import { DayJournal } from './day-journal.tsx';

interface PrerenderedDaysProps {
  selectedDate: LocalDate;
  currentDate: LocalDate;
  /** The week of `selectedDate`. */
  week: JournalWeek;
}

/**
 * Shows the selected day. React renders every other day that is one tap away while it is idle, and keeps it
 * hidden, so that a day change only has to show it.
 */
export function PrerenderedDays({ selectedDate, currentDate, week }: PrerenderedDaysProps) {
  const weekRange = getWeekRange(selectedDate);
  const arrowDates = [addDays(selectedDate, -1), addDays(selectedDate, 1)];
  const dates = [...new Set([...listDates(weekRange), ...arrowDates])].filter((date) => date <= currentDate);
  const otherWeekDate = dates.find((date) => !isDateInRange(date, weekRange));
  const otherWeek = useWeekQuery(otherWeekDate ?? selectedDate);

  return dates
    .sort()
    .reverse()
    .map((date) => {
      const { entries, glucoseReadings } = date === otherWeekDate ? otherWeek : week;
      const isHidden = date !== selectedDate;
      return (
        <Activity key={date} mode={isHidden ? 'hidden' : 'visible'}>
          <DayJournal
            date={date}
            weekEntries={entries}
            glucoseReadings={glucoseReadings}
            isHidden={isHidden}
          />
        </Activity>
      );
    });
}
