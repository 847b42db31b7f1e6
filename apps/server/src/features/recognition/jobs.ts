import { allowsAiProcessing, type Entry, type MealEntry } from '@food-journal/core';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Job } from '../../worker/job.ts';
import { readProfile } from '../account/queries.ts';
import type { PhotoKey } from '../journal/photos/photo-storage.ts';
import { findOwnEntry } from '../journal/read-journal.ts';
import { mealEntries } from '../journal/tables.ts';
import { lockEntry, saveEntry } from '../journal/write-entries.ts';
import type { RecognizedMeal } from './meal-recognizer.ts';
import { mergeRecognizedMeal } from './merge-recognized-meal.ts';

interface RecognitionRequest extends PhotoKey {
  photoId: string | null;
}

export const recognizeMealJob: Job<RecognitionRequest> = {
  name: 'recognize_meal',
  // A model failure is a stored result, so these attempts only cover database failures.
  maxAttemptCount: 3,
  async run(dependencies, request) {
    const { userId, mealId } = request;
    if (!isAwaitingResult(await findOwnEntry(dependencies, userId, mealId), request)) return;

    const isAllowed = allowsAiProcessing(await readProfile(dependencies, userId));
    const result = isAllowed ? await recognizePhoto(dependencies, request) : null;

    await runInTransaction(dependencies, async (context) => {
      const meal = await lockEntry(context, userId, mealId);
      if (!isAwaitingResult(meal, request)) return;
      await saveEntry(context, userId, await applyResult(context, userId, meal, result));
    });
  },
};

function isAwaitingResult(entry: Entry | undefined, { photoId }: RecognitionRequest): entry is MealEntry {
  return entry?.type === 'meal' && entry.recognitionStatus === 'pending' && entry.photoId === photoId;
}

/** Resolves to `null` on any failure. */
async function recognizePhoto(
  { photoStorage, mealRecognizer, logger }: ServerDependencies,
  key: PhotoKey,
): Promise<RecognizedMeal | null> {
  try {
    const jpeg = await photoStorage.readPhoto(key, 'full');
    return jpeg && (await mealRecognizer.recognizeMeal(jpeg));
  } catch (error) {
    logger.error({ err: error, mealId: key.mealId }, 'Meal recognition failed');
    return null;
  }
}

async function applyResult(
  dependencies: ServerDependencies,
  userId: string,
  meal: MealEntry,
  result: RecognizedMeal | null,
): Promise<MealEntry> {
  if (!allowsAiProcessing(await readProfile(dependencies, userId)))
    return { ...meal, recognitionStatus: 'none' };
  if (result === null) return { ...meal, recognitionStatus: 'failed' };

  const editedCondition = and(eq(mealEntries.id, meal.id), eq(mealEntries.hasEditedItems, true));
  const hasEditedItems = (await dependencies.database.$count(mealEntries, editedCondition)) > 0;
  return { ...(hasEditedItems ? meal : mergeRecognizedMeal(meal, result)), recognitionStatus: 'done' };
}
