import type { Clock, LocalDate } from '@food-journal/core';

/** Returns today's date in `timeZone`, the IANA name from a profile. */
export function getCurrentDate(clock: Clock, timeZone: string): LocalDate {
  // The Swedish short date format is YYYY-MM-DD.
  return clock.getCurrentTime().toLocaleDateString('sv-SE', { timeZone });
}
