import {
  addDays,
  getLocalDate,
  MAX_NEW_ENTRY_COUNT,
  RECENT_PHOTO_COUNT,
  type ClientReview,
  type ClientSummary,
} from '@food-journal/core';
import { and, desc, eq, gt, gte, isNotNull, isNull, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { signMealPhoto } from '../../journal/photos/signed-urls.ts';
import { entries, mealEntries } from '../../journal/tables.ts';
import { buildCoachedLinkCondition, buildSharedEntryCondition } from '../access.ts';
import { buildClientName } from '../names.ts';
import { coachLinks, coachMessages } from '../tables.ts';

const RECENT_PHOTO_DAY_COUNT = 5;
const MAX_REVIEW_DAY_COUNT = 42;
// The order of the timeline index, so that a LIMIT stops the scan.
const NEWEST_ENTRY_FIRST = [desc(entries.localDate), desc(entries.occurredAt), desc(entries.id)];

function buildNewEntryCondition() {
  return and(buildSharedEntryCondition(), gt(entries.sharedAt, coachLinks.reviewedAt));
}

function selectClientRows(database: Database, coachId: string) {
  const { occurredAt, utcOffsetMinutes, localDate } = entries;
  const lastEntry = database
    .select({ occurredAt, utcOffsetMinutes, localDate })
    .from(entries)
    .where(buildSharedEntryCondition())
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(1)
    .as('last_entry');
  const newEntries = database
    .select({ id: entries.id })
    .from(entries)
    .where(buildNewEntryCondition())
    .orderBy(entries.sharedAt)
    .limit(MAX_NEW_ENTRY_COUNT);
  const unreadCondition = and(
    eq(coachMessages.linkId, coachLinks.id),
    eq(coachMessages.senderId, coachLinks.clientId),
    isNull(coachMessages.readAt),
  );

  return database
    .select({
      linkId: coachLinks.id,
      userId: coachLinks.clientId,
      name: buildClientName(),
      linkedAt: coachLinks.createdAt,
      coversBilling: coachLinks.coversBilling,
      sharedFrom: coachLinks.sharedFrom,
      unreadMessageCount: database.$count(coachMessages, unreadCondition),
      newEntryCount: sql`(select count(*) from ${newEntries} as new_entries)`.mapWith(Number),
      lastEntry: {
        occurredAt: lastEntry.occurredAt,
        utcOffsetMinutes: lastEntry.utcOffsetMinutes,
        localDate: lastEntry.localDate,
      },
    })
    .from(coachLinks)
    .leftJoinLateral(lastEntry, sql`true`)
    .where(buildCoachedLinkCondition(coachId));
}

function selectRecentPhotoRows({ database, clock }: ServerDependencies, coachId: string) {
  const earliestDate = addDays(
    getLocalDate(clock.getCurrentTime().toISOString(), 0),
    -RECENT_PHOTO_DAY_COUNT,
  );
  const meals = database
    .select({ id: entries.id, occurredAt: entries.occurredAt, photoId: mealEntries.photoId })
    .from(entries)
    .innerJoin(mealEntries, eq(mealEntries.id, entries.id))
    .where(
      and(buildSharedEntryCondition(), gte(entries.localDate, earliestDate), isNotNull(mealEntries.photoId)),
    )
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(RECENT_PHOTO_COUNT)
    .as('meals');

  return database
    .select({ linkId: coachLinks.id, id: meals.id, photoId: meals.photoId })
    .from(coachLinks)
    .crossJoinLateral(meals)
    .where(buildCoachedLinkCondition(coachId))
    .orderBy(desc(meals.occurredAt));
}

/** Runs two queries, whatever the number of clients. */
export async function readClientSummaries(
  dependencies: ServerDependencies,
  coachId: string,
): Promise<ClientSummary[]> {
  const [clientRows, photoRows] = await Promise.all([
    selectClientRows(dependencies.database, coachId),
    selectRecentPhotoRows(dependencies, coachId),
  ]);
  return clientRows.map((client) => ({
    ...client,
    recentPhotos: photoRows
      .filter((photo) => photo.linkId === client.linkId)
      .map((photo) => signMealPhoto(dependencies, coachId, photo)),
  }));
}

export async function readClientReview(
  { database, clock }: ServerDependencies,
  linkId: string,
): Promise<ClientReview> {
  const snapshotAt = clock.getCurrentTime().toISOString();
  const days = await database
    .select({ localDate: entries.localDate, newEntryIds: sql<string[]>`array_agg(${entries.id})` })
    .from(coachLinks)
    .innerJoin(entries, and(buildNewEntryCondition(), lte(entries.sharedAt, snapshotAt)))
    .where(eq(coachLinks.id, linkId))
    .groupBy(entries.localDate)
    .orderBy(desc(entries.localDate))
    .limit(MAX_REVIEW_DAY_COUNT);
  return { snapshotAt, days };
}

/** Moves `reviewedAt` only forwards, so a delayed request cannot make reviewed entries new again. */
export async function advanceReviewedAt(
  { database }: ServerDependencies,
  linkId: string,
  reviewedAt: string,
): Promise<void> {
  await database
    .update(coachLinks)
    .set({ reviewedAt })
    .where(and(eq(coachLinks.id, linkId), lt(coachLinks.reviewedAt, reviewedAt)));
}
