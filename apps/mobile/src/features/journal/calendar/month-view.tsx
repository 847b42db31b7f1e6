import { getMonthRange, type DateRange, type LocalDate } from '@food-journal/core';
import { useState } from 'react';
import { getErrorText } from '../../../api/error-text.ts';
import { getLoadStatus } from '../../../api/query-client.ts';
import { formatCount } from '../../../format/text.ts';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { Text } from '../../../ui/text.tsx';
import { useCurrentDate } from '../data/use-current-date.ts';
import { MonthGrid } from './month-grid.tsx';
import { MonthSelector } from './month-selector.tsx';
import { useCalendarMonthQuery } from './queries.ts';

interface MonthViewProps {
  /** A date in the month that is shown first. */
  initialDate: LocalDate;
  emptyMessage: string;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthView({ initialDate, emptyMessage, onSelectDate }: MonthViewProps) {
  const currentDate = useCurrentDate();
  const [month, setMonth] = useState(getMonthRange(initialDate));

  return (
    <>
      <MonthSelector month={month} currentDate={currentDate} onChange={setMonth} />
      <MonthContent
        month={month}
        currentDate={currentDate}
        emptyMessage={emptyMessage}
        onSelectDate={onSelectDate}
      />
    </>
  );
}

interface MonthContentProps extends Omit<MonthViewProps, 'initialDate'> {
  month: DateRange;
  currentDate: LocalDate;
}

function MonthContent({ month, currentDate, emptyMessage, onSelectDate }: MonthContentProps) {
  const query = useCalendarMonthQuery(month);
  const status = getLoadStatus(query);
  const days = query.data?.days;
  const retry = () => void query.refetch();

  if (status === 'offline')
    return <OfflineState message="The calendar needs a connection." onRetry={retry} />;
  if (status === 'error') return <ErrorState message={getErrorText(query.error)} onRetry={retry} />;
  return (
    <>
      <MonthGrid month={month} days={days} currentDate={currentDate} onSelectDate={onSelectDate} />
      {days && (
        <Text variant="label" color="textSecondary" align="center">
          {days.length === 0 ? emptyMessage : `You logged something on ${formatCount(days.length, 'day')}.`}
        </Text>
      )}
    </>
  );
}
