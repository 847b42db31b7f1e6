import { localDateSchema } from '@food-journal/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useCurrentDate } from '../data/use-current-date.ts';
import { MonthView } from './month-view.tsx';

export function CalendarScreen() {
  const router = useRouter();
  const currentDate = useCurrentDate();
  const { date } = useLocalSearchParams<{ date?: string }>();

  return (
    <Screen header={<BackHeader title="Calendar" />}>
      <MonthView
        initialDate={date && localDateSchema.isValidSync(date) ? date : currentDate}
        emptyMessage="Nothing logged this month. Pick a day to begin."
        onSelectDate={(selectedDate) => router.dismissTo({ pathname: '/', params: { date: selectedDate } })}
      />
    </Screen>
  );
}
