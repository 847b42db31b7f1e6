import { randomUUID } from 'node:crypto';
import {
  buildEntry,
  getMinutesBetween,
  isEntryInFuture,
  MAX_LABEL_LENGTH,
  newEntrySchemas,
  type Entry,
  type NewEntry,
} from '@food-journal/core';
import type { StrapRecord } from './strap-source.ts';

export type StrapEntry = Entry & { externalId: string };

/** Omits each record outside the journal's ranges, and each partial version of a longer sleep. */
export function convertRecordsToEntries(records: readonly StrapRecord[], currentTime: Date): StrapEntry[] {
  const validRecords = records.filter((record) => isValidEntry(convertRecord(record), currentTime));
  return validRecords
    .filter((record) => !validRecords.some((otherRecord) => isPartialSleepOf(record, otherRecord)))
    .map((record) => ({
      ...buildEntry(convertRecord(record)),
      source: 'strap',
      externalId: record.externalId,
    }));
}

function convertRecord(record: StrapRecord): NewEntry {
  const { startedAt, endedAt, utcOffsetMinutes } = record;
  const commonFields = { id: randomUUID(), occurredAt: startedAt, utcOffsetMinutes };
  if (record.type === 'sleep') return { ...commonFields, type: 'sleep', endedAt };
  return {
    ...commonFields,
    type: 'movement',
    durationMinutes: Math.round(getMinutesBetween(startedAt, endedAt)),
    kind: record.sportName.slice(0, MAX_LABEL_LENGTH),
  };
}

function isValidEntry(entry: NewEntry, currentTime: Date): boolean {
  return newEntrySchemas[entry.type].isValidSync(entry) && !isEntryInFuture(entry, currentTime);
}

function isPartialSleepOf(record: StrapRecord, otherRecord: StrapRecord): boolean {
  if (record.type !== 'sleep' || otherRecord.type !== 'sleep') return false;
  const minutesBefore = getMinutesBetween(otherRecord.startedAt, record.startedAt);
  const minutesAfter = getMinutesBetween(record.endedAt, otherRecord.endedAt);
  return minutesBefore >= 0 && minutesAfter >= 0 && minutesBefore + minutesAfter > 0;
}
