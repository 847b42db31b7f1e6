import { getLocalDate } from '@food-journal/core';
import { useFormatter } from '../../format/use-formatter.ts';
import { useCurrentDate } from '../journal/data/use-current-date.ts';

/** Returns "Connected · synced 9:12", with the date in place of the time after that day. */
export function useConnectedText(lastSyncAt: string | null): string {
  const { formatTime, formatDate } = useFormatter();
  const today = useCurrentDate();
  if (lastSyncAt === null) return 'Connected';
  const syncDate = getLocalDate(lastSyncAt, -new Date(lastSyncAt).getTimezoneOffset());
  return `Connected · synced ${syncDate === today ? formatTime(lastSyncAt) : formatDate(syncDate, 'shortDayMonth')}`;
}
