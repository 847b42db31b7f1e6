import {
  CLOCK_TOLERANCE_MS,
  GLUCOSE_RANGE_MG_DL,
  type GlucoseChanges,
  type GlucoseSample,
} from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import type { RequestContext } from '../../http/request-context.ts';
import {
  deleteReadingsByExternalId,
  deleteUserReadings,
  hasStoredReadings,
  insertGlucoseReadings,
  lockUserReadings,
} from './queries.ts';

export function importGlucoseReadings(
  context: RequestContext,
  { readings, deletedExternalIds = [] }: GlucoseChanges,
): Promise<{ storedCount: number }> {
  const currentTime = context.clock.getCurrentTime();
  const validReadings = readings.filter((reading) => isValidReading(reading, currentTime));
  // Health Connect reports an edited record under its existing id, so a resent id replaces its row.
  const resentExternalIds = readings.map((reading) => reading.externalId);

  return runInTransaction(context, async ({ database, userId }) => {
    await lockUserReadings(database, userId);
    const deletedRows = await deleteReadingsByExternalId(database, userId, [
      ...deletedExternalIds,
      ...resentExternalIds,
    ]);
    const samples = restoreUtcOffsets(validReadings, deletedRows);
    return { storedCount: await insertGlucoseReadings(database, userId, samples) };
  });
}

export async function getGlucoseSummary({
  database,
  userId,
}: RequestContext): Promise<{ hasReadings: boolean }> {
  return { hasReadings: await hasStoredReadings(database, userId) };
}

export function deleteGlucoseReadings(context: RequestContext): Promise<void> {
  return runInTransaction(context, async ({ database, userId }) => {
    await lockUserReadings(database, userId);
    await deleteUserReadings(database, userId);
  });
}

function isValidReading({ glucoseMgDl, measuredAt }: GlucoseSample, currentTime: Date): boolean {
  return (
    glucoseMgDl >= GLUCOSE_RANGE_MG_DL.min &&
    glucoseMgDl <= GLUCOSE_RANGE_MG_DL.max &&
    Date.parse(measuredAt) <= currentTime.getTime() + CLOCK_TOLERANCE_MS
  );
}

/** A sample without a time zone has the phone's offset, so a repeated import after travel would move it. */
function restoreUtcOffsets(
  samples: GlucoseSample[],
  previousRows: Pick<GlucoseSample, 'externalId' | 'utcOffsetMinutes'>[],
): GlucoseSample[] {
  const offsetsByExternalId = new Map(previousRows.map((row) => [row.externalId, row.utcOffsetMinutes]));
  return samples.map((sample) => ({
    ...sample,
    utcOffsetMinutes: offsetsByExternalId.get(sample.externalId) ?? sample.utcOffsetMinutes,
  }));
}
