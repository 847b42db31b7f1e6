import { CLOCK_TOLERANCE_MS, GLUCOSE_RANGE_MG_DL, type GlucoseChanges } from '@food-journal/core';
import { eq, sql } from 'drizzle-orm';
import { runInTransaction } from '../../database/database.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { deleteReadingsByExternalId, insertGlucoseReadings } from './queries.ts';
import { glucoseReadings } from './tables.ts';

export function importGlucoseReadings(
  context: RequestContext,
  { readings, deletedExternalIds = [] }: GlucoseChanges,
): Promise<{ storedCount: number }> {
  const latestTimeMs = context.clock.getCurrentTime().getTime() + CLOCK_TOLERANCE_MS;
  const validReadings = readings.filter(
    ({ glucoseMgDl, measuredAt }) =>
      glucoseMgDl >= GLUCOSE_RANGE_MG_DL.min &&
      glucoseMgDl <= GLUCOSE_RANGE_MG_DL.max &&
      Date.parse(measuredAt) <= latestTimeMs,
  );
  // Health Connect reports an edited record under its existing id, so a resent id replaces its row.
  const resentExternalIds = readings.map((reading) => reading.externalId);

  return runInTransaction(context, async ({ database, userId }) => {
    // Two overlapping batches of one user would otherwise lock the same rows in different orders.
    await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`glucose:${userId}`}, 0))`);
    await deleteReadingsByExternalId(database, userId, [...deletedExternalIds, ...resentExternalIds]);
    return { storedCount: await insertGlucoseReadings(database, userId, validReadings) };
  });
}

export async function deleteGlucoseReadings({ database, userId }: RequestContext): Promise<void> {
  await database.delete(glucoseReadings).where(eq(glucoseReadings.userId, userId));
}
