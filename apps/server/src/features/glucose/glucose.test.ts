import { MINUTE_MS, type GlucoseSample } from '@food-journal/core';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';
import { selectGlucoseReadings } from './queries.ts';

const DAY = { from: '2027-01-13', to: '2027-01-13' };
const server = setUpTestServer();

function buildSample(measuredAt: string, fields: Partial<GlucoseSample> = {}): GlucoseSample {
  return { externalId: `sample-${measuredAt}`, measuredAt, utcOffsetMinutes: 0, glucoseMgDl: 100, ...fields };
}

async function createUser() {
  const user = await server.createUser();
  async function listReadings() {
    return (await user.callEndpoint('getJournal', { userId: user.id, ...DAY })).glucoseReadings;
  }
  return {
    ...user,
    listReadings,
    listValues: async () => (await listReadings()).map((reading) => reading.glucoseMgDl),
    importReadings: (readings: GlucoseSample[], deletedExternalIds?: string[]) =>
      user.callEndpoint('importGlucoseReadings', { readings, deletedExternalIds }),
  };
}

describe('importing', () => {
  test('stores a batch once, however often and concurrently it is sent', async () => {
    const user = await createUser();
    const samples = [buildSample('2027-01-13T09:00:00Z'), buildSample('2027-01-13T09:05:00Z')];

    await Promise.all([user.importReadings(samples), user.importReadings([...samples].reverse())]);

    expect(await user.listReadings()).toEqual([
      { measuredAt: '2027-01-13T09:00:00.000Z', utcOffsetMinutes: 0, glucoseMgDl: 100 },
      { measuredAt: '2027-01-13T09:05:00.000Z', utcOffsetMinutes: 0, glucoseMgDl: 100 },
    ]);
  });

  test('keeps one reading when two apps wrote the same instant', async () => {
    const user = await createUser();

    await user.importReadings([
      buildSample('2027-01-13T09:00:00Z', { externalId: 'first-app' }),
      buildSample('2027-01-13T10:00:00+01:00', { externalId: 'second-app' }),
    ]);

    expect(await user.listReadings()).toHaveLength(1);
  });

  test('ignores values outside 20 to 600 mg/dL and rounds the rest', async () => {
    const user = await createUser();
    const values = [19, 20, 110.4, 600, 601];

    await user.importReadings(
      values.map((glucoseMgDl, hour) => buildSample(`2027-01-13T0${hour}:00:00Z`, { glucoseMgDl })),
    );

    expect(await user.listValues()).toEqual([20, 110, 600]);
  });

  test('ignores a reading in the future', async () => {
    const user = await createUser();
    const measuredAt = new Date(server.clock.getCurrentTime().getTime() + 6 * MINUTE_MS).toISOString();

    expect(await user.importReadings([buildSample(measuredAt)])).toEqual({ storedCount: 0 });
  });

  test('replaces a reading that was edited under the same id', async () => {
    const user = await createUser();
    await user.importReadings([buildSample('2027-01-13T09:00:00Z', { externalId: 'edited' })]);

    await user.importReadings([
      buildSample('2027-01-13T09:30:00Z', { externalId: 'edited', glucoseMgDl: 120 }),
    ]);

    expect(await user.listValues()).toEqual([120]);
  });

  test('keeps the UTC offset of a reading that is resent from another time zone', async () => {
    const user = await createUser();
    await user.importReadings([buildSample('2027-01-13T20:00:00Z', { utcOffsetMinutes: 60 })]);

    await user.importReadings([buildSample('2027-01-13T20:00:00Z', { utcOffsetMinutes: 9 * 60 })]);

    expect(await user.listReadings()).toMatchObject([{ utcOffsetMinutes: 60 }]);
  });

  test('deletes a reading only for the account that reports the deletion', async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    const sample = buildSample('2027-01-13T09:00:00Z');
    await user.importReadings([sample]);
    await otherUser.importReadings([sample]);

    await user.importReadings([], [sample.externalId]);

    expect([await user.listValues(), await otherUser.listValues()]).toEqual([[], [100]]);
  });

  test('keeps the stored readings after an empty batch', async () => {
    const user = await createUser();
    await user.importReadings([buildSample('2027-01-13T09:00:00Z')]);

    await user.importReadings([]);

    expect(await user.listReadings()).toHaveLength(1);
  });

  test('answers 400 to 501 readings', async () => {
    const user = await createUser();
    const readings = Array.from({ length: 501 }, () => buildSample('2027-01-13T09:00:00Z'));

    const response = await user.sendRequest('importGlucoseReadings', { readings });

    expect(response.statusCode).toBe(400);
  });
});

describe('reading', () => {
  test('assigns a reading to the date at its own UTC offset', async () => {
    const user = await createUser();
    await user.importReadings([
      buildSample('2027-01-12T10:00:00Z', { utcOffsetMinutes: 14 * 60, glucoseMgDl: 101 }),
      buildSample('2027-01-13T02:00:00Z', { utcOffsetMinutes: -5 * 60, glucoseMgDl: 102 }),
      buildSample('2027-01-14T11:59:00Z', { utcOffsetMinutes: -12 * 60, glucoseMgDl: 103 }),
    ]);

    expect(await user.listValues()).toEqual([101, 103]);
  });

  test('covers the windows of meals near midnight', async () => {
    const user = await createUser();
    await user.createEntry('meal', { occurredAt: '2027-01-13T00:30:00Z' });
    await user.createEntry('meal', { occurredAt: '2027-01-13T23:00:00Z' });
    await user.importReadings([
      buildSample('2027-01-12T23:29:00Z', { glucoseMgDl: 101 }),
      buildSample('2027-01-12T23:30:00Z', { glucoseMgDl: 102 }),
      buildSample('2027-01-14T02:00:00Z', { glucoseMgDl: 103 }),
      buildSample('2027-01-14T02:01:00Z', { glucoseMgDl: 104 }),
    ]);

    expect(await user.listValues()).toEqual([102, 103]);
  });

  test('omits the readings before the first shared date', async () => {
    const user = await createUser();
    await user.importReadings([buildSample('2027-01-12T23:55:00Z'), buildSample('2027-01-13T00:00:00Z')]);
    const access = { ownerId: user.id, includesPrivate: false, sharedFrom: '2027-01-13' };
    const range = { from: '2027-01-11', to: '2027-01-17' };

    const readings = await selectGlucoseReadings(server.dependencies.database, access, range, []);

    expect(readings).toMatchObject([{ measuredAt: '2027-01-13T00:00:00.000Z' }]);
  });
});

test('getGlucoseSummary reports only the caller’s readings', async () => {
  const [user, otherUser] = [await createUser(), await createUser()];

  await user.importReadings([buildSample('2027-01-13T09:00:00Z')]);

  expect(await user.callEndpoint('getGlucoseSummary')).toEqual({ hasReadings: true });
  expect(await otherUser.callEndpoint('getGlucoseSummary')).toEqual({ hasReadings: false });
});

test('deleteGlucoseReadings removes only the caller’s readings', async () => {
  const [user, otherUser] = [await createUser(), await createUser()];
  await user.importReadings([buildSample('2027-01-13T09:00:00Z')]);
  await otherUser.importReadings([buildSample('2027-01-13T09:00:00Z')]);

  await user.callEndpoint('deleteGlucoseReadings', {});

  expect([await user.listValues(), await otherUser.listValues()]).toEqual([[], [100]]);
});
