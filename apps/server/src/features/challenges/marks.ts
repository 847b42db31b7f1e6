import type { MealChallengeMark, MealEntry } from '@food-journal/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { entries } from '../journal/tables.ts';
import { challengeMarks, challenges } from './tables.ts';

/** The marks of a row of `entries`, as a column of its query. */
export const challengeMarksColumn = sql<MealChallengeMark[]>`(
  select coalesce(
    json_agg(
      json_build_object('challengeId', ${challengeMarks.challengeId}, 'mark', ${challengeMarks.mark})
      order by ${challengeMarks.challengeId}
    ),
    '[]'
  )
  from ${challengeMarks}
  where ${entries.type} = 'meal' and ${challengeMarks.entryId} = ${entries.id}
)`;

/**
 * Replaces the stored marks of the user's `meal`, and returns it as stored; `database` must be a transaction.
 * A mark for an unknown challenge is dropped, so that a refused offline start does not also reject the meal.
 */
export async function saveChallengeMarks(
  database: Database,
  userId: string,
  meal: MealEntry,
): Promise<MealEntry> {
  const marksByChallengeId = new Map(meal.challengeMarks.map((mark) => [mark.challengeId, mark]));
  const markableChallenges = await database
    .select({ id: challenges.id })
    .from(challenges)
    .where(
      and(
        inArray(challenges.id, [...marksByChallengeId.keys()]),
        eq(challenges.userId, userId),
        isNull(challenges.waterGoalMl),
      ),
    )
    .orderBy(challenges.id);
  const validMarks = markableChallenges.flatMap(({ id }) => marksByChallengeId.get(id) ?? []);

  await database.delete(challengeMarks).where(eq(challengeMarks.entryId, meal.id));
  if (validMarks.length > 0) {
    await database.insert(challengeMarks).values(validMarks.map((mark) => ({ ...mark, entryId: meal.id })));
  }
  return { ...meal, challengeMarks: validMarks };
}
