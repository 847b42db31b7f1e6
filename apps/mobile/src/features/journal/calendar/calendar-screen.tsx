import { addDays, getMonthRange, localDateSchema, type DateRange, type LocalDate } from '@food-journal/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../api/error-text.ts';
import { getLoadStatus } from '../../../api/query-client.ts';
import { formatCount } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useCurrentDate } from '../data/use-current-date.ts';
import { MonthGrid } from './month-grid.tsx';
import { useCalendarMonthQuery } from './queries.ts';

export function CalendarScreen() {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [month, setMonth] = useState(
    getMonthRange(date && localDateSchema.isValidSync(date) ? date : currentDate),
  );

  return (
    <Screen header={<BackHeader title="Calendar" />}>
      <View style={styles.monthRow}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(getMonthRange(addDays(month.from, -1)))}
        />
        <Text variant="bodyStrong" role="heading" align="center" style={styles.monthName}>
          {formatter.formatDate(month.from, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={month.to >= currentDate}
          onPress={() => setMonth(getMonthRange(addDays(month.to, 1)))}
        />
      </View>
      <MonthContent month={month} currentDate={currentDate} />
    </Screen>
  );
}

function MonthContent({ month, currentDate }: { month: DateRange; currentDate: LocalDate }) {
  const router = useRouter();
  const query = useCalendarMonthQuery(month);
  const status = getLoadStatus(query);
  const days = query.data?.days;
  const retry = () => void query.refetch();

  if (status === 'offline')
    return <OfflineState message="The calendar needs a connection." onRetry={retry} />;
  if (status === 'error') return <ErrorState message={getErrorText(query.error)} onRetry={retry} />;
  return (
    <>
      <MonthGrid
        month={month}
        days={days}
        currentDate={currentDate}
        onSelectDate={(date) => router.dismissTo({ pathname: '/', params: { date } })}
      />
      {days && (
        <Text variant="label" color="textSecondary" align="center">
          {days.length === 0
            ? 'Nothing logged this month. Choose a day to add something.'
            : `You logged something on ${formatCount(days.length, 'day')}.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  monthName: { flex: 1 },
});
