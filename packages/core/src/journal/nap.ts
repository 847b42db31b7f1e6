import { getMinutesBetween } from '../time/duration.ts';
import { getMinuteOfDay } from '../time/local-date.ts';
import type { Entry } from './entry.ts';

const EARLIEST_NAP_START_MINUTE = 9 * 60;
const MIDNIGHT_MINUTE = 24 * 60;
// A longer daytime sleep is the main sleep of someone who works nights.
const MAX_NAP_MINUTES = 3 * 60;

/** Derived from the times, so that it holds for typed, imported and edited sleep alike. */
export function isNap(entry: Entry): boolean {
  if (entry.type !== 'sleep') return false;
  const startMinute = getMinuteOfDay(entry.occurredAt, entry.utcOffsetMinutes);
  const durationMinutes = getMinutesBetween(entry.occurredAt, entry.endedAt);
  return (
    durationMinutes <= MAX_NAP_MINUTES &&
    startMinute >= EARLIEST_NAP_START_MINUTE &&
    startMinute + durationMinutes < MIDNIGHT_MINUTE
  );
}
