import { getWeekRange } from '@food-journal/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../ui/screen.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { FLOATING_ACTIONS_HEIGHT, FloatingActions } from './floating-actions.tsx';
import { TodayContent } from './today-content.tsx';
import { TodayHeader } from './today-header.tsx';
import { useOpenForDate } from './use-open-for-date.ts';
import { useSelectedDate } from './use-selected-date.ts';

// The height of the week strip.
const COMPACT_HEADER_SCROLL_OFFSET = 60;

/** Only `TodayContent` reads the journal, so a write does not render the scroll view again. */
export function TodayScreen() {
  const { outbox, queryClient, journalCache, userId } = useAccount();
  const { date, pastDate, currentDate, selectDate } = useSelectedDate();
  const openForDate = useOpenForDate(pastDate);
  const [isScrolled, setIsScrolled] = useState(false);

  function handleRefresh() {
    outbox.retryNow();
    return queryClient.refetchQueries({ queryKey: journalCache.getWeekQueryKey(userId, getWeekRange(date)) });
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
        <TodayContent date={date} pastDate={pastDate} currentDate={currentDate} onSelectDate={selectDate} />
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
