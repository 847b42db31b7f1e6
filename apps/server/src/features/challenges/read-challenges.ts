import {
  computeChallengeDays,
  type Challenge,
  type ChallengeActivity,
  type ChallengeHistory,
} from '@food-journal/core';
import { and, between, desc, eq, gte, inArray, isNull, or, sql, sum } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { buildAccessCondition, type JournalAccess } from '../journal/access.ts';
import { entries, waterEntries } from '../journal/tables.ts';
import { challengeColumns } from './queries.ts';
import { challengeMarks, challenges } from './tables.ts';

const MAX_CHALLENGE_COUNT = 30;

/** Returns the active challenges, then the most recently ended ones, from the entries that `access` permits. */
export async function readChallenges(database: Database, access: JournalAccess): Promise<ChallengeHistory[]> {
  const sharedChallenges = await selectSharedChallenges(database, access);
  const [marks, waterTotals] = await Promise.all([
    selectMarks(database, access, sharedChallenges),
    selectWaterTotals(database, access, sharedChallenges),
  ]);
  return sharedChallenges.map((challenge) => ({
    ...challenge,
    days: computeChallengeDays(challenge, { marks, waterTotals }),
  }));
}

function selectSharedChallenges(
  database: Database,
  { ownerId, sharedFrom }: JournalAccess,
): Promise<Challenge[]> {
  // The real start date would reveal a part of the history before sharedFrom, and so would an order by it.
  const startedOn = sql<string>`greatest(${challenges.startedOn}, ${sharedFrom}::date)`;
  return database
    .select({ ...challengeColumns, startedOn })
    .from(challenges)
    .where(
      and(
        eq(challenges.userId, ownerId),
        or(isNull(challenges.endedOn), gte(challenges.endedOn, sharedFrom)),
      ),
    )
    .orderBy(sql`${challenges.endedOn} desc nulls first`, desc(startedOn), challenges.id)
    .limit(MAX_CHALLENGE_COUNT);
}

function selectMarks(
  database: Database,
  access: JournalAccess,
  sharedChallenges: Challenge[],
): Promise<ChallengeActivity['marks']> {
  const challengeIds = sharedChallenges.map((challenge) => challenge.id);
  return database
    .selectDistinct({
      challengeId: challengeMarks.challengeId,
      mark: challengeMarks.mark,
      localDate: entries.localDate,
    })
    .from(challengeMarks)
    .innerJoin(entries, eq(entries.id, challengeMarks.entryId))
    .where(and(inArray(challengeMarks.challengeId, challengeIds), buildAccessCondition(access)));
}

async function selectWaterTotals(
  database: Database,
  access: JournalAccess,
  sharedChallenges: Challenge[],
): Promise<ChallengeActivity['waterTotals']> {
  const dateConditions = sharedChallenges
    .filter((challenge) => challenge.waterGoalMl !== null)
    .map(({ startedOn, endedOn }) =>
      endedOn === null ? gte(entries.localDate, startedOn) : between(entries.localDate, startedOn, endedOn),
    );
  if (dateConditions.length === 0) return [];
  return database
    .select({ localDate: entries.localDate, waterMl: sum(waterEntries.volumeMl).mapWith(Number) })
    .from(entries)
    .innerJoin(waterEntries, eq(waterEntries.id, entries.id))
    .where(and(buildAccessCondition(access), or(...dateConditions)))
    .groupBy(entries.localDate);
}
