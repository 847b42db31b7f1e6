import { DAY_MS, MINUTE_MS, type GlucoseChanges, type GlucoseSample } from '@food-journal/core';
import { createFakeHealthStore } from '@food-journal/fakes/phone/health-store.ts';
import { createFakeDialogs } from '@food-journal/test/support/phone/fake-dialogs.ts';
import { createMemoryStorage } from '@food-journal/test/support/phone/memory-storage.ts';
import { createTestClock } from '@food-journal/test/support/test-clock.ts';
import { expect, test, vi } from 'vitest';
import type { HealthStoreProvider } from '../../../dependencies/health-store.ts';
import { syncGlucose } from './sync-glucose.ts';
import { createInitialSyncState, getGlucoseSyncStatus, type GlucoseSyncState } from './sync-state.ts';

const NOON = '2027-01-14T12:00:00.000Z';

function buildSample(minutesBeforeNoon: number): GlucoseSample {
  const measuredAt = new Date(Date.parse(NOON) - minutesBeforeNoon * MINUTE_MS).toISOString();
  return { externalId: measuredAt, measuredAt, utcOffsetMinutes: 0, glucoseMgDl: 100 };
}

function buildSamples(sampleCount: number): GlucoseSample[] {
  return Array.from({ length: sampleCount }, (_, index) => buildSample((sampleCount - index) * 5));
}

async function createPhone(samples: GlucoseSample[], provider?: HealthStoreProvider) {
  const clock = createTestClock(NOON);
  const dialogs = createFakeDialogs();
  const healthStore = createFakeHealthStore({
    clock,
    dialogs,
    storage: createMemoryStorage(),
    provider,
    listSamples: () => samples,
  });
  await healthStore.requestAccess();
  const uploads: GlucoseChanges[] = [];
  const uploadChanges = vi.fn(async (changes: GlucoseChanges) => void uploads.push(changes));
  let state: GlucoseSyncState | null = createInitialSyncState(clock.getCurrentTime());

  async function saveState(nextState: GlucoseSyncState | null) {
    state = nextState;
  }

  return {
    healthStore,
    uploads,
    uploadChanges,
    async runSync() {
      if (state !== null) await syncGlucose({ clock, healthStore, uploadChanges, saveState }, state);
    },
    getState: () => state,
    listUploadedSamples: () => uploads.flatMap((upload) => upload.readings),
    async setPermission(isAllowed: boolean) {
      dialogs.shouldConfirm = isAllowed;
      await healthStore.openSettings();
    },
  };
}

test('the first import covers 90 days', async () => {
  const oldestSample = buildSample((90 * DAY_MS) / MINUTE_MS);
  const phone = await createPhone([buildSample((91 * DAY_MS) / MINUTE_MS), oldestSample]);

  await phone.runSync();

  expect(phone.listUploadedSamples()).toEqual([oldestSample]);
});

test('a second sync uploads nothing again', async () => {
  const samples = buildSamples(1200);
  const phone = await createPhone(samples);

  await phone.runSync();
  await phone.runSync();

  expect(phone.listUploadedSamples()).toEqual(samples);
});

test('imports a 09:30 sample that is written after the 12:00 sync', async () => {
  const samples = [buildSample(5)];
  const phone = await createPhone(samples);
  await phone.runSync();
  const lateSample = buildSample(150);
  samples.push(lateSample);

  await phone.runSync();

  expect(phone.uploads.at(-1)).toEqual({ readings: [lateSample] });
});

test('resumes at the page whose upload failed', async () => {
  const samples = buildSamples(1200);
  const phone = await createPhone(samples);
  phone.uploadChanges.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Network failure'));
  await expect(phone.runSync()).rejects.toThrow('Network failure');

  await phone.runSync();

  expect(phone.listUploadedSamples()).toEqual(samples.slice(500));
});

test('uploads a large page in batches of 500, deletions first', async () => {
  const phone = await createPhone(buildSamples(1));
  const page = {
    samples: buildSamples(501),
    deletedExternalIds: ['deleted'],
    nextCursor: 'end',
    hasMore: false,
  };
  vi.spyOn(phone.healthStore, 'readChanges').mockResolvedValue(page);

  await phone.runSync();

  expect(phone.uploads).toEqual([
    { readings: [], deletedExternalIds: ['deleted'] },
    { readings: page.samples.slice(0, 500) },
    { readings: page.samples.slice(500) },
  ]);
});

test('an empty read after an import deletes nothing', async () => {
  const phone = await createPhone(buildSamples(3 * 288));
  await phone.runSync();
  phone.uploadChanges.mockClear();
  await phone.setPermission(false);

  await phone.runSync();

  expect(phone.uploadChanges).not.toHaveBeenCalled();
});

test.each([
  ['apple_health', 'no_readings'],
  ['health_connect', 'denied'],
] as const)('a denial in %s gives the status %s', async (provider, expectedStatus) => {
  const phone = await createPhone(buildSamples(1), provider);
  await phone.setPermission(false);

  await phone.runSync();

  expect(getGlucoseSyncStatus(phone.getState(), false)).toBe(expectedStatus);
});

test('discards the cursor when access returns', async () => {
  const samples = buildSamples(2);
  const phone = await createPhone(samples);
  await phone.runSync();
  await phone.setPermission(false);
  await phone.runSync();
  await phone.setPermission(true);

  await phone.runSync();

  expect(phone.uploads).toEqual([{ readings: samples }, { readings: samples }]);
});

test('switches sync off on a restored phone that has not asked for access', async () => {
  const phone = await createPhone(buildSamples(1));
  await phone.runSync();
  vi.spyOn(phone.healthStore, 'getAccess').mockResolvedValue('not_requested');

  await phone.runSync();

  expect(phone.getState()).toBeNull();
});

test('switches sync off once Health Connect is installed, so that connecting asks for access', async () => {
  const phone = await createPhone(buildSamples(1), 'health_connect');
  vi.spyOn(phone.healthStore, 'getAccess').mockResolvedValueOnce('unavailable').mockResolvedValue('denied');
  await phone.runSync();

  await phone.runSync();

  expect(phone.getState()).toBeNull();
});

test('a locked device changes nothing', async () => {
  const phone = await createPhone(buildSamples(1));
  await phone.runSync();
  const stateBefore = phone.getState();
  vi.spyOn(phone.healthStore, 'getAccess').mockResolvedValue('locked');

  await phone.runSync();

  expect(phone.getState()).toBe(stateBefore);
});
