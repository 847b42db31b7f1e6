import { useFormatter } from '../../../format/use-formatter.ts';
import { getDeviceDate, useCurrentDate } from '../../journal/data/use-current-date.ts';

/** Returns a function that formats an instant of today as its time, and an earlier one as its date. */
export function useFormatCommentTime(): (instant: string) => string {
  const { formatTime, formatRelativeDate } = useFormatter();
  const currentDate = useCurrentDate();
  return function formatCommentTime(instant) {
    const localDate = getDeviceDate(new Date(instant));
    return localDate === currentDate
      ? formatTime(instant)
      : formatRelativeDate(localDate, currentDate, 'shortDayMonth');
  };
}
