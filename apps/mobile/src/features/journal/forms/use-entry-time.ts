import type { LocalDate, ZonedInstant } from '@food-journal/core';
import { useState } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { convertToDeviceTime, getNewEntryTime } from '../entry-time.ts';

/** The state of a form's `TimeChip`. `time` is `null` for a new entry on today until the user picks one. */
export function useEntryTime(entry: ZonedInstant | undefined, pastDate: LocalDate | undefined) {
  const { clock } = useDependencies();
  const [initialTime] = useState(getInitialTime);
  const [time, setTime] = useState(initialTime);

  function getInitialTime(): ZonedInstant | null {
    if (entry) return { occurredAt: entry.occurredAt, utcOffsetMinutes: entry.utcOffsetMinutes };
    return pastDate === undefined ? null : getNewEntryTime(clock.getCurrentTime(), pastDate);
  }

  /** Returns `time`, or for "Now" the start of an activity of `durationMs` that has just ended. */
  function resolveTime(durationMs = 0): ZonedInstant {
    return time ?? convertToDeviceTime(new Date(clock.getCurrentTime().getTime() - durationMs));
  }

  return { time, setTime, resolveTime, isTimeEdited: time !== initialTime };
}
