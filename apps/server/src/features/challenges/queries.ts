import type { Challenge } from '@food-journal/core';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { challenges } from './tables.ts';

const { userId: _userId, ...columns } = getTableColumns(challenges);

/** The columns of a `Challenge`. */
export const challengeColumns = columns;

/** Inserts nothing when the id exists, or when the user has an active challenge of the template. */
export async function insertChallenge(
  database: Database,
  userId: string,
  challenge: Challenge,
): Promise<void> {
  await database
    .insert(challenges)
    .values({ ...challenge, userId })
    .onConflictDoNothing();
}

export async function findChallenge(
  database: Database,
  userId: string,
  challengeId: string,
): Promise<Challenge | undefined> {
  const [challenge] = await database
    .select(challengeColumns)
    .from(challenges)
    .where(and(eq(challenges.id, challengeId), eq(challenges.userId, userId)));
  return challenge;
}

export async function saveChallengeEnd(database: Database, { id, endedOn }: Challenge): Promise<void> {
  await database
    .update(challenges)
    .set({ endedOn })
    .where(and(eq(challenges.id, id), isNull(challenges.endedOn)));
}
