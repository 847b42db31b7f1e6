import { randomUUID } from 'node:crypto';

const DEFAULT_FIELDS = {
  meal: {},
  mood: { moodRating: 4 },
  water: { volumeMl: 250 },
  movement: { durationMinutes: 30, kind: 'Walking' },
  sleep: { occurredAt: '2027-01-13T23:00:00.000Z', endedAt: '2027-01-14T07:00:00.000Z' },
};

/** The week of `TEST_START_TIME`. */
export const TEST_WEEK = { from: '2027-01-11', to: '2027-01-17' };

/** A valid `createEntry` input on the date of `TEST_START_TIME`. */
export function buildNewEntry(type, fields = {}) {
  return {
    id: randomUUID(),
    type,
    occurredAt: '2027-01-14T12:00:00.000Z',
    utcOffsetMinutes: 0,
    ...DEFAULT_FIELDS[type],
    ...fields,
  };
}
