import {
  addDays,
  filterEntriesByType,
  getJournalTime,
  listDates,
  type Clock,
  type Entry,
} from '@food-journal/core';
import { runInTransaction } from '@food-journal/server/database/database.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { getCurrentDate } from '@food-journal/server/features/account/current-date.ts';
import { insertEntries, type EntryToInsert } from '@food-journal/server/features/journal/insert-entries.ts';
import { DEMO_TIME_ZONE } from './accounts.ts';
import { generateDay } from './generate-day.ts';
import type { DemoPhotos } from './photos.ts';

const BATCH_SIZE = 500;

/** Generates the last `dayCount` days of a journal, up to the current time. */
export function generateJournal(clock: Clock, userId: string, dayCount: number): Entry[] {
  const today = getCurrentDate(clock, DEMO_TIME_ZONE);
  return listDates({ from: addDays(today, 1 - dayCount), to: today })
    .flatMap((localDate) => generateDay(userId, localDate))
    .filter((entry) => new Date(getJournalTime(entry).occurredAt) <= clock.getCurrentTime());
}

/** Stores those of `entries` that are neither stored nor deleted, each meal with its file from `photos`. */
export async function storeJournal(
  dependencies: ServerDependencies,
  userId: string,
  entries: EntryToInsert[],
  photos: DemoPhotos,
): Promise<void> {
  for (let startIndex = 0; startIndex < entries.length; startIndex += BATCH_SIZE) {
    await runInTransaction(dependencies, async (context) => {
      const insertedEntries = await insertEntries(
        context,
        userId,
        entries.slice(startIndex, startIndex + BATCH_SIZE),
      );
      const photoWrites = filterEntriesByType(insertedEntries, 'meal').map(async ({ id, photoId }) => {
        const images = photoId === null ? undefined : photos.get(photoId);
        if (images) await context.photoStorage.writePhoto({ userId, mealId: id }, images);
      });
      await Promise.all(photoWrites);
    });
  }
}
