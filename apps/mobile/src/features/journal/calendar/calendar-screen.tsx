import { useRouter } from 'expo-router';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useCurrentDate } from '../data/use-current-date.ts';
import { usePastDateParam } from '../use-past-date-param.ts';
import { MonthView } from './month-view.tsx';

export function CalendarScreen() {
  const router = useRouter();
  const currentDate = useCurrentDate();
  const pastDate = usePastDateParam();

  return (
    <Screen header={<BackHeader title="Calendar" />}>
      <MonthView
        initialDate={pastDate ?? currentDate}
        emptyMessage="Nothing logged this month. Pick a day to begin."
        onSelectDate={(selectedDate) => router.dismissTo({ pathname: '/', params: { date: selectedDate } })}
      />
    </Screen>
  );
}
