import { getLocalDate } from '@food-journal/core';
import { useFormatter } from '../../format/use-formatter.ts';

export type FormatDay = (instant: string) => string;

/** Returns a function that formats an instant as its day on this phone: "3 February". */
export function useFormatDay(): FormatDay {
  const { formatDate } = useFormatter();
  return (instant) => formatDate(getLocalDate(instant, -new Date(instant).getTimezoneOffset()), 'dayMonth');
}
