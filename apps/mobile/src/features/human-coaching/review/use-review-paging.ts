import type { ClientReview, LocalDate } from '@food-journal/core';
import { useState } from 'react';

const DAYS_PER_PAGE = 5;

export type ReviewPaging = ReturnType<typeof useReviewPaging>;

/** Pages through the days with new entries. With `initialDate`, the review opens on that day, before any page. */
export function useReviewPaging(review: ClientReview | undefined, initialDate: LocalDate | undefined) {
  const [selectedDate, selectDate] = useState(initialDate);
  const [openedPageCount, setOpenedPageCount] = useState(initialDate === undefined ? 1 : 0);
  const newDates = review?.days.map((day) => day.localDate) ?? [];
  const pageEndIndex = openedPageCount * DAYS_PER_PAGE;

  function openPage(pageNumber: number) {
    selectDate(undefined);
    setOpenedPageCount(pageNumber);
  }

  return {
    /** The day that is shown instead of the page. */
    selectedDate,
    selectDate,
    openedPageCount,
    /** Newest first. */
    pageDates: newDates.slice(Math.max(0, pageEndIndex - DAYS_PER_PAGE), pageEndIndex),
    /** The number of days with new entries that the coach has not opened yet. */
    remainingDayCount: newDates.slice(pageEndIndex).filter((date) => date !== initialDate).length,
    openFirstPage: () => openPage(1),
    openNextPage: () => openPage(openedPageCount + 1),
  };
}
