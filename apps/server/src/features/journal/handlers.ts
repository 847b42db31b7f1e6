import {
  applyEntryChanges,
  buildEntry,
  CLOCK_TOLERANCE_MS,
  getMonthRange,
  isEntryInFuture,
  MINUTE_MS,
  newEntrySchema,
  parseInput,
  summarizeCalendarDays,
  type Clock,
  type EndpointInput,
  type EndpointOutput,
  type Entry,
  type Journal,
  type NewEntry,
  type SearchPage,
} from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { claimIdempotencyKey } from '../../http/idempotency.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { enqueueJob } from '../../worker/job.ts';
import { saveChallengeMarks } from '../challenges/marks.ts';
import { getOwnerAccess, requireJournalAccess } from './access.ts';
import { deleteMealPhotoJob } from './photos/jobs.ts';
import { copyMealPhoto } from './photos/meal-photos.ts';
import { readEntries, readJournal, requireOwnEntry } from './read-journal.ts';
import { readSearchPage } from './search/read-search-page.ts';
import {
  hasTombstone,
  insertEntries,
  lockEntry,
  replaceEntryWithTombstone,
  saveEntry,
  setHasEditedItems,
} from './write-entries.ts';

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
  const entries = await readEntries(context, getOwnerAccess(context.userId), getMonthRange(date));
  return { days: summarizeCalendarDays(entries) };
}

export function getEntry(context: RequestContext, { id }: EndpointInput<'getEntry'>): Promise<Entry> {
  return requireOwnEntry(context, context.userId, id);
}

export async function createEntry(requestContext: RequestContext, newEntry: NewEntry): Promise<Entry> {
  rejectFutureEntry(requestContext.clock, newEntry);

  return runInTransaction(requestContext, async (context) => {
    const { database, userId } = context;
    const [entry] = await insertEntries(context, userId, [buildEntry(newEntry)]);
    // Checked after the insert, which waits for a concurrent delete of the same id to commit.
    if (await hasTombstone(database, userId, newEntry.id)) {
      throw new ApiError('entry_deleted', `Entry ${newEntry.id} was deleted`);
    }
    if (entry === undefined) return requireOwnEntry(context, userId, newEntry.id);
    if (newEntry.type !== 'meal' || entry.type !== 'meal') return entry;

    if (newEntry.items?.length) await setHasEditedItems(database, entry.id, true);
    const meal = entry.challengeMarks.length > 0 ? await saveChallengeMarks(database, userId, entry) : entry;
    return newEntry.photoSourceEntryId ? copyMealPhoto(context, newEntry.photoSourceEntryId, entry.id) : meal;
  });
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

function rejectFutureEntry(clock: Clock, entry: NewEntry): void {
  if (!isEntryInFuture(entry, clock.getCurrentTime())) return;
  const fieldName = entry.type === 'sleep' ? 'endedAt' : 'occurredAt';
  throw new ApiError(
    'entry_in_future',
    `${fieldName} must be at most ${CLOCK_TOLERANCE_MS / MINUTE_MS} minutes in the future`,
  );
}
