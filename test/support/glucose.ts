import { MINUTE_MS, type GlucoseSample } from '@food-journal/core';

/** Builds a reading every `intervalMinutes` from `startAt`, one for each of `valuesMgDl`. */
export function buildGlucoseSamples(
  startAt: string,
  valuesMgDl: number[],
  intervalMinutes = 15,
): GlucoseSample[] {
  return valuesMgDl.map((glucoseMgDl, index) => {
    const measuredAt = new Date(Date.parse(startAt) + index * intervalMinutes * MINUTE_MS).toISOString();
    return { externalId: measuredAt, measuredAt, utcOffsetMinutes: 0, glucoseMgDl };
  });
}

/** For the meal of `buildNewEntry`, at 12:00: a baseline of 92 mg/dL and a peak of 119 after 45 minutes. */
export const MEAL_RESPONSE_SAMPLES = buildGlucoseSamples(
  '2027-01-14T11:30:00Z',
  [92, 92, 92, 100, 112, 119, 115, 108, 102, 98, 95, 94, 93, 92, 92],
);
