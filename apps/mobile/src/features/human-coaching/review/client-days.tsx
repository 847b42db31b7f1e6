import { addDays, type ClientReview, type ClientSummary, type LocalDate } from '@food-journal/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails, preventLineBreaks } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Button } from '../../../ui/button.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { ClientDay } from './client-day.tsx';
import type { ReviewPaging } from './use-review-paging.ts';

interface ClientDaysProps {
  client: ClientSummary;
  review: ClientReview;
  paging: ReviewPaging;
}

/** Shows the selected day, or else a page of days with new entries, or else the day of the last entry. */
export function ClientDays({ client, review, paging }: ClientDaysProps) {
  const { selectedDate, pageDates, openedPageCount } = paging;
  const currentDate = useCurrentDate();
  const lastEntryDate = client.lastEntry?.localDate ?? currentDate;
  const dates =
    selectedDate === undefined && pageDates.length > 0 ? pageDates : [selectedDate ?? lastEntryDate];
  const isOnFirstPage = selectedDate === undefined && openedPageCount === 1;
  // A client in a later time zone can have entries on the coach's tomorrow.
  const latestDate = lastEntryDate > currentDate ? lastEntryDate : currentDate;

  return (
    <>
      {dates.map((date) => {
        const newEntryIds = review.days.find((day) => day.localDate === date)?.newEntryIds ?? [];
        return (
          <Fragment key={date}>
            <DayHeading
              date={date}
              newEntryCount={newEntryIds.length}
              hasPreviousDay={client.sharedFrom === null || date > client.sharedFrom}
              hasNextDay={date < latestDate}
              onSelectDate={paging.selectDate}
            />
            <ClientDay client={client} date={date} newEntryIds={newEntryIds} />
          </Fragment>
        );
      })}
      {!isOnFirstPage && review.days.length > 0 && (
        <Button
          label="Show the latest new entries"
          variant="secondary"
          onPress={paging.openFirstPage}
          style={styles.firstPageButton}
        />
      )}
    </>
  );
}

interface DayHeadingProps {
  date: LocalDate;
  newEntryCount: number;
  hasPreviousDay: boolean;
  hasNextDay: boolean;
  onSelectDate: (date: LocalDate) => void;
}

function DayHeading({ date, newEntryCount, hasPreviousDay, hasNextDay, onSelectDate }: DayHeadingProps) {
  const { formatRelativeDate } = useFormatter();
  const dateStyle = useHasLargeText() ? 'shortWeekdayDayMonth' : 'weekdayDayMonth';
  const dateText = formatRelativeDate(date, useCurrentDate(), dateStyle);
  return (
    <View style={styles.heading}>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        variant="plain"
        isDisabled={!hasPreviousDay}
        onPress={() => onSelectDate(addDays(date, -1))}
      />
      <Text variant="bodyStrong" role="heading" align="center" style={styles.date}>
        {joinDetails([dateText, newEntryCount > 0 && preventLineBreaks(`${newEntryCount} new`)])}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        variant="plain"
        isDisabled={!hasNextDay}
        onPress={() => onSelectDate(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  date: { flex: 1 },
  firstPageButton: { marginTop: spacing.sm },
});
