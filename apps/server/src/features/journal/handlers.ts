import {
  applyEntryChanges,
  buildEntry,
  CLOCK_TOLERANCE_MS,
  getMonthRange,
  isEntryInFuture,
  MINUTE_MS,
  newEntrySchema,
  parseInput,
  selectRepeatableMeals,
  summarizeCalendarDays,
  type Clock,
  type EndpointInput,
  type EndpointOutput,
  type Entry,
  type Journal,
  type NewEntry,
  type SearchPage,
} from '@food-journal/core';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/database.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { claimIdempotencyKey } from '../../http/idempotency.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { enqueueJob } from '../../worker/job.ts';
import { saveChallengeMarks } from '../challenges/marks.ts';
import { getOwnerAccess, requireJournalAccess } from './access.ts';
import { insertEntries } from './insert-entries.ts';
import { deleteMealPhotoJob } from './photos/jobs.ts';
import { copyMealPhoto } from './photos/meal-photos.ts';
import { readEntries, readJournal, requireOwnEntry } from './read-journal.ts';
import { readLatestEntries } from './read-latest-entries.ts';
import { readSearchPage } from './search/read-search-page.ts';
import { entries } from './tables.ts';
import {
  hasTombstone,
  lockEntry,
  replaceEntryWithTombstone,
  saveEntry,
  setHasEditedItems,
} from './write-entries.ts';

// About a month of meals. A count, unlike a date range, bounds the read and still covers a break.
const REPEAT_CANDIDATE_COUNT = 100;

export async function getJournal(
  context: RequestContext,
  input: EndpointInput<'getJournal'>,
): Promise<Journal> {
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: input.userId });
  return readJournal(context, access, { from: input.from, to: input.to });
}

export function searchEntries(
  context: RequestContext,
  input: EndpointInput<'searchEntries'>,
): Promise<SearchPage> {
  return readSearchPage(context, getOwnerAccess(context.userId), input);
}

export async function getCalendarMonth(
  context: RequestContext,
  { date }: EndpointInput<'getCalendarMonth'>,
): Promise<EndpointOutput<'getCalendarMonth'>> {
  const monthEntries = await readEntries(context, getOwnerAccess(context.userId), getMonthRange(date));
  return { days: summarizeCalendarDays(monthEntries) };
}

export async function listRepeatableMeals(
  context: RequestContext,
): Promise<EndpointOutput<'listRepeatableMeals'>> {
  const latestMeals = await readLatestEntries(context, getOwnerAccess(context.userId), {
    condition: eq(entries.type, 'meal'),
    limit: REPEAT_CANDIDATE_COUNT,
  });
  return { meals: selectRepeatableMeals(latestMeals) };
}

export function getEntry(context: RequestContext, { id }: EndpointInput<'getEntry'>): Promise<Entry> {
  return requireOwnEntry(context, context.userId, id);
}

export async function createEntry(context: RequestContext, newEntry: NewEntry): Promise<Entry> {
  rejectFutureEntry(context.clock, newEntry);
  const entry =
    newEntry.type === 'meal' && (newEntry.photoSourceEntryId || newEntry.challengeMarks?.length)
      ? await insertMealWithAttachments(context, newEntry)
      : (await insertEntries(context, context.userId, [buildEntry(newEntry)]))[0];
  if (entry !== undefined) return entry;

  if (await hasTombstone(context.database, context.userId, newEntry.id)) {
    throw new ApiError('entry_deleted', `Entry ${newEntry.id} was deleted`);
  }
  return requireOwnEntry(context, context.userId, newEntry.id);
}

export function updateEntry(
  requestContext: RequestContext,
  { id, ...changes }: EndpointInput<'updateEntry'>,
): Promise<Entry> {
  return runInTransaction(requestContext, async (context) => {
    const entry = await lockEntry(context, context.userId, id);
    if (entry === undefined) throw createNotFoundError('Entry');
    if (!(await claimIdempotencyKey(context))) return entry;

    const changedEntry = applyEntryChanges(entry, changes);
    // Rules that span fields, such as the length of sleep, can be checked only on the whole entry.
    rejectFutureEntry(context.clock, parseInput(newEntrySchema, changedEntry));
    if (changes.items !== undefined) await setHasEditedItems(context.database, id, true);
    const savedEntry = await saveEntry(context, context.userId, changedEntry);
    return savedEntry.type === 'meal' && changes.challengeMarks !== undefined
      ? saveChallengeMarks(context.database, context.userId, savedEntry)
      : savedEntry;
  });
}

export function deleteEntry(
  requestContext: RequestContext,
  { id }: EndpointInput<'deleteEntry'>,
): Promise<void> {
  return runInTransaction(requestContext, async ({ database, userId }) => {
    const deletedType = await replaceEntryWithTombstone(database, userId, id);
    if (deletedType === undefined && !(await hasTombstone(database, userId, id)))
      throw createNotFoundError('Entry');
    if (deletedType === 'meal') await enqueueJob(database, deleteMealPhotoJob, { userId, mealId: id });
  });
}

/** Inserts a meal together with its challenge marks and copied photo. Returns `undefined` for a known id. */
function insertMealWithAttachments(
  requestContext: RequestContext,
  newMeal: Extract<NewEntry, { type: 'meal' }>,
): Promise<Entry | undefined> {
  return runInTransaction(requestContext, async (context) => {
    const [entry] = await insertEntries(context, context.userId, [buildEntry(newMeal)]);
    if (entry?.type !== 'meal') return undefined;

    const meal = await saveChallengeMarks(context.database, context.userId, entry);
    return newMeal.photoSourceEntryId ? copyMealPhoto(context, newMeal.photoSourceEntryId, meal.id) : meal;
  });
}

function rejectFutureEntry(clock: Clock, entry: NewEntry): void {
  if (!isEntryInFuture(entry, clock.getCurrentTime())) return;
  const fieldName = entry.type === 'sleep' ? 'endedAt' : 'occurredAt';
  throw new ApiError(
    'entry_in_future',
    `${fieldName} must be at most ${CLOCK_TOLERANCE_MS / MINUTE_MS} minutes in the future`,
  );
}
