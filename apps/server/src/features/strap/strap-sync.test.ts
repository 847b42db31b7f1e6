import { computeDayTotals, DAY_MS, MINUTE_MS } from '@food-journal/core';
import { createWhoopRecord } from '@food-journal/test/mocks/whoop.ts';
import { linkClient, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { createStrapUser } from '@food-journal/test/support/server/strap.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test, vi } from 'vitest';
import { syncStrap } from './sync-strap.ts';

const RUN = { start: '2027-01-13T18:02:00Z', end: '2027-01-13T18:45:00Z', sport_name: 'running' };
const LATER_END = '2027-01-13T19:02:00Z';
const NIGHT = { start: '2027-01-12T23:00:00Z', end: '2027-01-13T06:05:00Z' };
const server = setUpTestServer();

async function importRun() {
  const strapUser = await createStrapUser(server);
  const record = createWhoopRecord(RUN);
  strapUser.whoop.workouts = [record];
  await strapUser.connectStrap();
  const [entry] = await strapUser.user.listEntries();
  return { ...strapUser, record, entry };
}

describe('the first sync', () => {
  test('imports a workout as movement from the strap', async () => {
    const { entry } = await importRun();

    expect(entry).toMatchObject({ type: 'movement', kind: 'Running', durationMinutes: 43, source: 'strap' });
  });

  test('imports sleep on the local date of waking', async () => {
    const { whoop, user, connectStrap } = await createStrapUser(server);
    whoop.sleeps = [
      createWhoopRecord({
        start: '2027-01-12T13:00:00Z',
        end: '2027-01-12T21:00:00Z',
        timezone_offset: '+10:00',
      }),
    ];

    await connectStrap();

    expect(await user.listEntries()).toMatchObject([
      { type: 'sleep', localDate: '2027-01-13', qualityRating: null },
    ]);
  });

  test('imports a nap beside the night', async () => {
    const { whoop, user, connectStrap } = await createStrapUser(server);
    const nap = { start: '2027-01-13T14:00:00Z', end: '2027-01-13T14:30:00Z', nap: true };
    whoop.sleeps = [createWhoopRecord(NIGHT), createWhoopRecord(nap)];

    await connectStrap();

    expect(await user.listEntries()).toHaveLength(2);
  });

  test('imports three growing records of one night as one night of 7 h 5 min', async () => {
    const { whoop, user, connectStrap } = await createStrapUser(server);
    const ends = ['2027-01-13T00:05:00Z', '2027-01-13T03:40:00Z', NIGHT.end];
    whoop.sleeps = ends.map((end) => createWhoopRecord({ ...NIGHT, end }));

    await connectStrap();

    const entries = await user.listEntries();
    expect(entries).toHaveLength(1);
    expect(computeDayTotals(entries).sleepMinutes).toBe(7 * 60 + 5);
  });

  test('counts a workout that was also logged manually once', async () => {
    const { user } = await importRun();

    await user.createEntry('movement', { occurredAt: '2027-01-13T18:00:00Z', durationMinutes: 45 });

    expect(computeDayTotals(await user.listEntries()).movementMinutes).toBe(45);
  });

  test('skips out-of-range records and imports the rest', async () => {
    const { whoop, user, connectStrap } = await createStrapUser(server);
    const elevenHourRun = { ...RUN, start: '2027-01-13T07:45:00Z' };
    whoop.workouts = [createWhoopRecord(elevenHourRun), createWhoopRecord({ ...RUN, end: RUN.start })];
    whoop.sleeps = [createWhoopRecord({ ...NIGHT, end: '2027-01-13T15:01:00Z' }), createWhoopRecord(NIGHT)];

    await connectStrap();

    expect(await user.listEntries()).toMatchObject([{ type: 'sleep', endedAt: '2027-01-13T06:05:00.000Z' }]);
  });
});

describe('a later sync', () => {
  test('leaves an unchanged record untouched', async () => {
    const { user, entry } = await importRun();

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toEqual([entry]);
  });

  test('follows each change of a record in the same entry', async () => {
    const { user, record, entry } = await importRun();
    record.end = LATER_END;
    await syncStrap(server.dependencies, user.id);
    record.sport_name = 'cycling';

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toMatchObject([{ id: entry.id, durationMinutes: 60, kind: 'Cycling' }]);
  });

  test('keeps a coach’s comment on a workout that changes', async () => {
    const { user, record, entry } = await importRun();
    const coach = await server.createUser({ isCoach: true });
    const link = await linkClient(coach, user);
    await sendMessage(coach, link.id, { entryId: entry.id, body: 'Nice run' });
    record.end = LATER_END;

    await syncStrap(server.dependencies, user.id);

    const { messages } = await user.callEndpoint('getThread', { linkId: link.id });
    expect(messages).toMatchObject([{ entryId: entry.id, body: 'Nice run' }]);
  });

  test('deletes the entry of a deleted record', async () => {
    const { whoop, user } = await importRun();
    whoop.workouts = [];

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toEqual([]);
  });

  test('keeps an entry from before the 14 days that it reads', async () => {
    const { user, entry } = await importRun();
    server.clock.advanceTime(15 * DAY_MS);
    await syncStrap(server.dependencies, user.id);

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toEqual([entry]);
  });

  test('imports what was recorded during an absence of over 14 days', async () => {
    const { whoop, user, connectStrap } = await createStrapUser(server);
    await connectStrap();
    whoop.sleeps = [createWhoopRecord({ start: '2027-01-14T23:00:00Z', end: '2027-01-15T07:00:00Z' })];
    server.clock.advanceTime(20 * DAY_MS);

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toHaveLength(1);
  });

  test('keeps the user’s edit when the record changes', async () => {
    const { user, record, entry } = await importRun();
    const editedEntry = await user.callEndpoint('updateEntry', { id: entry.id, durationMinutes: 30 });
    record.end = LATER_END;

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toEqual([editedEntry]);
  });

  test('keeps an edited entry when the record is deleted', async () => {
    const { whoop, user, entry } = await importRun();
    const editedEntry = await user.callEndpoint('updateEntry', { id: entry.id, durationMinutes: 30 });
    whoop.workouts = [];

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toEqual([editedEntry]);
  });

  test('does not restore an entry that the user deleted', async () => {
    const { user, entry } = await importRun();
    await user.callEndpoint('deleteEntry', { id: entry.id });

    await syncStrap(server.dependencies, user.id);

    expect(await user.listEntries()).toEqual([]);
  });
});

test('reconnecting to another strap account after a revoked grant keeps the entries', async () => {
  const { whoop, user, entry, connectStrap } = await importRun();
  whoop.revokeGrant();
  await syncStrap(server.dependencies, user.id);
  whoop.workouts = [];

  await connectStrap();

  expect(await user.listEntries()).toEqual([entry]);
});

test('a new connection does not change an earlier entry that spans the start of its import', async () => {
  const { whoop, user, connectStrap } = await createStrapUser(server);
  const record = createWhoopRecord({ start: '2026-07-18T18:00:00Z', end: '2026-07-18T22:00:00Z' });
  whoop.sleeps = [record];
  await connectStrap();
  whoop.sleeps = [{ ...record, end: '2026-07-18T23:00:00Z' }];

  await connectStrap();

  expect(await user.listEntries({ from: '2026-07-18', to: '2026-07-18' })).toMatchObject([{ revision: 1 }]);
});

test('a sync that overlaps a reconnection does not shorten the new connection’s first import', async () => {
  const { whoop, user, authorizeStrap, connectStrap } = await createStrapUser(server);
  await connectStrap();
  whoop.sleeps = [createWhoopRecord({ start: '2026-12-01T23:00:00Z', end: '2026-12-02T07:00:00Z' })];
  vi.spyOn(server.dependencies.strapSource, 'listRecords').mockImplementationOnce(async () => {
    await user.callEndpoint('connectStrap', await authorizeStrap());
    return [];
  });
  await syncStrap(server.dependencies, user.id);

  await server.runJobs();

  expect(await user.listEntries({ from: '2026-12-02', to: '2026-12-02' })).toHaveLength(1);
});

test('a first sync that overlaps a reconnection imports nothing from the earlier connection', async () => {
  const { whoop, user, authorizeStrap } = await createStrapUser(server);
  const { strapSource } = server.dependencies;
  const listRecords = strapSource.listRecords.bind(strapSource);
  whoop.workouts = [createWhoopRecord(RUN)];
  await user.callEndpoint('connectStrap', await authorizeStrap());
  vi.spyOn(strapSource, 'listRecords').mockImplementationOnce(async (accessToken, since) => {
    const records = await listRecords(accessToken, since);
    server.clock.advanceTime(MINUTE_MS);
    await user.callEndpoint('connectStrap', await authorizeStrap());
    return records;
  });

  await syncStrap(server.dependencies, user.id);

  expect(await user.listEntries()).toEqual([]);
});

describe('disconnecting', () => {
  test('reports the entries that it kept', async () => {
    const { user } = await importRun();

    const integration = await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: false });

    expect(integration).toMatchObject({ status: 'off', hasKeptEntries: true });
  });

  test('removes the kept entries when repeated', async () => {
    const { user } = await importRun();
    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: false });
    await server.runJobs();

    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: true });

    expect(await user.listEntries()).toEqual([]);
  });

  test('removes only the imported entries when asked to', async () => {
    const { user } = await importRun();
    const manualEntry = await user.createEntry('movement');

    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: true });

    expect(await user.listEntries()).toEqual([manualEntry]);
  });

  test('restores removed entries on reconnection', async () => {
    const { user, connectStrap } = await importRun();
    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: true });

    await connectStrap();

    expect(await user.listEntries()).toMatchObject([{ kind: 'Running' }]);
  });

  test('keeps the entries, even after another strap account connects', async () => {
    const { whoop, user, entry, connectStrap } = await importRun();
    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: false });
    whoop.workouts = [];

    await connectStrap();

    expect(await user.listEntries()).toEqual([entry]);
  });
});
