import { getLocalDate, type LocalDate } from '@food-journal/core';
import { useTimeSelector } from '../../../dependencies/use-time-selector.ts';

/** Today's date on this phone. It advances at midnight, and when the app resumes on a later date. */
export function useCurrentDate(): LocalDate {
  return useTimeSelector(getDeviceDate);
}

export function getDeviceDate(time: Date): LocalDate {
  return getLocalDate(time.toISOString(), -time.getTimezoneOffset());
}
