import { addDays, type LocalDate } from '@food-journal/core';
import { useDeferredValue } from 'react';
import { DayJournal } from './day-journal.tsx';

interface PrerenderedDaysProps {
  selectedDate: LocalDate;
  currentDate: LocalDate;
}

/**
 * Shows the selected day and keeps the two adjacent days rendered but hidden, so that an arrow only has to
 * show one. The hidden days mount and unmount in an interruptible render after the change.
 */
export function PrerenderedDays({ selectedDate, currentDate }: PrerenderedDaysProps) {
  const deferredDate = useDeferredValue<LocalDate | null>(selectedDate, null);
  const prerenderedDates = deferredDate ? [1, 0, -1].map((dayCount) => addDays(deferredDate, dayCount)) : [];
  return [...new Set([...prerenderedDates, selectedDate])]
    .filter((date) => date <= currentDate)
    .map((date) => <DayJournal key={date} date={date} isHidden={date !== selectedDate} />);
}
