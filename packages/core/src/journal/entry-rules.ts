import { MINUTE_MS } from '../time/duration.ts';
import { getLocalDate, type LocalDate } from '../time/local-date.ts';
import { newEntrySchemas, type EntryChanges, type NewEntry } from './entry-schemas.ts';
import type { Entry, EntryBase, EntryOfType, EntryType, MealPhoto, Nutrition } from './entry.ts';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
export const DEFAULT_ENERGY_RATING = 3;
export const EMPTY_NUTRITION: Nutrition = {
  kcal: null,
  proteinGrams: null,
  carbsGrams: null,
  fatGrams: null,
};
export const EMPTY_MEAL_PHOTO: MealPhoto = { photoId: null, photoUrl: null, thumbnailUrl: null };

/** An instant with the UTC offset that applied where it happened. */
export type ZonedInstant = Pick<EntryBase, 'occurredAt' | 'utcOffsetMinutes'>;

type EntryTimes = ZonedInstant &
  (
    | { type: Exclude<EntryType, 'sleep'> }
    | { type: 'sleep'; endedAt: string; endUtcOffsetMinutes?: number | null }
  );

/** Returns the time under which the journal lists `entry`: the wake time for sleep, otherwise the start. */
export function getJournalTime(entry: EntryTimes): ZonedInstant {
  if (entry.type === 'sleep') {
    return {
      occurredAt: entry.endedAt,
      utcOffsetMinutes: entry.endUtcOffsetMinutes ?? entry.utcOffsetMinutes,
    };
  }
  return { occurredAt: entry.occurredAt, utcOffsetMinutes: entry.utcOffsetMinutes };
}

function getEntryLocalDate(entry: NewEntry): LocalDate {
  const { occurredAt, utcOffsetMinutes } = getJournalTime(entry);
  return getLocalDate(occurredAt, utcOffsetMinutes);
}

export function isEntryInFuture(entry: EntryTimes, currentTime: Date): boolean {
  return Date.parse(getJournalTime(entry).occurredAt) > currentTime.getTime() + CLOCK_TOLERANCE_MS;
}

/** A comparator that orders entries newest first, and by id at equal times. */
export function compareEntries(first: Entry, second: Entry): number {
  const differenceMs =
    Date.parse(getJournalTime(second).occurredAt) - Date.parse(getJournalTime(first).occurredAt);
  return differenceMs || (first.id < second.id ? -1 : 1);
}

/** Completes `newEntry` with the default of each absent field. The phone and the server both use it. */
export function buildEntry<Type extends EntryType>(newEntry: NewEntry & { type: Type }): EntryOfType<Type>;
export function buildEntry(newEntry: NewEntry): Entry {
  const base = {
    localDate: getEntryLocalDate(newEntry),
    isPrivate: false,
    source: 'manual',
    revision: 0,
  } as const;
  switch (newEntry.type) {
    case 'meal': {
      const { photoSourceEntryId: _photoSourceEntryId, ...fields } = newEntry;
      return {
        ...base,
        ...EMPTY_NUTRITION,
        ...EMPTY_MEAL_PHOTO,
        items: [],
        challengeMarks: [],
        recognitionStatus: 'none',
        reason: null,
        tasteRating: null,
        location: null,
        feelingAfter: null,
        note: null,
        ...fields,
      };
    }
    case 'mood':
      return { ...base, energyRating: DEFAULT_ENERGY_RATING, tags: [], note: null, ...newEntry };
    case 'water':
      return { ...base, ...newEntry };
    case 'movement':
      return { ...base, kind: 'Movement', ...newEntry };
    case 'sleep':
      return { ...base, endUtcOffsetMinutes: null, qualityRating: null, ...newEntry };
  }
}

/** Returns `entry` with those of `changes` that belong to its type, on the resulting date. */
export function applyEntryChanges<Item extends Entry>(entry: Item, changes: EntryChanges): Item {
  const { fields } = newEntrySchemas[entry.type];
  const applicableChanges = Object.entries(changes).filter(([name]) => name in fields);
  const changedEntry = { ...entry, ...Object.fromEntries(applicableChanges) };
  return { ...changedEntry, localDate: getEntryLocalDate(changedEntry) };
}
