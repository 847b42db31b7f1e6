import { object } from 'yup';
import { idSchema, localDateSchema } from '../api/schemas.ts';
import { getDaysBetween } from '../time/local-date.ts';
import type { Entry } from './entry.ts';

const MAX_JOURNAL_DAY_COUNT = 42;

export interface GlucoseReading {
  measuredAt: string;
  utcOffsetMinutes: number;
  glucoseMgDl: number;
}

export interface Journal {
  /** Newest first. */
  entries: Entry[];
  /** Oldest first, covering the response window of every meal in `entries`. */
  glucoseReadings: GlucoseReading[];
}

function hasInvalidDayCount(from: unknown, to: unknown): boolean {
  if (typeof from !== 'string' || typeof to !== 'string') return false;
  const dayCount = getDaysBetween(from, to) + 1;
  return dayCount < 1 || dayCount > MAX_JOURNAL_DAY_COUNT;
}

export const journalQuerySchema = object({
  userId: idSchema.required(),
  from: localDateSchema.required(),
  to: localDateSchema.required(),
}).test(
  'day-count',
  `from and to must span 1 to ${MAX_JOURNAL_DAY_COUNT} days`,
  ({ from, to }) => !hasInvalidDayCount(from, to),
);
